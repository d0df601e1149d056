import { router } from 'expo-router';
import { useShowDialog } from '@/contexts/DialogContext';
import { useLocale } from '@/contexts/SettingsContext';
import { useStore } from '@/contexts/StoreContext';
import { hasScanConsent, saveScanConsent } from '@/lib/scan';
import { Button, DialogBody, Row } from '../ui';

/** The returned function says where a photo goes, unless the user has agreed before. It resolves to the consent. */
export function useRequestScanConsent(): () => Promise<boolean> {
  const store = useStore();
  const showDialog = useShowDialog();
  const { translate } = useLocale();
  return async () => {
    if (await hasScanConsent(store)) return true;
    const answer = await showDialog<'agree' | 'readPrivacy'>((close) => (
      <DialogBody
        title={translate('scan.consentTitle')}
        message={translate('scan.consentMessage')}
        buttons={
          <Row>
            <Button label={translate('common.cancel')} onPress={close} />
            <Button variant="primary" label={translate('scan.consentAgree')} onPress={() => close('agree')} />
          </Row>
        }
      >
        <Button variant="quiet" label={translate('privacy.title')} onPress={() => close('readPrivacy')} />
      </DialogBody>
    ));
    if (answer === 'readPrivacy') router.push('/privacy');
    if (answer === 'agree') await saveScanConsent(store);
    return answer === 'agree';
  };
}
