import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useLocale } from '@/contexts/SettingsContext';
import { useAction } from '@/hooks/useAction';
import { STORE_LINKS } from '@/lib/billing';
import { Button, Row } from '../ui';

/** The stores require both links wherever a subscription is sold. A dialog closes itself in `onNavigate`. */
export function LegalLinks({ onNavigate }: { onNavigate?: () => void }): ReactElement {
  const { translate } = useLocale();
  const { billing, openUrl } = useServices();
  const openTerms = useAction('free', () => openUrl(STORE_LINKS[billing.storeName].termsUrl));
  const openPrivacyNotice = (): void => {
    onNavigate?.();
    router.navigate('/privacy');
  };
  return (
    <Row minCellWidth={200}>
      <Button variant="quiet" label={translate('billing.termsOfUse')} onPress={openTerms.run} />
      <Button variant="quiet" label={translate('privacy.title')} onPress={openPrivacyNotice} />
    </Row>
  );
}
