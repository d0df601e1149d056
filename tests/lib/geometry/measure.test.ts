import {
  createCircle,
  createRectangle,
  measureAreaMm2,
  measureBounds,
  measurePerimeterMm,
  measureRegion,
} from '@/lib/geometry';

test('a rounded rectangle has the area w·h − (4 − π)·r²', () => {
  expect(measureAreaMm2(createRectangle(200, 150, 10))).toBeCloseTo(30_000 - (4 - Math.PI) * 100, 8);
});

test('a rounded rectangle has the perimeter 2(w + h) − (8 − 2π)·r', () => {
  expect(measurePerimeterMm(createRectangle(200, 150, 10))).toBeCloseTo(700 - (8 - 2 * Math.PI) * 10, 8);
});

test('a clockwise contour has a positive area', () => {
  expect(measureAreaMm2(createRectangle(20, 10).reverse())).toBe(200);
});

test('a ring away from the origin has the second moment π(D⁴ − d⁴)/64', () => {
  const center = { xMm: 70, yMm: -30 };
  const ring = measureRegion({ outline: createCircle(100, center), holes: [createCircle(80, center)] });
  expect(ring.ixMm4).toBeCloseTo((Math.PI * (100 ** 4 - 80 ** 4)) / 64, 4);
});

test('a half disc has its centroid 4r/3π from the chord', () => {
  const outline = [
    { xMm: 30, yMm: 0, bulge: 1 },
    { xMm: -30, yMm: 0, bulge: 0 },
  ];
  expect(measureRegion({ outline, holes: [] }).centroid.yMm).toBeCloseTo(120 / (3 * Math.PI), 9);
});

test('bounds include the top and bottom of an arc', () => {
  expect(measureBounds(createCircle(10))).toEqual({ minXMm: -5, maxXMm: 5, minYMm: -5, maxYMm: 5 });
});
