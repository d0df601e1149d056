import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useServices } from '@/contexts/ServicesContext';
import { useLocale } from '@/contexts/SettingsContext';
import { useToast } from '@/contexts/ToastContext';
import { useAction } from '@/hooks/useAction';
import { yieldToEventLoop } from '@/lib/scheduling';
import type { ProjectContents } from '@/lib/projects';
import type { MenuItem } from '../ui';

export function useSpreadsheetMenuItems(contents: ProjectContents): MenuItem[] {
  const { shareFile } = useServices();
  const { translate, formatter } = useLocale();
  const { showToast, hideToast } = useToast();
  const exportWorkbook = useAction('paid', async () => {
    showToast({ message: translate('lists.exporting') });
    await yieldToEventLoop();
    const { createProjectWorkbook } = await import('@/lib/lists/files/exportWorkbook');
    const file = createProjectWorkbook(contents, { translate, units: formatter.units });
    hideToast();
    await shareFile(file);
  });
  if (contents.totals.pieceCount === 0) return [];
  return [{ label: translate('lists.export'), icon: FileSpreadsheet, onPress: exportWorkbook.run }];
}
