import type { SampleContext } from './context';

export async function loadSampleCutting(context: SampleContext): Promise<void> {}
