import { simulateStroke } from '../../support/strokes';
import type { AppDriver } from './appDriver';

export async function addFeature(app: AppDriver, name: string, textsByLabel: Record<string, string> = {}) {
  await app.press('Add hole or cut-out');
  await app.answerDialog(name);
  await app.fillFields(textsByLabel);
}

/** The page coordinates of a shaky stroke along `path`, which is relative to the canvas. */
export async function createCanvasStroke(app: AppDriver, path: [number, number][]) {
  const canvas = await app.getByTestId('plate-canvas').boundingBox();
  return simulateStroke(path, { seed: 8, stepPx: 10 }).map(([x, y]) => ({ x: canvas.x + x, y: canvas.y + y }));
}

export async function drawWithFinger(app: AppDriver, path: [number, number][]) {
  await app.performTouch((await createCanvasStroke(app, path)).map((point) => [point]));
}

/** The page position at fractions of the plate's width and height, from its lower left. */
export async function locateOnPlate(app: AppDriver, xFraction: number, yFraction: number) {
  const { x, y, width, height } = await app.getByTestId('plate-drawing').locator('path').first().boundingBox();
  return { x: x + xFraction * width, y: y + (1 - yFraction) * height };
}

export async function tapPlate(app: AppDriver, xFraction: number, yFraction: number) {
  const { x, y } = await locateOnPlate(app, xFraction, yFraction);
  await app.page.touchscreen.tap(x, y);
}
