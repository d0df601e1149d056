import type { ReactElement } from 'react';
import { useLocale, useSettings } from '@/contexts/SettingsContext';
import { formatProfileName, listProfileQualifiers } from '@/lib/profiles';
import { type ProjectContents, weighProject } from '@/lib/projects';
import { WorkingPanel } from '../calculation/WorkingPanel';
import { SectionThumbnail } from '../library/ProfileRow';
import { Card, ListRow, Screen, Text } from '../ui';
import { TotalsReadout } from './TotalsReadout';

export function ProjectSummaryScreen({ contents }: { contents: ProjectContents }): ReactElement {
  const { translate, formatter } = useLocale();
  const { showsTradeWeight } = useSettings();
  const { project, profileTotals, totals } = contents;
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
            {profileTotals.map(({ profile, grade, massKg, tradeMassKg, lengthMm, pieceCount }, index) => (
              <ListRow
                key={`${profile.id} ${grade.code}`}
                testID="summary-row"
                leading={<SectionThumbnail profile={profile} />}
                // The working's symbols carry the same numbers.
                title={`${index + 1}. ${formatProfileName(profile, translate)}`}
                subtitle={[grade.code, ...listProfileQualifiers(profile, translate)].join(' · ')}
                value={formatter.formatQuantity(massKg, 'kg')}
              >
                <Text>{`${formatter.formatTotalLength(lengthMm)} · ${translate('common.pieces', { count: pieceCount })}`}</Text>
                {showsTradeWeight ? (
                  <Text
                    variant="caption"
                    color="textMuted"
                  >{`${translate('projects.tradeWeight')} ${formatter.formatQuantity(tradeMassKg, 'kg')}`}</Text>
                ) : null}
              </ListRow>
            ))}
          </Card>
          <WorkingPanel solution={weighProject(profileTotals)} />
        </>
      )}
    </Screen>
  );
}
