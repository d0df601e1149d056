import { checkClearances, type Clearances } from './clearances';
import { convertSchemaIssue, findFeatureLimitIssue } from './issues';
import { layOutPlate, type PlateLayout } from './layout';
import { type PlateGeometry, plateGeometrySchema } from './model';

/** A plate with issues still has a layout to draw, unless a value is out of range or a limit is exceeded. */
export type PlateInspection = Clearances & { layout: PlateLayout | null };

export function inspectPlate(geometry: PlateGeometry): PlateInspection {
  const unmeasured = { layout: null, warnings: [], minEdgeWebMm: null };
  const limitIssue = findFeatureLimitIssue(geometry.features);
  if (limitIssue) return { ...unmeasured, issues: [limitIssue] };
  const parsed = plateGeometrySchema.safeParse(geometry);
  if (!parsed.success) return { ...unmeasured, issues: parsed.error.issues.map(convertSchemaIssue) };
  const { layout, issues } = layOutPlate(parsed.data);
  return issues.length > 0 ? { ...unmeasured, layout, issues } : { ...checkClearances(layout), layout };
}
