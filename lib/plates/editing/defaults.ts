import { type Bounds, getBoundsCenter, getBoundsSize, getVector, removeRepeatedPoints } from '../../geometry';
import { findGrade, type Sizing } from '../../profiles';
import { MM_PER_INCH, type UnitSystem } from '../../units';
import { inspectPlate } from '../inspectPlate';
import type { PlateLayout } from '../layout';
import { type Feature, type Outline, type PlateGeometry, SIDES } from '../model';
import { listOutlineCorners, toCoordinates } from '../outline';
import type { SavedPlate } from '../savedPlate';
import { appendFeature, createDraft, type PlateDraft } from './draft';
import { GRID_SETTINGS, snapSize } from './grid';
import { getIssuePart } from './selection';
import { getFeaturePosition, translateFeature } from './transforms';

export const TEMPLATE_IDS = ['basePlate', 'endPlate', 'flange'] as const;
export type TemplateId = (typeof TEMPLATE_IDS)[number];
/** A polygon cut-out is only drawn. */
export type AddableFeatureType = Exclude<Feature['type'], 'polygonCutout'>;

/** A metric size, or the round inch size that corresponds to it: 25 mm becomes 1 in, to the nearest 1/8 in. */
function toNominalSize(metricMm: number, units: UnitSystem): number {
  return units === 'metric' ? metricMm : (Math.round((metricMm / 25) * 8) / 8) * MM_PER_INCH;
}

function createPlainRectangle(widthMm: number, heightMm: number): Outline {
  return { shape: 'rectangle', widthMm, heightMm, cornerRadiusMm: 0 };
}

/** The parameters of a link to the editor, such as the flat blank of a bent plate. */
export type PlateLinkParameters = Partial<Record<'widthMm' | 'heightMm' | 'thicknessMm' | 'gradeCode', string>>;

/** A plain rectangle. Where `parameters` are silent, it has the material of `lastPlate`. */
export function createInitialDraft(
  parameters: PlateLinkParameters,
  lastPlate: SavedPlate | null,
  { units, sizing }: { units: UnitSystem; sizing: Sizing },
): PlateDraft {
  const outline = createPlainRectangle(
    Number(parameters.widthMm ?? toNominalSize(300, units)),
    Number(parameters.heightMm ?? toNominalSize(200, units)),
  );
  const thicknessMm = Number(parameters.thicknessMm ?? lastPlate?.geometry.thicknessMm ?? toNominalSize(10, units));
  const gradeCode =
    findGrade(parameters.gradeCode ?? '')?.code ?? lastPlate?.gradeCode ?? (sizing === 'US' ? 'A36' : 'S235JR');
  return createDraft({ outline, features: [], thicknessMm }, gradeCode);
}

/** Starting points with plausible proportions. They follow no standard and are not designed for any load. */
export function createTemplate(templateId: TemplateId, units: UnitSystem): PlateGeometry {
  const toSize = (metricMm: number): number => toNominalSize(metricMm, units);
  switch (templateId) {
    case 'basePlate':
      return {
        outline: createPlainRectangle(toSize(300), toSize(300)),
        features: [{ type: 'cornerHoles', diameterMm: toSize(22), insetXMm: toSize(50), insetYMm: toSize(50) }],
        thicknessMm: toSize(20),
      };
    case 'endPlate': {
      const grid = { columnCount: 2, rowCount: 3, pitchXMm: toSize(100), pitchYMm: toSize(100) };
      return {
        outline: createPlainRectangle(toSize(200), toSize(300)),
        features: [{ type: 'holeGrid', xMm: toSize(50), yMm: toSize(50), diameterMm: toSize(18), ...grid }],
        thicknessMm: toSize(15),
      };
    }
    case 'flange': {
      const center = { xMm: toSize(125), yMm: toSize(125) };
      const bolts = { diameterMm: toSize(18), circleDiameterMm: toSize(200), holeCount: 8, startAngleDeg: 22.5 };
      return {
        outline: { shape: 'disc', diameterMm: toSize(250) },
        features: [
          { type: 'hole', ...center, diameterMm: toSize(115) },
          { type: 'boltCircle', ...center, ...bolts },
        ],
        thicknessMm: toSize(12),
      };
    }
  }
}

/** An outline of another shape with the same overall size. */
export function convertOutline({ geometry, bounds }: PlateLayout, shape: Outline['shape'], units: UnitSystem): Outline {
  const box = getBoundsSize(bounds);
  const shortSideMm = Math.min(box.widthMm, box.heightMm);
  const getFractionMm = (fraction: number): number => snapSize(shortSideMm * fraction, GRID_SETTINGS[units].sizeStepMm);
  switch (shape) {
    case 'rectangle':
      return createPlainRectangle(box.widthMm, box.heightMm);
    case 'chamferedRectangle':
      return { shape, ...box, chamferMm: getFractionMm(0.1) };
    case 'disc':
      return { shape, diameterMm: Math.max(box.widthMm, box.heightMm) };
    case 'gusset':
      return { shape, ...box, toeMm: getFractionMm(0.2), chamferMm: getFractionMm(0.1) };
    case 'lShape':
      return { shape, ...box, legWidthMm: getFractionMm(0.4), footHeightMm: getFractionMm(0.4), insideRadiusMm: 0 };
    case 'polygon':
      return { shape, pointsMm: removeRepeatedPoints(listOutlineCorners(geometry.outline)).map(toCoordinates) };
  }
}

export function createFeature(type: AddableFeatureType, bounds: Bounds, units: UnitSystem): Feature {
  const toSize = (metricMm: number): number => toNominalSize(metricMm, units);
  const { widthMm, heightMm } = getBoundsSize(bounds);
  const roundSize = (sizeMm: number): number => snapSize(sizeMm, toSize(5));
  const shortSideMm = Math.min(widthMm, heightMm);
  const center = getBoundsCenter(bounds);
  const diameterMm = toSize(shortSideMm < 150 ? 10 : 18);
  const quarter = { widthMm: roundSize(widthMm / 4), heightMm: roundSize(heightMm / 4) };
  const insetMm = Math.min(toSize(50), roundSize(shortSideMm / 5));
  switch (type) {
    case 'hole':
      return { type, ...center, diameterMm };
    case 'slot':
      return { type, ...center, overallLengthMm: roundSize(2.5 * diameterMm), widthMm: diameterMm, angleDeg: 0 };
    case 'cutout':
      return { type, ...center, ...quarter, cornerRadiusMm: 0 };
    case 'notch':
      return {
        type,
        side: 'bottom',
        offsetMm: (widthMm - insetMm) / 2,
        widthMm: insetMm,
        depthMm: insetMm / 2,
        insideRadiusMm: 0,
      };
    case 'cornerHoles':
      return { type, diameterMm, insetXMm: insetMm, insetYMm: insetMm };
    case 'holeGrid': {
      const grid = { columnCount: 3, rowCount: 1, pitchXMm: quarter.widthMm, pitchYMm: quarter.heightMm };
      return { type, xMm: center.xMm - grid.pitchXMm, yMm: center.yMm, diameterMm, ...grid };
    }
    case 'boltCircle':
      return {
        type,
        ...center,
        diameterMm,
        circleDiameterMm: roundSize(0.6 * shortSideMm),
        holeCount: 6,
        startAngleDeg: 0,
      };
  }
}

const PLACEMENT_FRACTIONS = [0.5, 0.25, 0.75];

function listAlternativePlacements(feature: Feature, bounds: Bounds, units: UnitSystem): Feature[] {
  if (feature.type === 'notch') return SIDES.map((side) => ({ ...feature, side }));
  const position = getFeaturePosition(feature);
  if (!position) return [];
  const { widthMm, heightMm } = getBoundsSize(bounds);
  return PLACEMENT_FRACTIONS.flatMap((yFraction) =>
    PLACEMENT_FRACTIONS.map((xFraction) => {
      const target = { xMm: bounds.minXMm + xFraction * widthMm, yMm: bounds.minYMm + yFraction * heightMm };
      return translateFeature(feature, getVector(position, target), toNominalSize(5, units));
    }),
  );
}

/** Moves a new feature to the first of a few positions where it passes the check, if there is one. */
export function moveToFreePosition(feature: Feature, { geometry, bounds }: PlateLayout, units: UnitSystem): Feature {
  const passesCheck = (candidate: Feature): boolean =>
    inspectPlate(appendFeature(geometry, candidate)).issues.every(
      (issue) => getIssuePart(issue) !== geometry.features.length,
    );
  return [feature, ...listAlternativePlacements(feature, bounds, units)].find(passesCheck) ?? feature;
}
