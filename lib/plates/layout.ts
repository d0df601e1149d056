import type { Issue } from '../calc/calculation';
import { type Bounds, type Contour, measureBounds } from '../geometry';
import { isSimpleContour } from '../geometry/boundary';
import { createContourCut, type Cut, listFeatureCuts } from './cuts';
import { createFeatureIssue } from './issues';
import type { PlateGeometry } from './model';
import { createNotchContour, cutNotch } from './notches';
import { createOutlineContour } from './outline';

/** A plate as contours: what the check, the drawing and the DXF all read. */
export type PlateLayout = {
  geometry: PlateGeometry;
  /** Includes the notches. */
  outline: Contour;
  /** Of the outline before any notch. */
  bounds: Bounds;
  /** The inner contours. */
  cuts: Cut[];
  notches: Cut[];
};

/** `geometry` must satisfy its schema. The issues are the contours that cannot be formed. */
export function layOutPlate(geometry: PlateGeometry): { layout: PlateLayout; issues: Issue[] } {
  const outline = createOutlineContour(geometry.outline);
  const bounds = measureBounds(outline);
  const layout: PlateLayout = { geometry, outline, bounds, cuts: [], notches: [] };
  const isOutlineSimple = geometry.outline.shape !== 'polygon' || isSimpleContour(outline);
  const issues: Issue[] = isOutlineSimple ? [] : [{ field: 'outline', code: 'plateIssue.crossesItself' }];

  geometry.features.forEach((feature, index) => {
    if (feature.type === 'notch') {
      layout.notches.push(createContourCut(createNotchContour(feature, bounds), index));
      if (!isOutlineSimple) return;
      const { contour, issue } = cutNotch(layout.outline, feature, index, bounds);
      layout.outline = contour;
      if (issue) issues.push(issue);
      return;
    }
    const cuts = listFeatureCuts(feature, index, bounds);
    layout.cuts.push(...cuts);
    if (feature.type === 'polygonCutout' && !cuts.every((cut) => isSimpleContour(cut.contour))) {
      issues.push(createFeatureIssue(index, 'plateIssue.crossesItself'));
    }
  });
  return { layout, issues };
}
