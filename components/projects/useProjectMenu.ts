import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useLocale } from '@/contexts/SettingsContext';
import { useStore } from '@/contexts/StoreContext';
import { useToast } from '@/contexts/ToastContext';
import { useAction } from '@/hooks/useAction';
import { duplicateProject, type ProjectContents } from '@/lib/projects';
import { useSpreadsheetMenuItems } from '../lists/useSpreadsheetMenuItems';
import { useProjectPdfMenuItems } from '../requests/useProjectPdfMenuItems';
import { navigateBack, useShowMenu } from '../ui';
import { useDeleteProject } from './useDeleteProject';

/** Returns the function that opens the project's menu. */
export function useProjectMenu(contents: ProjectContents, onEditDetails: () => void): () => void {
  const { project } = contents;
  const store = useStore();
  const showMenu = useShowMenu();
  const { translate } = useLocale();
  const { showToast } = useToast();
  const pdfItems = useProjectPdfMenuItems(contents);
  const spreadsheetItems = useSpreadsheetMenuItems(contents);
  const deleteProject = useDeleteProject(() => navigateBack('/projects'));
  const duplicate = useAction('paid', async () => {
    const copy = await duplicateProject(store, project.id, translate('common.copySuffix'));
    router.replace(`/project/${copy.id}`);
    showToast({ message: translate('projects.duplicated', { name: copy.name }) });
  });
  return () =>
    showMenu(project.name, [
      { label: translate('projects.details'), icon: Pencil, onPress: onEditDetails },
      ...pdfItems,
      ...spreadsheetItems,
      { label: translate('common.duplicate'), icon: Copy, onPress: duplicate.run },
      { label: translate('common.delete'), icon: Trash, onPress: () => deleteProject.run(project) },
    ]);
}
