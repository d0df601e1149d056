import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useServices } from '@/contexts/ServicesContext';
import { useLocale, useSettings } from '@/contexts/SettingsContext';
import { useStore } from '@/contexts/StoreContext';
import { useAction } from '@/hooks/useAction';
import { createPlanDocument, deletePlan, type PlanInputs, type ProjectPlan } from '@/lib/cutting';
import { createDocumentPdf } from '@/lib/documents';
import type { Project } from '@/lib/projects';
import { loadLogoDataUri } from '@/lib/suppliers';
import { usePdfActions } from '../requests/usePdfActions';
import { navigateBack, useConfirm, useShowMenu } from '../ui';

/** Returns the function that opens the menu for `plan`, which is the saved plan or a draft. */
export function usePlanMenu(project: Project, inputs: PlanInputs, plan: ProjectPlan): () => void {
  const store = useStore();
  const { printer, files } = useServices();
  const { language } = useSettings();
  const locale = useLocale();
  const { translate } = locale;
  const showMenu = useShowMenu();
  const confirm = useConfirm();
  const savedPlan = plan === inputs.savedPlan ? inputs.savedPlan : null;

  const { sharePdf, printPdf } = usePdfActions(async () => {
    const options = {
      projectName: project.name,
      language,
      timeMs: savedPlan?.savedAtMs ?? store.getTimeMs(),
      isStale: plan.linesKey !== inputs.linesKey,
      logoDataUri: await loadLogoDataUri(store, files),
    };
    const document = createPlanDocument(plan, options, locale);
    return createDocumentPdf(printer, document, [document.title, project.name]);
  });
  const deleteSavedPlan = useAction('free', async () => {
    const isConfirmed = await confirm({
      title: translate('cutting.deleteTitle'),
      message: translate('cutting.deleteMessage'),
      confirmLabel: translate('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deletePlan(store, project.id);
    navigateBack(`/project/${project.id}`);
  });

  return () =>
    showMenu(translate('projects.cuttingPlan'), [
      { label: translate('sharing.sharePdf'), icon: Share2, onPress: sharePdf.run },
      { label: translate('sharing.print'), icon: Printer, onPress: printPdf.run },
      ...(savedPlan ? [{ label: translate('cutting.deletePlan'), icon: Trash, onPress: deleteSavedPlan.run }] : []),
    ]);
}
