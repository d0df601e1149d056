import type { SampleContext } from './context';

export async function loadSampleCalculations(context: SampleContext): Promise<void> {}
