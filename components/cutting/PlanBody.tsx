import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLocale } from '@/contexts/SettingsContext';
import {
  createPlanWorking,
  formatSawSetup,
  formatStock,
  getProfileKey,
  listPlanFacts,
  listPlanRows,
  type PlanTotals,
  type ProfileAndGrade,
  type ProjectPlan,
} from '@/lib/cutting';
import type { LineInput } from '@/lib/projects';
import { ReportProblemButton } from '../calculation/ReportProblemButton';
import { WorkingPanel } from '../calculation/WorkingPanel';
import { Card, ListRow, Section, SPACE, useIsWide, ValueRow, VirtualList } from '../ui';
import { BarRow, ProfileHeading } from './planRows';
import { PurchaseRow } from './PurchaseRow';

type PlanBodyProps = {
  lines: LineInput[];
  plan: ProjectPlan;
  totals: PlanTotals;
  isDraft: boolean;
  /** Banners above the list of bars to buy. */
  status: ReactNode;
  /** With a profile, edits the stock of that profile only. */
  onEditSettings: (profile: ProfileAndGrade | undefined) => void;
};

/** The overview, then the bars, then the totals. When wide, the bars stand beside the rest. */
export function PlanBody({ lines, plan, totals, isDraft, status, onEditSettings }: PlanBodyProps): ReactElement {
  const locale = useLocale();
  const { translate } = locale;
  const isWide = useIsWide();
  const rows = useMemo(() => listPlanRows(plan), [plan]);
  const { settings } = plan;
  const reportedLines = useMemo(
    () => lines.map((line) => `${getProfileKey(line)} ${line.quantity}x${line.lengthMm}`),
    [lines],
  );

  const overview = (
    <View style={[styles.panel, styles.overview]}>
      {status}
      <Card>
        <ListRow
          icon={SlidersHorizontal}
          hasChevron
          title={translate('cutting.stockAndSaw')}
          subtitle={`${formatStock(settings.stock, locale)}\n${formatSawSetup(settings, locale)}`}
          onPress={() => onEditSettings(undefined)}
        />
      </Card>
      <Section title={translate('cutting.barsToBuy')}>
        <Card>
          {plan.profiles.map((profilePlan) => (
            <PurchaseRow
              key={getProfileKey(profilePlan)}
              profilePlan={profilePlan}
              ownStock={settings.stockByProfile[getProfileKey(profilePlan)]}
              onSelect={onEditSettings}
            />
          ))}
        </Card>
      </Section>
    </View>
  );
  const details = (
    <View style={styles.panel}>
      <Card>
        {listPlanFacts(totals, locale).map((fact) => (
          <ValueRow key={fact.label} {...fact} />
        ))}
      </Card>
      <WorkingPanel solution={createPlanWorking(plan, totals)} />
      <ReportProblemButton
        topic="Cutting plan"
        inputs={{ settings, lines: reportedLines }}
        result={{ totals, profiles: plan.profiles }}
      />
    </View>
  );
  return (
    <View style={styles.panes}>
      {isWide ? (
        <ScrollView style={styles.sidePane}>
          {overview}
          {details}
        </ScrollView>
      ) : null}
      <VirtualList
        testID="plan-list"
        data={rows}
        getItemType={(row) => row.kind}
        keyExtractor={(row) => (row.kind === 'bar' ? String(row.firstNumber) : getProfileKey(row.profile))}
        renderItem={({ item: row }) =>
          row.kind === 'bar' ? (
            <BarRow row={row} isKept={isDraft ? row.bar.id !== null : false} />
          ) : (
            <ProfileHeading profile={row.profile} />
          )
        }
        ListHeaderComponent={isWide ? null : overview}
        ListFooterComponent={isWide ? null : details}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  sidePane: { width: 400, flexGrow: 0 },
  panel: { gap: SPACE.md, padding: SPACE.lg },
  overview: { paddingBottom: 0 },
});
