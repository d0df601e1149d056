import { BENDING_TOOL, createMember, MITRE_TOOL, saveCalculation, SPACING_TOOL, type Tool } from '@/lib/tools';
import type { SampleContext } from './context';

export async function loadSampleCalculations({ store }: SampleContext): Promise<void> {
  const saveSample = <Values>(tool: Tool<Values>, name: string, changes: Partial<Values>): Promise<unknown> => {
    const defaults = tool.createDefaults({ units: 'metric', sizing: 'EN', defaultKerfMm: 3 });
    return saveCalculation(store, tool, { name, values: { ...defaults, ...changes } });
  };
  await saveSample(MITRE_TOOL, 'Gate leaf', {
    widthMm: 1750,
    heightMm: 1400,
    member: createMember('en-rhs-60x40x3-cf'),
  });
  await saveSample(SPACING_TOOL, 'Stair balusters', {
    kind: 'sloped',
    openingMm: 2400,
    slope: { entry: 'riseAndRun', angleDeg: 35, riseMm: 185, runMm: 250 },
  });
  await saveSample(BENDING_TOOL, 'Stair tread', { legsMm: [20, 40, 250, 50], bendAnglesDeg: [-90, -90, 90] });
}
