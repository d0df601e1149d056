import type { SampleContext } from './context';

export async function loadSampleDeliveries(context: SampleContext): Promise<void> {}
