import { type ReactNode, useMemo } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { formatFullProfileName } from '@/lib/profiles';
import { type LineInput, summarizeByProfile } from '@/lib/projects';
import { Card, Section, ValueRow } from '../ui';

/** The card is not virtualised. */
const MAX_PROFILE_COUNT = 40;

/** The total length of each profile, so that a misread name or unit stands out. */
export function ProfileTotalsCard({ lines }: { lines: LineInput[] }): ReactNode {
  const { translate, formatter } = useLocale();
  const totals = useMemo(() => summarizeByProfile(lines), [lines]);
  if (totals.length === 0 || totals.length > MAX_PROFILE_COUNT) return null;
  return (
    <Section title={translate('projects.totalLength')}>
      <Card>
        {totals.map(({ profile, grade, lengthMm }) => (
          <ValueRow
            key={`${profile.id} ${grade.code}`}
            label={`${formatFullProfileName(profile, translate)} · ${grade.code}`}
            value={formatter.formatTotalLength(lengthMm)}
          />
        ))}
      </Card>
    </Section>
  );
}
