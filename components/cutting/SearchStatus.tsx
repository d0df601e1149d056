import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '@/contexts/SettingsContext';
import type { PlanSearch } from '@/hooks/cutting/usePlanSearch';
import type { PlanTotals, ProjectPlan } from '@/lib/cutting';
import { Banner, Button, SPACE, Text, ProgressBar } from '../ui';

const PROGRESS_INTERVAL_MS = 200;

function SearchProgress({ budgetMs, onStop }: { budgetMs: number; onStop: () => void }): ReactElement {
  const { translate } = useLocale();
  const [elapsedMs, setElapsedMs] = useState(0);
  useEffect(() => {
    const startMs = performance.now();
    const timer = setInterval(() => setElapsedMs(performance.now() - startMs), PROGRESS_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return (
    <View style={styles.progress}>
      <View style={styles.progressTexts}>
        <Text variant="label">{translate('cutting.searching')}</Text>
        <ProgressBar label={translate('cutting.searching')} fraction={elapsedMs / budgetMs} />
      </View>
      <Button label={translate('cutting.stop')} onPress={onStop} />
    </View>
  );
}

/** `search` is absent for a saved plan. */
type SearchStatusProps = { plan: ProjectPlan; totals: PlanTotals; search?: PlanSearch };

/** How good the plan is, or the progress of the search for a better one. */
export function SearchStatus({ plan, totals, search }: SearchStatusProps): ReactElement | null {
  const { translate, formatter } = useLocale();
  if (search?.budgetMs) return <SearchProgress budgetMs={search.budgetMs} onStop={search.stop} />;
  if (plan.profiles.every((profile) => profile.bars.length === 0)) return null;

  const isProven = plan.profiles.every((profile) => profile.provenOptimal);
  const gapMm = totals.newStockMm - totals.lowerBoundMm;
  const sentences = [translate(isProven ? 'cutting.bestPossible' : 'cutting.bestFound')];
  if (!isProven && gapMm > 0) sentences.push(translate('cutting.gap', { length: formatter.formatTotalLength(gapMm) }));
  if (totals.savingMm > 0) {
    const saving = {
      length: formatter.formatTotalLength(totals.savingMm),
      mass: formatter.formatQuantity(totals.savingKg, 'kg'),
    };
    sentences.push(translate('cutting.saving', saving));
  }
  return (
    <Banner testID="plan-quality" tone={isProven ? 'success' : 'neutral'} message={sentences.join(' ')}>
      {search && !isProven ? <Button label={translate('cutting.searchLonger')} onPress={search.searchLonger} /> : null}
    </Banner>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg },
  progressTexts: { flex: 1, gap: SPACE.sm },
});
