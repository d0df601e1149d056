import type { SampleContext } from './context';

export async function loadSamplePlates(context: SampleContext): Promise<void> {}
