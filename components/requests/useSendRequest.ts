import { useServices } from '@/contexts/ServicesContext';
import { useLocale } from '@/contexts/SettingsContext';
import { useStore } from '@/contexts/StoreContext';
import { useToast } from '@/contexts/ToastContext';
import type { SupplierRequest } from '@/lib/requests';
import { sendRequest } from '@/lib/requests/documents';
import { useConfirm } from '../ui';

/** Returns a function that mails a stored request and reports the outcome. Call it inside a paid action. */
export function useSendRequest(): (request: SupplierRequest) => Promise<void> {
  const store = useStore();
  const services = useServices();
  const confirm = useConfirm();
  const { translate } = useLocale();
  const { showToast } = useToast();
  return async (request) => {
    const { reference, supplier, status } = request;
    const isSent = await sendRequest(store, services, request, () =>
      confirm({
        title: translate('requests.askSentTitle', { reference }),
        message: translate('requests.askSentMessage', { email: supplier.email }),
        confirmLabel: translate('requests.askSentYes'),
        cancelLabel: translate('requests.askSentNo'),
      }),
    );
    if (isSent) showToast({ message: translate('requests.sentToast', { reference }) });
    else if (status === 'draft') showToast({ message: translate('requests.draftToast', { reference }) });
  };
}
