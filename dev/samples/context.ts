import type { Store } from '@/lib/db';
import type { DeviceServices } from '@/lib/services';
import type { SampleProjects } from './projects';

export type SampleContext = { store: Store; device: DeviceServices; projects: SampleProjects };
