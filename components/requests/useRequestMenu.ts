import { setStringAsync } from 'expo-clipboard';
import AtSign from 'lucide-react-native/icons/at-sign';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useLocale } from '@/contexts/SettingsContext';
import { useStore } from '@/contexts/StoreContext';
import { useToast } from '@/contexts/ToastContext';
import { useAction } from '@/hooks/useAction';
import { deleteRequest, type SupplierRequest } from '@/lib/requests';
import { createRequestMessage } from '@/lib/requests/documents';
import { navigateBack, useConfirm, useShowMenu } from '../ui';

/** Returns the function that opens a request's menu. Copying serves the share sheet, which takes no address or text. */
export function useRequestMenu(request: SupplierRequest): () => void {
  const store = useStore();
  const confirm = useConfirm();
  const showMenu = useShowMenu();
  const { translate } = useLocale();
  const { showToast } = useToast();
  const copyText = async (text: string): Promise<void> => {
    await setStringAsync(text);
    showToast({ message: translate('requests.copied') });
  };
  const copyAddress = useAction('free', () => copyText(request.supplier.email));
  const copyMessage = useAction('paid', () => copyText(createRequestMessage(request).body));
  const deletion = useAction('free', async () => {
    const isConfirmed = await confirm({
      title: translate('projects.deleteTitle', { name: request.reference }),
      message: translate('requests.deleteMessage'),
      confirmLabel: translate('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteRequest(store, request.id);
    navigateBack('/requests');
  });
  return () =>
    showMenu(request.reference, [
      { icon: AtSign, label: translate('requests.copyAddress'), onPress: copyAddress.run },
      {
        icon: Copy,
        label: translate('requests.copyMessage'),
        onPress: copyMessage.run,
      },
      { icon: Trash, label: translate('common.delete'), onPress: deletion.run },
    ]);
}
