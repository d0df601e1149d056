import {
  drawAngle,
  drawArrowhead,
  drawDimension,
  type Drawing,
  drawLabel,
  drawLabelBeside,
  drawPolygon,
  drawPolyline,
  drawRegion,
  drawThickness,
  type Emphasis,
  fitViewport,
  type Margins,
  offsetPoint,
  type PathStyle,
  separateLabels,
  type Shape,
  type Viewport,
} from '../drawing';
import { type Contour, getPolarPoint, measureDistanceMm, measurePointBounds, type Point, toRadians } from '../geometry';
import { formatAngle, formatDimension, formatFineDimension } from './formatFigures';
import type { DrawingContext } from './tool';

/** `field` is the form field that highlights the annotation. Without `text`, an annotation shows what it measures. */
type Annotation = { field?: string; text?: string };
type AngleAnnotation = Annotation & { fromDeg: number; toDeg: number; radiusPx: number; labelDeg?: number };

export function createPoint(xMm: number, yMm: number): Point {
  return { xMm, yMm };
}

export function movePoint(point: Point, distanceMm: number, directionDeg: number): Point {
  return getPolarPoint(point, distanceMm, toRadians(directionDeg));
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return createPoint(from.xMm + fraction * (to.xMm - from.xMm), from.yMm + fraction * (to.yMm - from.yMm));
}

/** The canvas has its y axis down. */
function toCanvasRad(directionDeg: number): number {
  return -toRadians(directionDeg);
}

/** Builds one view to scale. Points are in millimetres, and directions in degrees, anticlockwise from the x axis. */
export class Sketch {
  readonly viewport: Viewport;
  readonly shapes: Shape[] = [];
  private readonly context: DrawingContext;

  /** Takes the largest scale at which `extentPoints` fit inside the margins. */
  constructor(context: DrawingContext, extentPoints: Point[], marginsPx: Margins) {
    this.context = context;
    this.viewport = fitViewport(measurePointBounds(extentPoints), context.size, marginsPx);
  }

  addPolygon(points: Point[], style: PathStyle = 'steel'): void {
    this.shapes.push(drawPolygon(points.map(this.viewport.toCanvas), style));
  }

  addContour(outline: Contour, style: PathStyle = 'steel'): void {
    this.shapes.push(drawRegion({ outline, holes: [] }, this.viewport, style));
  }

  addLine(points: Point[], style: PathStyle, field?: string): void {
    this.shapes.push(drawPolyline(points.map(this.viewport.toCanvas), style, this.getEmphasis(field)));
  }

  /** One path for all of them, which renders far faster than one each. */
  addRepeatedPolygons(polygons: Point[][], style: PathStyle): void {
    const data = polygons.map((points) => drawPolygon(points.map(this.viewport.toCanvas), style).data).join('');
    if (data) this.shapes.push({ kind: 'path', data, style });
  }

  /** Centred on `point`, or beside it in `directionDeg`. */
  addLabel(
    point: Point,
    text: string,
    options: { directionDeg?: number; gapPx?: number; isMuted?: boolean } = {},
  ): void {
    const { directionDeg, gapPx = 0, isMuted } = options;
    const at = this.viewport.toCanvas(point);
    const emphasis = isMuted ? 'muted' : undefined;
    if (directionDeg === undefined) {
      this.shapes.push(drawLabel(at, text, { emphasis }));
      return;
    }
    const directionRad = toCanvasRad(directionDeg);
    this.shapes.push(drawLabelBeside(offsetPoint(at, gapPx, directionRad), directionRad, text, emphasis));
  }

  /** An arrow that points at `target` from `directionDeg`, with `text` at its tail. */
  addLeader(target: Point, directionDeg: number, lengthPx: number, { field, text }: Annotation = {}): void {
    const emphasis = this.getEmphasis(field);
    const directionRad = toCanvasRad(directionDeg);
    const tip = this.viewport.toCanvas(target);
    const tail = offsetPoint(tip, lengthPx, directionRad);
    this.shapes.push(
      drawPolyline([tip, tail], 'thinLine', emphasis),
      drawArrowhead(tip, directionRad + Math.PI, emphasis),
    );
    if (text) this.shapes.push(drawLabelBeside(tail, directionRad, text, emphasis));
  }

  /** A positive `offsetPx` is on the left, going from `from` to `to`. */
  addDimension(from: Point, to: Point, offsetPx: number, options: Annotation & { isFine?: boolean } = {}): void {
    const format = options.isFine ? formatFineDimension : formatDimension;
    const text = options.text ?? format(measureDistanceMm(from, to), this.context.formatter);
    const { toCanvas } = this.viewport;
    const emphasis = this.getEmphasis(options.field);
    this.shapes.push(...drawDimension({ from: toCanvas(from), to: toCanvas(to), offsetPx, text, emphasis }));
  }

  addThickness(from: Point, to: Point, field: string): void {
    const text = formatFineDimension(measureDistanceMm(from, to), this.context.formatter);
    const { toCanvas } = this.viewport;
    this.shapes.push(
      ...drawThickness({ from: toCanvas(from), to: toCanvas(to), text, emphasis: this.getEmphasis(field) }),
    );
  }

  /** `labelDeg` puts the label beside the start of the arc, in that direction. */
  addAngle(vertex: Point, { fromDeg, toDeg, radiusPx, labelDeg, field, text }: AngleAnnotation): void {
    this.shapes.push(
      ...drawAngle({
        vertex: this.viewport.toCanvas(vertex),
        fromRad: toCanvasRad(fromDeg),
        toRad: toCanvasRad(toDeg),
        radiusPx,
        labelRad: labelDeg === undefined ? undefined : toCanvasRad(labelDeg),
        text: text ?? formatAngle(Math.abs(toDeg - fromDeg), this.context.formatter),
        emphasis: this.getEmphasis(field),
      }),
    );
  }

  /** `otherViews` share this canvas. */
  toDrawing(...otherViews: Sketch[]): Drawing {
    return separateLabels({ ...this.context.size, shapes: [this, ...otherViews].flatMap((view) => view.shapes) });
  }

  private getEmphasis(field: string | undefined): Emphasis | undefined {
    return field !== undefined && field === this.context.activeField ? 'active' : undefined;
  }
}

const CAPTION_HEIGHT_PX = 20;

/** A view with a caption under it, between two fractions of the canvas width. */
export function createCaptionedView(
  context: DrawingContext,
  view: { caption: string; span: [number, number]; extentPoints: Point[]; marginsPx: Margins },
): Sketch {
  const { widthPx, heightPx } = context.size;
  const [startPx, endPx] = [view.span[0] * widthPx, view.span[1] * widthPx];
  const { left, right, top, bottom } = view.marginsPx;
  const marginsPx = { left: startPx + left, right: widthPx - endPx + right, top, bottom: bottom + CAPTION_HEIGHT_PX };
  const sketch = new Sketch(context, view.extentPoints, marginsPx);
  const captionAt = { xPx: (startPx + endPx) / 2, yPx: heightPx - CAPTION_HEIGHT_PX / 2 };
  sketch.shapes.push(drawLabel(captionAt, view.caption, { emphasis: 'muted' }));
  return sketch;
}
