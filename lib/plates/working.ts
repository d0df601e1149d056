import type { Step } from '../calc/calculation';
import { type Contour, measureAreaMm2, measurePerimeterMm } from '../geometry';
import type { MessageKey } from '../i18n';
import type { PlateLayout } from './layout';
import type { Feature, NumericField } from './model';

/** A closed form for a contour's area and perimeter, in the symbols of `sizes`. */
type Formulas = { sizes: [symbol: string, field: NumericField, valueMm: number][]; area: string; perimeter: string };
/** Congruent contours. Those without `formulas` are integrated along their edges. */
type ContourGroup = { label: MessageKey; contour: Contour; count: number; formulas?: Formulas };

function getCircleFormulas(diameterMm: number): Formulas {
  return { sizes: [['d', 'diameterMm', diameterMm]], area: 'π × {d} × {d} ÷ 4', perimeter: 'π × {d}' };
}

function getRectangleFormulas(box: { widthMm: number; heightMm: number; cornerRadiusMm: number }): Formulas {
  const sizes: Formulas['sizes'] = [
    ['b', 'widthMm', box.widthMm],
    ['h', 'heightMm', box.heightMm],
  ];
  if (box.cornerRadiusMm === 0) return { sizes, area: '{b} × {h}', perimeter: '2 × ({b} + {h})' };
  return {
    sizes: [...sizes, ['r', 'cornerRadiusMm', box.cornerRadiusMm]],
    area: '{b} × {h} − (4 − π) × {r} × {r}',
    perimeter: '2 × ({b} + {h}) − (8 − 2 × π) × {r}',
  };
}

function getFeatureFormulas(feature: Feature): Formulas | undefined {
  if ('diameterMm' in feature) return getCircleFormulas(feature.diameterMm);
  if (feature.type === 'cutout') return getRectangleFormulas(feature);
  if (feature.type !== 'slot') return undefined;
  return {
    sizes: [
      ['l', 'overallLengthMm', feature.overallLengthMm],
      ['w', 'widthMm', feature.widthMm],
    ],
    area: '({l} − {w}) × {w} + π × {w} × {w} ÷ 4',
    perimeter: '2 × ({l} − {w}) + π × {w}',
  };
}

function getOutlineFormulas({ geometry: { outline }, notches }: PlateLayout): Formulas | undefined {
  if (notches.length > 0) return undefined;
  if (outline.shape === 'disc') return getCircleFormulas(outline.diameterMm);
  return outline.shape === 'rectangle' ? getRectangleFormulas(outline) : undefined;
}

function groupCuts({ geometry, cuts }: PlateLayout): ContourGroup[] {
  const groups = new Map<string | number, ContourGroup>();
  for (const { featureIndex, contour, diameterMm } of cuts) {
    const feature = geometry.features[featureIndex] as Feature;
    const formulas = getFeatureFormulas(feature);
    const key = formulas?.sizes.join() ?? featureIndex;
    const label: MessageKey = `plateFeature.${diameterMm === undefined ? feature.type : 'hole'}`;
    groups.set(key, { label, contour, formulas, count: (groups.get(key)?.count ?? 0) + 1 });
  }
  return [...groups.values()];
}

type Measured = { areaMm2: number; lengthMm: number; steps: Step[] };

function measureGroup({ label, contour, count, formulas }: ContourGroup, subscript: number): Measured {
  const areaMm2 = count * measureAreaMm2(contour);
  const lengthMm = count * measurePerimeterMm(contour);
  const expandFormula = (formula?: string): string | undefined => {
    const subscripted = formula?.replaceAll('}', `${subscript}}`);
    return subscripted && count > 1 ? `${count} × (${subscripted})` : subscripted;
  };
  const sizeSteps = (formulas?.sizes ?? []).map(([symbol, field, value]): Step => ({
    symbol: symbol + subscript,
    label: `plateField.${field}`,
    value,
    unit: 'mm',
  }));
  const steps: Step[] = [
    ...sizeSteps,
    { symbol: `A${subscript}`, label, formula: expandFormula(formulas?.area), value: areaMm2, unit: 'mm2' },
    { symbol: `L${subscript}`, label, formula: expandFormula(formulas?.perimeter), value: lengthMm, unit: 'mm' },
  ];
  return { areaMm2, lengthMm, steps };
}

/** The net area and cut length, with their working. Subscript 0 is the outline. */
export function measureContours(layout: PlateLayout): Measured {
  const outline = measureGroup(
    { label: 'plates.outline', contour: layout.outline, count: 1, formulas: getOutlineFormulas(layout) },
    0,
  );
  const cuts = groupCuts(layout).map((group, index) => measureGroup(group, index + 1));
  const groups = [outline, ...cuts];
  const areaMm2 = cuts.reduce((netMm2, cut) => netMm2 - cut.areaMm2, outline.areaMm2);
  const lengthMm = groups.reduce((sumMm, group) => sumMm + group.lengthMm, 0);
  const areaFormula = groups.map((_, index) => `{A${index}}`).join(' − ');
  const lengthFormula = groups.map((_, index) => `{L${index}}`).join(' + ');
  const steps: Step[] = [
    ...groups.flatMap((group) => group.steps),
    { symbol: 'L', label: 'plates.cutLength', formula: lengthFormula, value: lengthMm, unit: 'mm' },
    { symbol: 'A', label: 'plates.netArea', formula: areaFormula, value: areaMm2, unit: 'mm2' },
  ];
  return { areaMm2, lengthMm, steps };
}
