import type { Emphasis, LabelShape, PathShape } from './model';

export type DrawingPalette = Record<'ink' | 'thinInk' | 'steel' | Emphasis, string>;
export type PathPaint = {
  fill: string;
  fillOpacity?: number;
  stroke: string;
  strokeWidth: number;
  strokeDasharray?: string;
};

export function getPathPaint({ style, emphasis }: PathShape, palette: DrawingPalette): PathPaint {
  const ink = palette[emphasis ?? 'ink'];
  const thinInk = palette[emphasis ?? 'thinInk'];
  switch (style) {
    case 'steel':
      return { fill: palette[emphasis ?? 'steel'], fillOpacity: emphasis ? 0.22 : 1, stroke: ink, strokeWidth: 1.4 };
    case 'solid':
      return { fill: ink, stroke: ink, strokeWidth: 0.6 };
    case 'outline':
      return { fill: 'none', stroke: ink, strokeWidth: emphasis === 'muted' ? 1 : 1.8 };
    case 'thinLine':
      return { fill: 'none', stroke: thinInk, strokeWidth: emphasis === 'active' ? 1.6 : 0.9 };
    case 'dashedLine':
      return { fill: 'none', stroke: thinInk, strokeWidth: 1, strokeDasharray: '5 3' };
    case 'centerLine':
      return { fill: 'none', stroke: thinInk, strokeWidth: 0.6, strokeDasharray: '10 3 2 3' };
    case 'arrowhead':
      return { fill: thinInk, stroke: 'none', strokeWidth: 0 };
  }
}

export function getLabelColor({ emphasis }: LabelShape, palette: DrawingPalette): string {
  return palette[emphasis ?? 'ink'];
}
