import fc from 'fast-check';
import { LANGUAGES } from '@/lib/i18n';
import { BENDING_TOOL, COMPOUND_TOOL, MITRE_TOOL, SPACING_TOOL, TUBE_TOOL } from '@/lib/tools';
import { createToolLocale, evaluateTool, generateDecimal } from '../../support/calculation';
import { listLabelFaults } from '../../support/drawing';
import { listToolGenerators } from './toolInputs';

const EXTREME_RANGES = {
  lengths: fc.oneof(generateDecimal(0.1, 100), generateDecimal(100, 3000), generateDecimal(3000, 100_000)),
  sizes: fc.oneof(generateDecimal(0.1, 10), generateDecimal(10, 600)),
  maxSlopeDeg: 90,
  minAngleDeg: 0.1,
};

// A coordinate that is not finite throws while the drawing is built.
test.each(listToolGenerators(EXTREME_RANGES))(
  '$tool.id: labels never collide, leave the canvas or show NaN',
  ({ tool, changes }) => {
    const locales = fc.tuple(fc.constantFrom('metric', 'imperial'), fc.constantFrom(...LANGUAGES));
    const isLegible = fc.property(
      changes,
      locales,
      fc.constantFrom(286, 356, 660),
      (values, [units, language], widthPx) => {
        const { report } = evaluateTool(tool, values, units);
        fc.pre(report !== undefined);
        const views = [
          { heightPx: 230, draw: report.drawOverview },
          ...report.sections.flatMap((section) => section.drawing ?? []),
        ];
        for (const { heightPx, draw } of views) {
          const drawing = draw({ ...createToolLocale(units, language), size: { widthPx, heightPx } });
          expect(listLabelFaults(drawing)).toEqual([]);
          expect(JSON.stringify(drawing)).not.toMatch(/NaN|∞/);
        }
      },
    );
    fc.assert(isLegible, { seed: 5, numRuns: 150 });
  },
);

test.each(
  [
    [MITRE_TOOL, {}, 'widthMm', '1200'],
    [MITRE_TOOL, { measuredAt: 'inside' }, 'heightMm', '900'],
    [MITRE_TOOL, { mode: 'piece', measuredAt: 'centre' }, 'dimensionMm', '1000'],
    [MITRE_TOOL, { mode: 'slope' }, 'slope1', '35°'],
    [COMPOUND_TOOL, {}, 'turnDeg', '90°'],
    [COMPOUND_TOOL, { joint: 'plumbFace' }, 'skewDeg', '30°'],
    [SPACING_TOOL, { kind: 'sloped', openingMeasured: 'alongRail' }, 'openingMm', '1500'],
    [SPACING_TOOL, { kind: 'sloped', heightMeasured: 'squareClear' }, 'heightMm', '800'],
    [SPACING_TOOL, { kind: 'sloped', heightMeasured: 'plumbOverall' }, 'heightMm', '800'],
    [SPACING_TOOL, { kind: 'curved', curveEntry: 'chordAndRise', measuredAt: 'inside' }, 'riseMm', '400'],
    [BENDING_TOOL, { bendAnglesDeg: [135] }, 'legsMm.1', '50'],
    [BENDING_TOOL, {}, 'insideRadiusMm', 'R 4'],
    [TUBE_TOOL, {}, 'branchOdMm', 'Ø42.4'],
  ].map(([tool, changes, activeField, expectedText]) => ({ tool, changes, activeField, expectedText })),
)(
  '$tool.id $changes: the field $activeField highlights the dimension $expectedText',
  ({ tool, changes, activeField, expectedText }) => {
    const { shapes } = evaluateTool(tool, changes).report.drawOverview({
      ...createToolLocale(),
      size: { widthPx: 356, heightPx: 230 },
      activeField,
    });
    const activeLabels = shapes.filter((shape) => shape.kind === 'label' && shape.emphasis === 'active');
    expect(activeLabels.map(({ text }) => text)).toEqual([expectedText]);
  },
);
