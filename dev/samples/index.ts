import { runTransaction, type Store } from '@/lib/db';
import { loadSampleProjects } from './projects';

export function loadSampleWorkshop(outerStore: Store): Promise<void> {
  return runTransaction(outerStore, async (store) => {
    await loadSampleProjects(store);
  });
}
