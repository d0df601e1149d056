import {
  type Contour,
  type Corner,
  createCircle,
  createRectangle,
  getPolarPoint,
  ORIGIN,
  type Region,
  roundCorners,
} from '../geometry';
import type { AngleSection, FlangedSection, LippedTubeSection, Section } from './profile';

function createCorner(xMm: number, yMm: number, radiusMm = 0): Corner {
  return { xMm, yMm, radiusMm };
}

function appendMirrorInX(corners: Corner[]): Corner[] {
  return [...corners, ...corners.map((corner) => ({ ...corner, xMm: -corner.xMm })).reverse()];
}

function appendMirrorInY(corners: Corner[]): Corner[] {
  return [...corners, ...corners.map((corner) => ({ ...corner, yMm: -corner.yMm })).reverse()];
}

/** The top flange on the right of the web, from its root to its outer corner. */
function listFlangeCorners(section: FlangedSection, rootXMm: number, toeXMm: number): [Corner, Corner, Corner] {
  const { heightMm, flangeMm, rootRadiusMm, toeRadiusMm = 0, flangeSlopePct = 0, flangeGaugeMm = 0 } = section;
  const slope = flangeSlopePct / 100;
  const topMm = heightMm / 2;
  const toeThicknessMm = flangeMm - slope * flangeGaugeMm;
  // A larger arc would end beyond the outer face.
  const maxToeRadiusMm = toeThicknessMm / Math.tan((Math.PI / 2 - Math.atan(slope)) / 2);
  return [
    createCorner(rootXMm, topMm - toeThicknessMm - slope * (toeXMm - rootXMm), rootRadiusMm),
    createCorner(toeXMm, topMm - toeThicknessMm, Math.min(toeRadiusMm, maxToeRadiusMm)),
    createCorner(toeXMm, topMm),
  ];
}

function createIBeam(section: FlangedSection): Contour {
  const flange = listFlangeCorners(section, section.webMm / 2, section.widthMm / 2);
  return roundCorners(appendMirrorInY(appendMirrorInX(flange)));
}

function createChannel(section: FlangedSection): Contour {
  const backXMm = -section.widthMm / 2;
  const flange = listFlangeCorners(section, backXMm + section.webMm, section.widthMm / 2);
  return roundCorners(appendMirrorInY([...flange, createCorner(backXMm, section.heightMm / 2)]));
}

function createTee(section: FlangedSection): Contour {
  const { heightMm, widthMm, webMm, webSlopePct = 0, webTipRadiusMm = 0 } = section;
  // A tapered web is `webMm` thick at half height.
  const tipXMm = webMm / 2 - (webSlopePct / 100) * (heightMm / 2);
  const [untaperedRoot] = listFlangeCorners(section, webMm / 2, widthMm / 2);
  const rootXMm = webMm / 2 + (webSlopePct / 100) * untaperedRoot.yMm;
  const tip = createCorner(tipXMm, -heightMm / 2, webTipRadiusMm);
  return roundCorners(appendMirrorInX([tip, ...listFlangeCorners(section, rootXMm, widthMm / 2)]));
}

function createAngle({ heightMm, widthMm, thicknessMm, rootRadiusMm, toeRadiusMm }: AngleSection): Contour {
  const [leftMm, bottomMm] = [-widthMm / 2, -heightMm / 2];
  const tipRadiusMm = Math.min(toeRadiusMm, thicknessMm);
  return roundCorners([
    createCorner(leftMm, bottomMm),
    createCorner(widthMm / 2, bottomMm),
    createCorner(widthMm / 2, bottomMm + thicknessMm, tipRadiusMm),
    createCorner(leftMm + thicknessMm, bottomMm + thicknessMm, rootRadiusMm),
    createCorner(leftMm + thicknessMm, heightMm / 2, tipRadiusMm),
    createCorner(leftMm, heightMm / 2),
  ]);
}

function createHexagon(acrossFlatsMm: number): Contour {
  return Array.from({ length: 6 }, (_, index) => ({
    ...getPolarPoint(ORIGIN, acrossFlatsMm / Math.sqrt(3), (index * Math.PI) / 3),
    bulge: 0,
  }));
}

/** A tube with lips of doubled sheet: one (L), two on the same face (T) or two diagonally opposite (Z). */
function createLippedTube(section: LippedTubeSection): Region {
  const { shape, heightMm, tubeWidthMm, lipMm, thicknessMm, outerRadiusMm, innerRadiusMm } = section;
  const [sideMm, topMm] = [tubeWidthMm / 2, heightMm / 2];
  const rightSide = [
    createCorner(sideMm + lipMm, -topMm, thicknessMm),
    createCorner(sideMm + lipMm, -topMm + 2 * thicknessMm, thicknessMm),
    createCorner(sideMm, -topMm + 2 * thicknessMm),
    createCorner(sideMm, topMm, outerRadiusMm),
  ];
  const cornersByShape = {
    lTube: [...rightSide, createCorner(-sideMm, topMm, outerRadiusMm), createCorner(-sideMm, -topMm, outerRadiusMm)],
    tTube: appendMirrorInX(rightSide),
    zTube: [...rightSide, ...rightSide.map(({ xMm, yMm, radiusMm }) => createCorner(-xMm, -yMm, radiusMm))],
  };
  // The bore has a sharp corner wherever the sheet folds out into a lip.
  const [boreSideMm, boreTopMm] = [sideMm - thicknessMm, topMm - thicknessMm];
  const bore = [
    createCorner(boreSideMm, -boreTopMm),
    createCorner(boreSideMm, boreTopMm, innerRadiusMm),
    createCorner(-boreSideMm, boreTopMm, shape === 'zTube' ? 0 : innerRadiusMm),
    createCorner(-boreSideMm, -boreTopMm, shape === 'tTube' ? 0 : innerRadiusMm),
  ];
  return { outline: roundCorners(cornersByShape[shape]), holes: [roundCorners(bore)] };
}

/** The true cross-section, with its radii and tapers, around the origin. */
export function createSectionRegion(section: Section): Region {
  const { widthMm, heightMm } = section;
  switch (section.shape) {
    case 'iBeam':
      return { outline: createIBeam(section), holes: [] };
    case 'channel':
      return { outline: createChannel(section), holes: [] };
    case 'tee':
      return { outline: createTee(section), holes: [] };
    case 'angle':
      return { outline: createAngle(section), holes: [] };
    case 'flatBar':
    case 'squareBar':
      return { outline: createRectangle(widthMm, heightMm), holes: [] };
    case 'roundBar':
      return { outline: createCircle(heightMm), holes: [] };
    case 'hexBar':
      return { outline: createHexagon(heightMm), holes: [] };
    case 'roundTube':
      return { outline: createCircle(heightMm), holes: [createCircle(heightMm - 2 * section.thicknessMm)] };
    case 'boxTube': {
      const wallsMm = 2 * section.thicknessMm;
      return {
        outline: createRectangle(widthMm, heightMm, section.outerRadiusMm),
        holes: [createRectangle(widthMm - wallsMm, heightMm - wallsMm, section.innerRadiusMm)],
      };
    }
    case 'lTube':
    case 'tTube':
    case 'zTube':
      return createLippedTube(section);
  }
}
