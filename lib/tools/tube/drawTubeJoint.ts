import { cosDeg, type Fishmouth, getAcuteAngleDeg, sinDeg } from '../../calc';
import type { Drawing } from '../../drawing';
import { createCircle, ORIGIN, type Point } from '../../geometry';
import { formatFineDimension } from '../formatFigures';
import { createCaptionedView, createPoint, movePoint, type Sketch } from '../sketch';
import type { DrawingContext } from '../tool';
import type { TubeValues } from './tubeValues';

const VIEW_SPLIT = 0.64;
const STATION_STEP_DEG = 5;

/** The half of the cut that starts at `firstStationDeg`, as distances from the work point. */
function listHalfCut(
  { curveMm, longPointMm }: Fishmouth,
  firstStationDeg: number,
): { stationDeg: number; distanceMm: number }[] {
  return Array.from({ length: 180 / STATION_STEP_DEG + 1 }, (_, step) => {
    const stationDeg = (firstStationDeg + step * STATION_STEP_DEG) % 360;
    const cutbackMm = curveMm[Math.round((stationDeg / 360) * (curveMm.length - 1))] ?? 0;
    return { stationDeg, distanceMm: longPointMm + cutbackMm };
  });
}

/** The branch leans to the right, so the crotch is on the right and the 90° station at the back. */
function sketchSideView(values: TubeValues, cut: Fishmouth, context: DrawingContext): Sketch {
  const { mainOdMm, branchOdMm } = values;
  const axisDeg = getAcuteAngleDeg(values.angleDeg);
  const locateOnBranch = (distanceMm: number, stationDeg: number): Point =>
    movePoint(movePoint(ORIGIN, distanceMm, axisDeg), (branchOdMm / 2) * cosDeg(stationDeg), axisDeg - 90);
  const freeEndMm = cut.longPointMm + cut.depthMm + Math.max(branchOdMm, 0.5 * mainOdMm);
  const [freeHeel, freeCrotch] = [locateOnBranch(freeEndMm, 180), locateOnBranch(freeEndMm, 0)];
  const cutLine = listHalfCut(cut, 180).map(({ distanceMm, stationDeg }) => locateOnBranch(distanceMm, stationDeg));
  const [heel = ORIGIN, crotch = ORIGIN] = [cutLine[0], cutLine.at(-1)];
  const stubMm = 0.45 * Math.max(mainOdMm, branchOdMm);
  const [leftMm, rightMm] = [heel.xMm - stubMm, crotch.xMm + 2 * stubMm];
  const [mainBottomLeft, mainTopLeft] = [createPoint(leftMm, -mainOdMm / 2), createPoint(leftMm, mainOdMm / 2)];
  const main = [mainBottomLeft, createPoint(rightMm, -mainOdMm / 2), createPoint(rightMm, mainOdMm / 2), mainTopLeft];
  const branch = [freeHeel, ...cutLine, freeCrotch];

  const sketch = createCaptionedView(context, {
    caption: context.translate('tools.sideView'),
    span: [0, VIEW_SPLIT],
    extentPoints: [...main, ...branch],
    marginsPx: { left: 32, right: 14, top: 36, bottom: 20 },
  });
  sketch.addPolygon(main);
  sketch.addPolygon(branch);
  sketch.addLine(cutLine, 'outline');
  sketch.addLine([createPoint(leftMm, 0), createPoint(rightMm, 0)], 'centerLine');
  sketch.addLine([ORIGIN, movePoint(ORIGIN, freeEndMm, axisDeg)], 'centerLine');
  const formatDiameter = (diameterMm: number): string => `Ø${formatFineDimension(diameterMm, context.formatter)}`;
  sketch.addDimension(mainBottomLeft, mainTopLeft, 11, { field: 'mainOdMm', text: formatDiameter(mainOdMm) });
  sketch.addDimension(freeHeel, freeCrotch, 11, { field: 'branchOdMm', text: formatDiameter(branchOdMm) });
  const isObtuse = values.angleDeg > 90;
  sketch.addAngle(isObtuse ? heel : crotch, {
    fromDeg: isObtuse ? 180 : 0,
    toDeg: axisDeg,
    radiusPx: 24,
    field: 'angleDeg',
  });
  return sketch;
}

/** Along the main tube from the crotch side, so a positive offset is to the right. */
function sketchEndView(values: TubeValues, cut: Fishmouth, context: DrawingContext): Sketch {
  const { mainOdMm, branchOdMm, wallMm, offsetMm } = values;
  const [mainRadiusMm, branchRadiusMm] = [mainOdMm / 2, branchOdMm / 2];
  const axisDeg = getAcuteAngleDeg(values.angleDeg);
  const cutLine = listHalfCut(cut, 270).map(({ distanceMm, stationDeg }) =>
    createPoint(
      offsetMm + branchRadiusMm * sinDeg(stationDeg),
      distanceMm * sinDeg(axisDeg) - branchRadiusMm * cosDeg(stationDeg) * cosDeg(axisDeg),
    ),
  );
  const topMm = mainRadiusMm + Math.max(branchOdMm, mainRadiusMm);
  const branch = [
    createPoint(offsetMm - branchRadiusMm, topMm),
    ...cutLine,
    createPoint(offsetMm + branchRadiusMm, topMm),
  ];
  const [mainBottom, branchAxisBottom] = [createPoint(0, -mainRadiusMm), createPoint(offsetMm, -mainRadiusMm)];

  const sketch = createCaptionedView(context, {
    caption: context.translate('tools.endView'),
    span: [VIEW_SPLIT, 1],
    extentPoints: [createPoint(-mainRadiusMm, -mainRadiusMm), createPoint(mainRadiusMm, mainRadiusMm), ...branch],
    marginsPx: { left: 26, right: 26, top: 36, bottom: 34 },
  });
  sketch.addPolygon(branch);
  sketch.addContour(createCircle(mainOdMm), 'outline');
  sketch.addLine([mainBottom, createPoint(0, mainRadiusMm)], 'centerLine');
  sketch.addLine([createPoint(-mainRadiusMm, 0), createPoint(mainRadiusMm, 0)], 'centerLine');
  sketch.addLine([branchAxisBottom, createPoint(offsetMm, topMm)], 'centerLine');
  for (const boreXMm of [offsetMm - branchRadiusMm + wallMm, offsetMm + branchRadiusMm - wallMm]) {
    const seatYMm = Math.sqrt(Math.max(0, mainRadiusMm ** 2 - boreXMm ** 2));
    sketch.addLine([createPoint(boreXMm, topMm), createPoint(boreXMm, seatYMm)], 'dashedLine', 'wallMm');
  }
  const wallText = `t ${formatFineDimension(wallMm, context.formatter)}`;
  sketch.addLeader(createPoint(offsetMm + branchRadiusMm - wallMm / 2, topMm), 110, 16, {
    field: 'wallMm',
    text: wallText,
  });
  sketch.addDimension(mainBottom, branchAxisBottom, offsetMm < 0 ? 11 : -11, { field: 'offsetMm', isFine: true });
  return sketch;
}

export function drawTubeJoint(values: TubeValues, cut: Fishmouth, context: DrawingContext): Drawing {
  return sketchSideView(values, cut, context).toDrawing(sketchEndView(values, cut, context));
}
