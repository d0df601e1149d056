import type { ReactNode } from 'react';
import { useLocale, useSettings } from '@/contexts/SettingsContext';
import { countPieces, type PlanSettings, type ProjectPlan, suggestLongStockMm } from '@/lib/cutting';
import { Banner, Button } from '../ui';

type UnplacedBannerProps = { plan: ProjectPlan; onApply: (settings: PlanSettings) => void };

/** Warns of pieces that are on no bar, and offers a longer stock length that holds them. */
export function UnplacedBanner({ plan, onApply }: UnplacedBannerProps): ReactNode {
  const { translate, formatter } = useLocale();
  const { units } = useSettings();
  const unplacedCount = countPieces(plan.profiles.flatMap((profile) => profile.unplaced));
  if (unplacedCount === 0) return null;
  const { settings } = plan;
  const lengthMm = suggestLongStockMm(plan, units);
  return (
    <Banner tone="warning" message={translate('cutting.unplaced', { count: unplacedCount })}>
      {lengthMm === null ? null : (
        <Button
          label={translate('cutting.addLongStock', { length: formatter.formatTotalLength(lengthMm) })}
          onPress={() => onApply({ ...settings, stock: [...settings.stock, { lengthMm, count: null }] })}
        />
      )}
    </Banner>
  );
}
