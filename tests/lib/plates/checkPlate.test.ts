import {
  checkPlate,
  convertOutline,
  createFeature,
  createTemplate,
  inspectPlate,
  moveToFreePosition,
  TEMPLATE_IDS,
} from '@/lib/plates';
import PLATE_CASES from '../../fixtures/plateCases.json';
import {
  createCutout,
  createHole,
  createHoleGrid,
  createNotch,
  createPlate,
  createPolygonOutline,
  createRectangleOutline,
  createSlot,
} from '../../support/plates';

const L_SHAPE = { shape: 'lShape', widthMm: 300, heightMm: 200, legWidthMm: 100, footHeightMm: 80, insideRadiusMm: 0 };

/** "features.0 outside distance=15" */
function summarizeIssue({ field, code, values = {} }) {
  const numbers = Object.entries(values).map(([name, { value }]) => `${name}=${Number(value.toFixed(2))}`);
  return [field, code.split('.')[1], ...numbers].join(' ');
}

function listIssues(features, overrides?) {
  return (checkPlate(createPlate(features, overrides)).issues ?? []).map(summarizeIssue);
}

describe('figures', () => {
  // The fixture's values come from a separate numeric model.
  test.each(PLATE_CASES)('$name', ({ plate, expected }) => {
    expect(checkPlate(plate).result).toMatchObject({
      netAreaMm2: expect.closeTo(expected.netAreaMm2, 2),
      massKg: expect.closeTo(expected.massKg, 5),
      cutLengthMm: expect.closeTo(expected.cutLengthMm, 2),
      minEdgeWebMm: expect.closeTo(expected.minEdgeWebMm, 2),
    });
  });

  test.each([
    ['chamfered corners', { shape: 'chamferedRectangle', widthMm: 300, heightMm: 200, chamferMm: 20 }, 60_000 - 800],
    ['a triangular gusset', { shape: 'gusset', widthMm: 300, heightMm: 200, toeMm: 0, chamferMm: 0 }, 30_000],
    [
      'a blunt gusset',
      { shape: 'gusset', widthMm: 300, heightMm: 200, toeMm: 50, chamferMm: 20 },
      60_000 - 18_750 - 200,
    ],
    ['an L', L_SHAPE, 24_000 + 12_000],
    ['an L with an inside radius', { ...L_SHAPE, insideRadiusMm: 20 }, 36_000 + 400 - 100 * Math.PI],
    ['a clockwise polygon that repeats its first point', createPolygonOutline('0,0 0,50 100,0 0,0'), 2500],
  ])('the area of %s', (_, outline, expectedMm2) => {
    expect(checkPlate(createPlate([], { outline })).result.netAreaMm2).toBeCloseTo(expectedMm2, 6);
  });

  test.each(['bottom', 'top', 'left', 'right'])('a %s notch removes its area and adds its walls', (side) => {
    expect(checkPlate(createPlate([createNotch({ side })])).result).toMatchObject({
      netAreaMm2: expect.closeTo(58_800),
      cutLengthMm: expect.closeTo(1060),
    });
  });

  test('a corner notch rounds only its inside corner', () => {
    const { result } = checkPlate(createPlate([createNotch({ offsetMm: 0, insideRadiusMm: 10 })]));
    expect(result.netAreaMm2).toBeCloseTo(58_800 + 100 - 25 * Math.PI, 6);
  });

  test('each area and length formula of the working evaluates to its value', () => {
    const features = [createHole(40, 40), createHole(40, 160), createSlot(120, 100), createCutout(230, 100, 60, 80, 8)];
    const { working } = checkPlate(createPlate(features, { outline: createRectangleOutline(300, 200, 15) }));
    const values = Object.fromEntries(working.map(({ symbol, value }) => [symbol, value]));
    const operators = { '×': '*', '÷': '/', '−': '-', π: Math.PI };
    const steps = working.filter(({ formula, unit }) => formula && unit !== 'kg');
    const evaluated = steps.map(({ formula }) => {
      const expression = formula.replace(/\{(\w+)\}|[×÷−π]/g, (match, symbol) => values[symbol] ?? operators[match]);
      return new Function(`return ${expression}`)();
    });
    expect(steps).toHaveLength(10);
    expect(evaluated).toEqual(steps.map(({ value }) => expect.closeTo(value, 6)));
  });
});

describe('the web to the outline', () => {
  test('exactly one thickness passes', () => {
    expect(listIssues([createHole(20, 100)])).toEqual([]);
  });

  test.each([
    ['a hole near the edge', createHole(17, 100), 'nearEdge web=7 min=10 shortfall=3'],
    ['a hole across the edge', createHole(295, 100), 'outside distance=5'],
    ['a hole beside the plate', createHole(400, 100), 'outside distance=110'],
    ['an upright slot near the edge', createSlot(150, 35, { angleDeg: 90 }), 'nearEdge web=5 min=10 shortfall=5'],
    ['a slot across the edge', createSlot(280, 100), 'outside distance=10'],
    ['a cut-out around the plate', createCutout(150, 100, 360, 280), 'outside distance=50'],
  ])('%s blocks export', (_, feature, expected) => {
    expect(listIssues([feature])).toEqual([`features.0 ${expected}`]);
  });

  test('is measured to a rounded corner', () => {
    // The centre is 50 from the arc's centre (65, 65), so the web is 65 − 50 − 10.
    const outline = createRectangleOutline(300, 200, 65);
    expect(listIssues([createHole(35, 25)], { outline })).toEqual(['features.0 nearEdge web=5 min=10 shortfall=5']);
  });

  test('is measured to a notch', () => {
    expect(listIssues([createHole(120, 44), createNotch()])).toEqual(['features.0 nearEdge web=4 min=10 shortfall=6']);
  });

  test('a hole in the open quadrant of an L is outside', () => {
    expect(listIssues([createHole(200, 130)], { outline: L_SHAPE })).toEqual(['features.0 outside distance=60']);
  });
});

describe('two features', () => {
  test.each([
    ['overlapping holes', createHole(100, 100), createHole(115, 100), 'overlaps distance=5'],
    ['tangent holes', createHole(100, 100), createHole(120, 100), 'touches min=10'],
    ['a hole inside a cut-out', createHole(150, 100), createCutout(150, 100, 100, 80), 'overlaps distance=50'],
    ['a slot inside a cut-out', createSlot(150, 100), createCutout(150, 100, 100, 80), 'overlaps distance=50'],
    ['cut-outs that share an edge', createCutout(100, 100, 40, 40), createCutout(140, 110, 40, 40), 'touches min=10'],
  ])('%s are both marked', (_, first, second, expected) => {
    expect(listIssues([first, second])).toEqual([`features.0 ${expected}`, `features.1 ${expected}`]);
  });

  test('a pattern can overlap itself', () => {
    expect(listIssues([createHoleGrid({ pitchXMm: 18 })])).toEqual(['features.0 overlaps distance=2']);
  });
});

describe('the outline', () => {
  test.each([
    ['a bow tie', '0,0 200,100 200,0 0,150'],
    ['a corner on another edge', '0,0 200,0 200,100 100,0 0,100'],
    ['a spike that doubles back', '0,0 200,0 100,0 100,100'],
    ['collinear points', '0,0 100,0 200,0'],
    ['one repeated point', '5,5 5,5 5,5'],
  ])('%s blocks export', (_, points) => {
    expect(listIssues([], { outline: createPolygonOutline(points) })).toEqual(['outline crossesItself']);
  });

  test.each([
    ['cuts through the plate', { depthMm: 200 }, 'notchSplits'],
    ['leaves two pieces joined at a point', { side: 'left', offsetMm: 40, depthMm: 100 }, 'notchSplits'],
    ['misses the steel', { side: 'top', offsetMm: 200 }, 'notchMisses'],
    ['runs past the end of its side', { offsetMm: 275 }, 'outside distance=15'],
  ])('a notch that %s blocks export', (_, notch, expected) => {
    expect(listIssues([createNotch(notch)], { outline: L_SHAPE })).toEqual([`features.0 ${expected}`]);
  });
});

describe('input', () => {
  test.each([
    [{ thicknessMm: Number.NaN }, 'thicknessMm empty'],
    [{ densityKgM3: 0 }, 'densityKgM3 empty'],
    [{ outline: createRectangleOutline(-300, 200) }, 'outline.widthMm atLeast min=0.1'],
    [{ outline: createRectangleOutline(300, 200, 101) }, 'outline.cornerRadiusMm atMost max=100'],
    [{ features: [createSlot(150, 100, { overallLengthMm: 15 })] }, 'features.0.overallLengthMm atLeast min=20'],
    [{ features: [createHoleGrid({ rowCount: 1.5 })] }, 'features.0.rowCount wholeRange min=1 max=1000'],
    [{ features: [createHoleGrid({ rowCount: 1000, columnCount: 1000 })] }, 'features tooManyCuts max=1000'],
    [{ features: Array(21).fill(createNotch()) }, 'features tooManyNotches max=20'],
  ])('invalid input %# is refused with its cause', (overrides, expected) => {
    expect(listIssues([], overrides)).toEqual([expected]);
  });
});

test.each([
  ['a thin web between holes', createHoleGrid({ pitchXMm: 26 }), 'thinWeb web=6 min=10'],
  ['a thin web behind a notch', createNotch({ depthMm: 196 }), 'thinWeb web=4 min=10'],
  ['a hole smaller than the thickness', createHole(150, 100, 8), 'smallOpening min=10'],
  ['a slot narrower than the thickness', createSlot(150, 100, { widthMm: 8 }), 'smallOpening min=10'],
  ['a bolt under 1.2 d from the edge', createHole(22, 100), 'boltNearEdge distance=22 min=24'],
])('%s gives a warning and does not block export', (_, feature, expected) => {
  expect(checkPlate(createPlate([feature])).warnings.map(summarizeIssue)).toEqual([`features.0 ${expected}`]);
});

describe.each(['metric', 'imperial'])('%s defaults', (units) => {
  const { layout } = inspectPlate(createPlate());

  test.each(TEMPLATE_IDS)('the %s template passes without warnings', (templateId) => {
    expect(inspectPlate(createTemplate(templateId, units))).toMatchObject({ issues: [], warnings: [] });
  });

  test.each(['chamferedRectangle', 'gusset', 'lShape', 'polygon'])('a change to %s keeps the overall size', (shape) => {
    const outline = convertOutline(layout, shape, units);
    expect(checkPlate(createPlate([], { outline })).result).toMatchObject({ widthMm: 300, heightMm: 200 });
  });

  test.each(['hole', 'slot', 'cutout', 'notch', 'cornerHoles', 'holeGrid', 'boltCircle'])(
    'a new %s avoids a hole in the middle',
    (type) => {
      const hole = createHole(150, 100);
      const feature = moveToFreePosition(
        createFeature(type, layout.bounds, units),
        inspectPlate(createPlate([hole])).layout,
        units,
      );
      expect(listIssues([hole, feature])).toEqual([]);
    },
  );
});
