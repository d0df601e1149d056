import {
  applyEdit,
  cancelEdit,
  createDraft,
  createHistory,
  dragCorner,
  finishEdit,
  normalizeOrigin,
  redoEdit,
  setEdgeLength,
  undoEdit,
} from '@/lib/plates';
import { createHole, createPlate, createPolygonOutline } from '../../support/plates';

const RECTANGLE = '0,0 200,0 200,100 0,100';
const L_SHAPE = '0,0 200,0 200,50 60,50 60,150 0,150';
const GUSSET = '0,0 400,0 400,50 50,300 0,300';

function createPolygonDraft(points, features = []) {
  return createDraft(createPlate(features, { outline: createPolygonOutline(points) }), 'S235JR');
}

function formatCorners({ outline }) {
  return outline.pointsMm.map((point) => point.map((valueMm) => Number(valueMm.toFixed(6))).join()).join(' ');
}

function typeEdgeLength(draft, edgeIndex, lengthMm) {
  return setEdgeLength(draft, { part: 'outline', edgeIndex }, lengthMm, 1);
}

describe('typing the length of an edge', () => {
  test.each([
    ["a rectangle's top", RECTANGLE, 2, 260.5, '0,0 260.5,0 260.5,100 0,100'],
    ["a gusset's base", GUSSET, 0, 500, '0,0 500,0 500,50 50,300 0,300'],
    ['the base of a chamfered plate', '0,0 200,0 200,80 180,100 0,100', 0, 300, '0,0 300,0 300,80 280,100 0,100'],
    ['a hypotenuse', '0,0 40,0 0,30', 1, 100, '0,0 80,0 0,60'],
    ['a side of a rotated square', '30,0 70,30 40,70 0,40', 0, 100, '30,0 110,60 80,100 0,40'],
  ])('%s keeps the square corners square', (_, points, edgeIndex, lengthMm, expected) => {
    expect(formatCorners(typeEdgeLength(createPolygonDraft(points), edgeIndex, lengthMm).geometry)).toBe(expected);
  });

  test('keeps the lengths that were typed before', () => {
    const withBase = typeEdgeLength(createPolygonDraft(L_SHAPE), 0, 300);
    expect(formatCorners(typeEdgeLength(withBase, 2, 200).geometry)).toBe('0,0 300,0 300,50 100,50 100,150 0,150');
  });

  test.each([0, -5, Number.NaN, 24_001])('%d changes nothing', (lengthMm) => {
    const draft = createPolygonDraft(RECTANGLE);
    expect(typeEdgeLength(draft, 0, lengthMm)).toBe(draft);
  });

  test('leaves a typed hole where it is', () => {
    const draft = createPolygonDraft(RECTANGLE, [createHole(50, 40)]);
    expect(typeEdgeLength(draft, 2, 400).geometry.features).toEqual([createHole(50, 40)]);
  });
});

describe('in a sketch', () => {
  const sketch = { ...createPolygonDraft(RECTANGLE, [createHole(50, 40, 20)]), isSketch: true };

  test('the first length scales everything', () => {
    expect(typeEdgeLength(sketch, 0, 600).geometry).toMatchObject({
      outline: createPolygonOutline('0,0 600,0 600,300 0,300'),
      features: [createHole(150, 120, 60)],
    });
  });

  test('a later length moves the drawn holes in proportion', () => {
    expect(typeEdgeLength(typeEdgeLength(sketch, 0, 200), 1, 150).geometry.features).toEqual([createHole(50, 60, 20)]);
  });
});

describe('dragging a corner', () => {
  test.each([
    ['of a rectangle keeps it a rectangle', RECTANGLE, 2, [42, 19], '0,0 240,0 240,120 0,120'],
    ['inside an L moves both inner edges', L_SHAPE, 3, [20, 30], '0,0 200,0 200,80 80,80 80,150 0,150'],
    ['beside a square corner keeps that one square', GUSSET, 2, [-50, 30], '0,0 350,0 350,80 50,300 0,300'],
    ['with no square corner nearby moves only itself', '0,0 200,0 80,100', 1, [10, 20], '0,0 210,20 80,100'],
    ['sideways keeps an off-grid height', '0,0 200,0 200,103 0,103', 2, [30, 2], '0,0 230,0 230,103 0,103'],
    ['moves a split edge as a whole', '0,0 200,0 200,100 90,100 0,100', 2, [0, 20], '0,0 200,0 200,120 90,120 0,120'],
  ])('%s', (_, points, cornerIndex, [xMm, yMm], expected) => {
    expect(
      formatCorners(dragCorner(createPolygonDraft(points).geometry, 'outline', cornerIndex, { xMm, yMm }, 10)),
    ).toBe(expected);
  });

  test('past the origin keeps the holes at their position on the steel', () => {
    const { geometry } = createPolygonDraft(RECTANGLE, [createHole(50, 40)]);
    expect(normalizeOrigin(dragCorner(geometry, 'outline', 0, { xMm: -30, yMm: -10 }, 10)).features).toEqual([
      createHole(80, 50),
    ]);
  });
});

describe('history', () => {
  const typeWidth = (history, text) => applyEdit(history, () => text, 'width');
  const typed = ['2', '25', '250'].reduce(typeWidth, createHistory('300'));

  test('the keystrokes in one field are one undo step', () => {
    expect(undoEdit(typed).present).toBe('300');
  });

  test('returning to the field starts a new step', () => {
    expect(undoEdit(typeWidth(finishEdit(typed), '260')).present).toBe('250');
  });

  test('redo restores what undo removed', () => {
    expect(redoEdit(undoEdit(typed)).present).toBe('250');
  });

  test('an edit after undo discards the redo steps', () => {
    expect(typeWidth(undoEdit(typed), '400').future).toEqual([]);
  });

  test('a cancelled edit leaves no step', () => {
    expect(cancelEdit(typed, 'width')).toEqual(createHistory('300'));
  });
});
