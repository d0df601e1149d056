import { listRequests } from '@/lib/requests';
import { createEmptyLine, saveDelivery } from '@/lib/scan/deliveries';
import type { SampleContext } from './context';

/** A first, partial delivery. The scan stand-in's delivery note brings the second. */
export async function loadSampleDeliveries({ store, projects }: SampleContext): Promise<void> {
  const order = (await listRequests(store, projects.mezzanine.id)).find(({ kind }) => kind === 'order');
  if (!order) throw new Error('The sample project "mezzanine" has no order');
  const pieces = { profileId: 'en-hea-160', gradeText: 'S355J2', lengthMm: 2850, quantity: 2 };
  await saveDelivery(store, {
    id: store.createId(),
    requestId: order.id,
    noteNumber: 'PB-58213',
    receivedAtMs: store.getTimeMs(),
    lines: [{ ...createEmptyLine(store.createId()), ...pieces }],
  });
}
