import type { SampleContext } from './context';

export async function loadSampleRequests(context: SampleContext): Promise<void> {}
