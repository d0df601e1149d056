import { useLocale } from '@/contexts/SettingsContext';
import { useToast } from '@/contexts/ToastContext';
import { formatIssue } from '@/lib/calc/formatWorking';
import { appendFeature, type Feature, findFeatureLimitIssue } from '@/lib/plates';
import type { PlateEditor } from './usePlateEditor';

/** Appends a feature and selects it, or says which limit it would exceed. */
export function useAddFeature(editor: PlateEditor): (feature: Feature, source: 'drawn' | 'form') => void {
  const { translate, formatter } = useLocale();
  const { showToast } = useToast();
  return (feature, source) => {
    const { features } = editor.draft.geometry;
    const limitIssue = findFeatureLimitIssue([...features, feature]);
    if (limitIssue) {
      showToast({ isError: true, message: formatIssue(limitIssue, formatter, translate) });
      return;
    }
    editor.editDraft((draft) => ({
      ...draft,
      geometry: appendFeature(draft.geometry, feature),
      isSketch: draft.isSketch && source === 'drawn',
    }));
    editor.setSelection({ part: features.length });
  };
}
