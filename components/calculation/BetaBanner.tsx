import type { ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { Banner } from '../ui';

/** Goes in a screen's `pinned` area, so that it stays in view. */
export function BetaBanner(): ReactElement {
  const { translate } = useLocale();
  return <Banner testID="beta-banner" tone="warning" message={translate('beta.warning')} />;
}
