import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import Send from 'lucide-react-native/icons/send';
import { type ReactElement, useRef } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { useStore } from '@/contexts/StoreContext';
import { useAction } from '@/hooks/useAction';
import { type ComposerSource, type RequestContent, saveComposedRequest } from '@/lib/requests';
import { Button, Row, Screen } from '../../ui';
import { RequestPreview } from '../RequestPreview';
import { useSendRequest } from '../useSendRequest';

type ComposerPreviewProps = { source: ComposerSource; content: RequestContent; onEdit: () => void };

export function ComposerPreview({ source, content, onEdit }: ComposerPreviewProps): ReactElement {
  const store = useStore();
  const navigation = useNavigation();
  const { translate } = useLocale();
  const sendRequest = useSendRequest();
  const isSaved = useRef(false);
  // Until the request is stored, Back returns to the form.
  usePreventRemove(true, ({ data }) => (isSaved.current ? navigation.dispatch(data.action) : onEdit()));
  const openRequest = (requestId: string): void => {
    // The user may have left while the PDF was being made.
    if (!navigation.isFocused()) return;
    if (requestId === source.origin?.request.id) router.dismissTo(`/request/${requestId}`);
    else router.replace(`/request/${requestId}`);
  };
  const send = useAction('paid', async () => {
    if (isSaved.current) return;
    const request = await saveComposedRequest(store, source, content);
    isSaved.current = true;
    // If the PDF or the mail fails, the draft's own screen offers to send it again.
    await sendRequest(request).finally(() => openRequest(request.id));
  });
  return (
    <Screen
      layout="fill"
      title={translate('requests.preview')}
      subtitle={content.supplier.email}
      footer={
        <Row>
          <Button label={translate('common.edit')} isDisabled={send.isPending} onPress={onEdit} />
          <Button
            variant="primary"
            icon={Send}
            label={translate('requests.send')}
            isBusy={send.isPending}
            onPress={send.run}
          />
        </Row>
      }
    >
      <RequestPreview content={content} />
    </Screen>
  );
}
