import type { ReactElement } from 'react';
import { useLocale, useSettings } from '@/contexts/SettingsContext';
import { formatPlateSize } from '@/lib/plates';
import { formatProfileName, listProfileQualifiers } from '@/lib/profiles';
import { type ProjectContents, summarizePlate, type Totals, weighProject } from '@/lib/projects';
import { WorkingPanel } from '../calculation/WorkingPanel';
import { SectionThumbnail } from '../library/ProfileRow';
import { PlateThumbnail } from '../plates/PlateRow';
import { Card, ListRow, type ListRowProps, Screen, Text } from '../ui';
import { TotalsReadout } from './TotalsReadout';

type SummaryRowProps = Pick<ListRowProps, 'leading' | 'title' | 'subtitle'> & { size: string; totals: Totals };

function SummaryRow({ size, totals, ...rowProps }: SummaryRowProps): ReactElement {
  const { translate, formatter } = useLocale();
  const { showsTradeWeight } = useSettings();
  return (
    <ListRow {...rowProps} testID="summary-row" value={formatter.formatQuantity(totals.massKg, 'kg')}>
      <Text>{`${size} · ${translate('common.pieces', { count: totals.pieceCount })}`}</Text>
      {showsTradeWeight ? (
        <Text variant="caption" color="textMuted">
          {`${translate('projects.tradeWeight')} ${formatter.formatQuantity(totals.tradeMassKg, 'kg')}`}
        </Text>
      ) : null}
    </ListRow>
  );
}

export function ProjectSummaryScreen({ contents }: { contents: ProjectContents }): ReactElement {
  const { translate, formatter } = useLocale();
  const { project, profileTotals, plates, totals } = contents;
  return (
    <Screen
      title={translate('projects.summary')}
      subtitle={project.name}
      pinned={<TotalsReadout contents={contents} />}
    >
      {totals.pieceCount === 0 ? (
        <Text color="textMuted">{translate('projects.noLinesMessage')}</Text>
      ) : (
        <>
          <Card>
            {/* The working's symbols carry the same numbers. */}
            {profileTotals.map((group, index) => (
              <SummaryRow
                key={`${group.profile.id} ${group.grade.code}`}
                leading={<SectionThumbnail profile={group.profile} />}
                title={`${index + 1}. ${formatProfileName(group.profile, translate)}`}
                subtitle={[group.grade.code, ...listProfileQualifiers(group.profile, translate)].join(' · ')}
                size={formatter.formatTotalLength(group.lengthMm)}
                totals={group}
              />
            ))}
            {plates.map((plate, index) => (
              <SummaryRow
                key={plate.id}
                leading={<PlateThumbnail geometry={plate.geometry} />}
                title={`${profileTotals.length + index + 1}. ${plate.name}`}
                subtitle={plate.gradeCode}
                size={formatPlateSize(plate, formatter)}
                totals={summarizePlate(plate)}
              />
            ))}
          </Card>
          <WorkingPanel solution={weighProject(profileTotals, plates)} />
        </>
      )}
    </Screen>
  );
}
