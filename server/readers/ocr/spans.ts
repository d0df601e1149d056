/** A horizontal range, in pixels. */
export type Span = { left: number; right: number };

export function getCenterX({ left, right }: Span): number {
  return (left + right) / 2;
}

export function mergeSpans(spans: Span[]): Span {
  return { left: Math.min(...spans.map(({ left }) => left)), right: Math.max(...spans.map(({ right }) => right)) };
}

/** Negative where the spans overlap. */
export function getGap(first: Span, second: Span): number {
  return Math.max(first.left - second.right, second.left - first.right);
}

export function doSpansOverlap(first: Span, second: Span): boolean {
  return getGap(first, second) < 0;
}
