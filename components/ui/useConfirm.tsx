import { Keyboard } from 'react-native';
import { useShowDialog } from '@/contexts/DialogContext';
import { useLocale } from '@/contexts/SettingsContext';
import { Button } from './Button';
import { DialogBody } from './Dialog';
import { Row } from './layout';

export type Confirmation = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const showDialog = useShowDialog();
  const { translate } = useLocale();
  return async ({ title, message, confirmLabel, cancelLabel = translate('common.cancel'), isDestructive }) => {
    Keyboard.dismiss();
    const answer = await showDialog<boolean>((close) => (
      <DialogBody
        title={title}
        message={message}
        buttons={
          <Row>
            <Button label={cancelLabel} onPress={close} />
            <Button label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} onPress={() => close(true)} />
          </Row>
        }
      />
    ));
    return answer ?? false;
  };
}

/** Asks before typed input is thrown away. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const confirm = useConfirm();
  const { translate } = useLocale();
  return () =>
    confirm({
      title: translate('common.discardTitle'),
      message: translate('common.discardMessage'),
      confirmLabel: translate('common.discard'),
      cancelLabel: translate('common.keepEditing'),
      isDestructive: true,
    });
}
