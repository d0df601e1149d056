import { useServices } from '@/contexts/ServicesContext';
import { useLocale, useSettings } from '@/contexts/SettingsContext';
import { useStore } from '@/contexts/StoreContext';
import { createDocumentPdf, getLocalPageSize } from '@/lib/documents';
import { loadLogoDataUri } from '@/lib/suppliers';
import { listSheetBlocks } from '@/lib/tools';
import { type Action, useAction } from '../useAction';
import type { Calculator } from './useCalculator';

/** Shares the calculation as a PDF with its drawings and working. */
export function useShareCalculation<Values>({
  tool,
  calculation,
  headline,
  report,
  saved,
}: Calculator<Values>): Action<[]> {
  const store = useStore();
  const { printer, files, shareFile } = useServices();
  const { language, units } = useSettings();
  const locale = useLocale();
  return useAction('paid', async () => {
    if (!calculation.ok || !report) return;
    const title = locale.translate(`${tool.id}.title`);
    const names = saved ? [saved.name] : [];
    const document = {
      language,
      pageSize: getLocalPageSize(units),
      title,
      subtitle: [...names, locale.formatter.formatDate(store.getTimeMs())].join(' · '),
      logoDataUri: await loadLogoDataUri(store, files),
      blocks: listSheetBlocks({ toolId: tool.id, solution: calculation, headline, report }, locale),
    };
    await shareFile(await createDocumentPdf(printer, document, [title, ...names]));
  });
}
