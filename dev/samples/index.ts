import type { Store } from '@/lib/db';
import type { DeviceServices } from '@/lib/services';
import { loadSampleCalculations } from './calculations';
import { loadSampleCutting } from './cutting';
import { loadSampleDeliveries } from './deliveries';
import { loadSamplePlates } from './plates';
import { loadSampleProjects } from './projects';
import { loadSampleRequests } from './requests';

export async function loadSampleWorkshop(store: Store, device: DeviceServices): Promise<void> {
  const context = { store, device, projects: await loadSampleProjects(store) };
  await loadSamplePlates(context);
  await loadSampleCutting(context);
  await loadSampleCalculations(context);
  await loadSampleRequests(context);
  await loadSampleDeliveries(context);
}
