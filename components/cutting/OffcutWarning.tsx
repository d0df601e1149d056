import type { ReactNode } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { useOffcuts } from '@/hooks/cutting/useCuttingQueries';
import { filterSuitableOffcuts, formatLengths, preventLineBreaks } from '@/lib/cutting';
import type { LineInput } from '@/lib/projects';
import { Banner } from '../ui';

const MAX_LISTED_OFFCUT_COUNT = 3;

/** Names the shortest offcuts that `line` could be cut from. `projectId` is null for a new project. */
export function OffcutWarning({
  line,
  projectId,
}: {
  line: LineInput | undefined;
  projectId: string | null;
}): ReactNode {
  const locale = useLocale();
  const offcuts = useOffcuts().data;
  const suitableOffcuts = line && offcuts ? filterSuitableOffcuts(offcuts, line, projectId) : [];
  if (!line || suitableOffcuts.length === 0) return null;
  const descriptions = suitableOffcuts
    .slice(0, MAX_LISTED_OFFCUT_COUNT)
    .map((offcut) => preventLineBreaks(formatLengths(offcut, locale)) + (offcut.note ? ` (${offcut.note})` : ''));
  const values = { length: locale.formatter.formatLength(line.lengthMm), offcuts: descriptions.join(', ') };
  return <Banner testID="offcut-warning" tone="warning" message={locale.translate('offcuts.warning', values)} />;
}
