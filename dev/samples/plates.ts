import { createTemplate, type PlateGeometry, savePlate } from '@/lib/plates';
import type { SampleContext } from './context';

const GUSSET: PlateGeometry = {
  outline: { shape: 'gusset', widthMm: 250, heightMm: 200, toeMm: 40, chamferMm: 20 },
  features: [
    { type: 'hole', xMm: 50, yMm: 130, diameterMm: 18 },
    { type: 'slot', xMm: 130, yMm: 55, overallLengthMm: 50, widthMm: 18, angleDeg: 30 },
  ],
  thicknessMm: 8,
};

export async function loadSamplePlates({ store, projects }: SampleContext): Promise<void> {
  await savePlate(store, {
    name: 'Pipe flange',
    gradeCode: '1.4301',
    quantity: 2,
    geometry: createTemplate('flange', 'metric'),
  });
  await savePlate(store, { name: 'Brace gusset', gradeCode: 'S235JR', quantity: 8, geometry: GUSSET });
  await savePlate(
    store,
    { name: 'Column base plate', gradeCode: 'S355J2', quantity: 6, geometry: createTemplate('basePlate', 'metric') },
    { target: { projectId: projects.mezzanine.id, newName: '' } },
  );
}
