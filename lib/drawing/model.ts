/** Canvas coordinates: the y axis points down. */
export type CanvasPoint = { xPx: number; yPx: number };
export type CanvasSize = { widthPx: number; heightPx: number };

export type PathStyle = 'steel' | 'solid' | 'outline' | 'thinLine' | 'dashedLine' | 'centerLine' | 'arrowhead';
/** `active` marks the dimension of the field in focus. */
export type Emphasis = 'active' | 'error' | 'muted';

export type PathShape = { kind: 'path'; data: string; style: PathStyle; emphasis?: Emphasis };
/** `at` is the vertical middle of the text. */
export type LabelShape = {
  kind: 'label';
  at: CanvasPoint;
  text: string;
  anchor: 'start' | 'middle' | 'end';
  rotationDeg: number;
  emphasis?: Emphasis;
};
export type Shape = PathShape | LabelShape;

/** Plain data, so that a screen and a document render the same drawing. */
export type Drawing = CanvasSize & { shapes: Shape[] };

export const LABEL_FONT_SIZE_PX = 13;
/** From the vertical middle of a label to its baseline. */
export const LABEL_BASELINE_OFFSET_PX = 4.5;
