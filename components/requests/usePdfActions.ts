import { useServices } from '@/contexts/ServicesContext';
import { type Action, useAction } from '@/hooks/useAction';
import { printOrShare } from '@/lib/documents';
import type { OutgoingFile } from '@/lib/services';

export function usePdfActions(createPdf: () => Promise<OutgoingFile>): Record<'sharePdf' | 'printPdf', Action<[]>> {
  const services = useServices();
  return {
    sharePdf: useAction('paid', async () => services.shareFile(await createPdf())),
    printPdf: useAction('paid', async () => printOrShare(services, await createPdf())),
  };
}
