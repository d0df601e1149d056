import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useLocale } from '@/contexts/SettingsContext';
import { useStore } from '@/contexts/StoreContext';
import type { SupplierRequest } from '@/lib/requests';
import { createRequestPdf } from '@/lib/requests/documents';
import { Button, IconButton, Screen } from '../ui';
import { RequestPreview } from './RequestPreview';
import { usePdfActions } from './usePdfActions';

export function RequestDocumentScreen({ request }: { request: SupplierRequest }): ReactElement {
  const store = useStore();
  const services = useServices();
  const { translate } = useLocale();
  const { sharePdf, printPdf } = usePdfActions(() => createRequestPdf(store, services, request));
  return (
    <Screen
      layout="fill"
      title={request.reference}
      actions={
        <IconButton
          icon={Printer}
          label={translate('sharing.print')}
          isDisabled={printPdf.isPending}
          onPress={printPdf.run}
        />
      }
      footer={
        <Button
          variant="primary"
          icon={Share}
          label={translate('requests.openPdf')}
          isBusy={sharePdf.isPending}
          onPress={sharePdf.run}
        />
      }
    >
      <RequestPreview content={request} />
    </Screen>
  );
}
