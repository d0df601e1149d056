import { useStore } from '@/contexts/StoreContext';
import { saveSettings, type Settings } from '@/lib/settings';
import { type Action, useAction } from './useAction';

export function useSaveSettings(): Action<[Partial<Settings>]> {
  const store = useStore();
  return useAction('free', (changes: Partial<Settings>) => saveSettings(store, changes));
}
