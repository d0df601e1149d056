import type { Store } from '@/lib/db';
import { addLines, type LineInput, SQUARE_END_CUTS } from '@/lib/projects';

export function createLineInput(overrides: Partial<LineInput> = {}): LineInput {
  return {
    profileId: 'en-ipe-200',
    gradeCode: 'S235JR',
    lengthMm: 6000,
    quantity: 3,
    mark: '',
    endCuts: SQUARE_END_CUTS,
    ...overrides,
  };
}

export function createProjectWithLines(store: Store, lines: Partial<LineInput>[] = [{}], name = 'Gate') {
  return addLines(
    store,
    { projectId: null, newName: name },
    lines.map((line) => createLineInput(line)),
  );
}
