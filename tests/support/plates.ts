import type { Feature, Outline, Plate, PlateInput } from '@/lib/plates';

export function createHole(xMm: number, yMm: number, diameterMm = 20): Feature {
  return { type: 'hole', xMm, yMm, diameterMm };
}

export function createSlot(xMm: number, yMm: number, overrides = {}): Feature {
  return { type: 'slot', xMm, yMm, overallLengthMm: 60, widthMm: 20, angleDeg: 0, ...overrides };
}

export function createCutout(xMm: number, yMm: number, widthMm: number, heightMm: number, cornerRadiusMm = 0): Feature {
  return { type: 'cutout', xMm, yMm, widthMm, heightMm, cornerRadiusMm };
}

export function createNotch(overrides = {}): Feature {
  return { type: 'notch', side: 'bottom', offsetMm: 100, widthMm: 40, depthMm: 30, insideRadiusMm: 0, ...overrides };
}

export function createHoleGrid(overrides = {}): Feature {
  return {
    type: 'holeGrid',
    xMm: 50,
    yMm: 50,
    diameterMm: 20,
    columnCount: 3,
    rowCount: 2,
    pitchXMm: 100,
    pitchYMm: 80,
    ...overrides,
  };
}

export function createRectangleOutline(widthMm: number, heightMm: number, cornerRadiusMm = 0): Outline {
  return { shape: 'rectangle', widthMm, heightMm, cornerRadiusMm };
}

/** `points` is written as in SVG: "0,0 100,0 0,50". */
export function createPolygonOutline(points: string) {
  const pointsMm = points.split(' ').map((point) => point.split(',').map(Number) as [number, number]);
  return { shape: 'polygon' as const, pointsMm };
}

/** 300 × 200 × 10 in carbon steel, unless overridden. */
export function createPlate(features: Feature[] = [], overrides: Partial<Plate> = {}): Plate {
  return { outline: createRectangleOutline(300, 200), features, thicknessMm: 10, densityKgM3: 7850, ...overrides };
}

/** Four plain plates of 4.71 kg each. */
export function createPlateInput(overrides: Partial<PlateInput> = {}): PlateInput {
  return { name: 'Base plate', gradeCode: 'S235JR', quantity: 4, geometry: createPlate(), ...overrides };
}
