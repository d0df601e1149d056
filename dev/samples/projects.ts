import type { Store } from '@/lib/db';
import {
  addLines,
  createProject,
  type EndCuts,
  type LineInput,
  type Project,
  type ProjectDetails,
  SQUARE_END_CUTS,
} from '@/lib/projects';

export type SampleProjects = Record<'mezzanine' | 'railing' | 'gate', Project>;

type SampleLine = [
  mark: string,
  profileId: string,
  gradeCode: string,
  lengthMm: number,
  quantity: number,
  endCuts?: EndCuts,
];

const FRAME_CUTS: EndCuts = [
  { angleDeg: 45, side: 'h' },
  { angleDeg: 45, side: 'h' },
];
const SLOPE_CUTS: EndCuts = [
  { angleDeg: 35, side: 'h' },
  { angleDeg: -35, side: 'h' },
];

async function createSampleProject(store: Store, details: ProjectDetails, sampleLines: SampleLine[]): Promise<Project> {
  const { id } = await createProject(store, details);
  const lines = sampleLines.map(
    ([mark, profileId, gradeCode, lengthMm, quantity, endCuts = SQUARE_END_CUTS]): LineInput => ({
      mark,
      profileId,
      gradeCode,
      lengthMm,
      quantity,
      endCuts,
    }),
  );
  return addLines(store, { projectId: id, newName: '' }, lines);
}

export async function loadSampleProjects(store: Store): Promise<SampleProjects> {
  return {
    mezzanine: await createSampleProject(store, { name: 'Warehouse mezzanine', notes: '', pricePerKg: 1.15 }, [
      ['C1', 'en-hea-160', 'S355J2', 2850, 6],
      ['B1', 'en-ipe-240', 'S355J2', 5400, 4],
      ['B2', 'en-ipe-160', 'S235JR', 3780, 14],
      ['B3', 'en-ipe-160', 'S235JR', 1890, 6],
      ['S1', 'en-unp-200', 'S235JR', 4650, 2, SLOPE_CUTS],
      ['W1', 'en-l-60x60x6', 'S235JR', 3420, 4],
    ]),
    railing: await createSampleProject(store, { name: 'Stair railing', notes: '', pricePerKg: null }, [
      ['H1', 'en-chs-42.4x2-cf', '1.4301', 3150, 2],
      ['P1', 'en-chs-42.4x2-cf', '1.4301', 940, 6],
      ['R1', 'en-round-12', '1.4301', 810, 42, SLOPE_CUTS],
    ]),
    gate: await createSampleProject(
      store,
      { name: 'Driveway gate', notes: 'Two leaves, galvanised after welding.', pricePerKg: 1.45 },
      [
        ['F1', 'en-rhs-60x40x3-cf', 'S235JRH', 1750, 4, FRAME_CUTS],
        ['F2', 'en-rhs-60x40x3-cf', 'S235JRH', 1500, 4, FRAME_CUTS],
        ['B1', 'en-shs-20x20x2-cf', 'S235JRH', 1380, 26],
        ['P1', 'en-shs-100x100x4-cf', 'S235JRH', 2400, 2],
        ['S1', 'en-flat-40x8', 'S235JR', 1500, 1],
      ],
    ),
  };
}
