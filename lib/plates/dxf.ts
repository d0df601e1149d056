import { createFileName } from '../documents/fileName';
import { type Contour, getBoundsCenter, measureBounds, ORIGIN, type Point } from '../geometry';
import { UserError } from '../i18n/userError';
import type { OutgoingFile } from '../services';
import { inspectPlate } from './inspectPlate';
import type { PlateLayout } from './layout';
import type { PlateGeometry } from './model';
import type { PlateInput } from './savedPlate';

type Group = [code: number, value: string | number];

const DXF_MIME_TYPE = 'application/dxf';
const R12_VERSION = 'AC1009';
const MILLIMETRE_UNITS = 4;
const LAYER: Group = [8, '0'];
const VERTICES_FOLLOW: Group = [66, 1];
const IS_CLOSED: Group = [70, 1];

/** Fixed notation without trailing zeros: some readers reject an exponent. */
function formatReal(value: number): string {
  const text = value.toFixed(9).replace(/\.?0+$/, '');
  return text === '-0' ? '0' : text;
}

function writePoint({ xMm, yMm }: Point): Group[] {
  return [
    [10, xMm],
    [20, yMm],
    [30, 0],
  ];
}

function writeCircle(center: Point, diameterMm: number): Group[] {
  return [[0, 'CIRCLE'], LAYER, ...writePoint(center), [40, diameterMm / 2]];
}

function writePolyline(contour: Contour): Group[] {
  const vertices = contour.flatMap((vertex): Group[] => {
    const bulge: Group[] = vertex.bulge === 0 ? [] : [[42, vertex.bulge]];
    return [[0, 'VERTEX'], LAYER, ...writePoint(vertex), ...bulge];
  });
  return [[0, 'POLYLINE'], LAYER, VERTICES_FOLLOW, ...writePoint(ORIGIN), IS_CLOSED, ...vertices, [0, 'SEQEND'], LAYER];
}

function writeSection(name: string, groups: Group[]): Group[] {
  return [[0, 'SECTION'], [2, name], ...groups, [0, 'ENDSEC']];
}

function writeHeader({ outline }: PlateLayout): Group[] {
  const { minXMm, minYMm, maxXMm, maxYMm } = measureBounds(outline);
  return [
    [9, '$ACADVER'],
    [1, R12_VERSION],
    [9, '$INSUNITS'],
    [70, MILLIMETRE_UNITS],
    [9, '$EXTMIN'],
    ...writePoint({ xMm: minXMm, yMm: minYMm }),
    [9, '$EXTMAX'],
    ...writePoint({ xMm: maxXMm, yMm: maxYMm }),
  ];
}

function writeEntities({ geometry, outline, bounds, cuts, notches }: PlateLayout): Group[] {
  const outlineGroups =
    geometry.outline.shape === 'disc' && notches.length === 0
      ? writeCircle(getBoundsCenter(bounds), geometry.outline.diameterMm)
      : writePolyline(outline);
  const cutGroups = cuts.flatMap(({ center, diameterMm, contour }) =>
    diameterMm === undefined ? writePolyline(contour) : writeCircle(center, diameterMm),
  );
  return [...outlineGroups, ...cutGroups];
}

/** ASCII DXF R12, in mm at 1:1. Throws a UserError if the plate is blocked. */
export function plateToDxf(plate: PlateGeometry): string {
  const { layout, issues } = inspectPlate(plate);
  if (!layout || issues.length > 0) throw new UserError('plates.blocked');
  const groups: Group[] = [
    ...writeSection('HEADER', writeHeader(layout)),
    ...writeSection('ENTITIES', writeEntities(layout)),
    // Some readers fail on a comment in any other position.
    [999, 'Made with Stalo'],
    [0, 'EOF'],
  ];
  return groups.map(([code, value]) => `${code}\n${typeof value === 'number' ? formatReal(value) : value}\n`).join('');
}

/** Named like "Base-plate_t20_S235JR_4x_mm.dxf", since a reader of R12 may ignore $INSUNITS. */
export function createDxfFileName({ name, gradeCode, quantity, geometry }: PlateInput, namePrefix = ''): string {
  return createFileName(
    [namePrefix, name, `t${formatReal(geometry.thicknessMm)}`, gradeCode, `${quantity}x`, 'mm'],
    'dxf',
  );
}

export function createPlateDxfFile(plate: PlateInput, namePrefix?: string): OutgoingFile {
  const bytes = new TextEncoder().encode(plateToDxf(plate.geometry));
  return { name: createDxfFileName(plate, namePrefix), mimeType: DXF_MIME_TYPE, bytes };
}
