import { type ReactNode, useMemo } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { useOffcuts } from '@/hooks/cutting/useCuttingQueries';
import { countLinesFittingOffcuts } from '@/lib/cutting';
import type { LineInput } from '@/lib/projects';
import { Banner } from '../ui';

/** Says how many of `lines` fit an offcut. `projectId` is null for a new project. */
export function OffcutMatchBanner({ lines, projectId }: { lines: LineInput[]; projectId: string | null }): ReactNode {
  const { translate } = useLocale();
  const offcuts = useOffcuts().data;
  const count = useMemo(() => countLinesFittingOffcuts(offcuts ?? [], lines, projectId), [offcuts, lines, projectId]);
  return count > 0 ? <Banner testID="offcut-matches" message={translate('offcuts.matchingLines', { count })} /> : null;
}
