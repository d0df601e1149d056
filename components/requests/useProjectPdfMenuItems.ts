import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useServices } from '@/contexts/ServicesContext';
import { useLocale, useSettings } from '@/contexts/SettingsContext';
import { useStore } from '@/contexts/StoreContext';
import type { ProjectContents } from '@/lib/projects';
import type { MenuItem } from '../ui';
import { usePdfActions } from './usePdfActions';

export function useProjectPdfMenuItems(contents: ProjectContents): MenuItem[] {
  const store = useStore();
  const services = useServices();
  const settings = useSettings();
  const { translate } = useLocale();
  const { sharePdf, printPdf } = usePdfActions(async () => {
    const { createProjectListPdf } = await import('@/lib/requests/documents');
    return createProjectListPdf(store, services, contents, settings);
  });
  if (contents.totals.pieceCount === 0) return [];
  return [
    { icon: Share, label: translate('sharing.sharePdf'), onPress: sharePdf.run },
    { icon: Printer, label: translate('sharing.print'), onPress: printPdf.run },
  ];
}
