import { insertRows, runTransaction, type Store } from '../db/store';
import type { LineRow } from '../db/tables/projects';
import { UserError } from '../i18n/userError';
import { type Line, type LineInput, lineInputSchema } from './line';
import { type Project, PROJECT_LIMITS, type ProjectTarget } from './project';
import { resolveProjectTarget, touchProject } from './projectRepository';

function toColumns(input: LineInput): Omit<LineRow, 'id' | 'projectId' | 'position'> {
  const { endCuts, ...fields } = lineInputSchema.parse(input);
  const [start, end] = endCuts;
  return {
    ...fields,
    startAngleDeg: start.angleDeg,
    startSide: start.side,
    endAngleDeg: end.angleDeg,
    endSide: end.side,
  };
}

function toLine(row: LineRow): Line {
  const { id, projectId, position, profileId, gradeCode, lengthMm, quantity, mark } = row;
  const start = { angleDeg: row.startAngleDeg, side: row.startSide };
  const end = { angleDeg: row.endAngleDeg, side: row.endSide };
  return { id, projectId, position, profileId, gradeCode, lengthMm, quantity, mark, endCuts: [start, end] };
}

export async function listLines({ db }: Store, projectId: string): Promise<Line[]> {
  const rows = await db.selectFrom('line').selectAll().where('projectId', '=', projectId).orderBy('position').execute();
  return rows.map(toLine);
}

/** Appends lines to an existing or new project, all or nothing. */
export function addLines(outerStore: Store, target: ProjectTarget, inputs: LineInput[]): Promise<Project> {
  return runTransaction(outerStore, async (store) => {
    const project = await resolveProjectTarget(store, target);
    const { lineCount, lastPosition } = await store.db
      .selectFrom('line')
      .select(({ fn }) => [fn.countAll<number>().as('lineCount'), fn.max<number | null>('position').as('lastPosition')])
      .where('projectId', '=', project.id)
      .executeTakeFirstOrThrow();
    if (lineCount + inputs.length > PROJECT_LIMITS.maxLineCount) {
      throw new UserError('projects.tooManyLines', { max: PROJECT_LIMITS.maxLineCount });
    }
    const firstPosition = (lastPosition ?? 0) + 1;
    const rows = inputs.map((input, index) => ({
      ...toColumns(input),
      id: store.createId(),
      projectId: project.id,
      position: firstPosition + index,
    }));
    await insertRows(store, 'line', rows);
    return project;
  });
}

export function updateLine(outerStore: Store, line: Line): Promise<void> {
  return runTransaction(outerStore, async (store) => {
    await touchProject(store, line.projectId);
    await store.db.updateTable('line').set(toColumns(line)).where('id', '=', line.id).execute();
  });
}

export function deleteLine(outerStore: Store, line: Line): Promise<void> {
  return runTransaction(outerStore, async (store) => {
    await touchProject(store, line.projectId);
    await store.db.deleteFrom('line').where('id', '=', line.id).execute();
  });
}

/** Undoes `deleteLine`: the line returns with its id and position. */
export function restoreLine(outerStore: Store, line: Line): Promise<void> {
  const { id, projectId, position } = line;
  return runTransaction(outerStore, async (store) => {
    await touchProject(store, projectId);
    await insertRows(store, 'line', [{ ...toColumns(line), id, projectId, position }]);
  });
}
