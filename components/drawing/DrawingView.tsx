import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import {
  type CanvasSize,
  type Drawing,
  type DrawingPalette,
  getLabelColor,
  getPathPaint,
  LABEL_BASELINE_OFFSET_PX,
  LABEL_FONT_SIZE_PX,
  type Shape,
} from '@/lib/drawing';
import { FONTS, useColors } from '../ui';

function renderShape(shape: Shape, index: number, palette: DrawingPalette): ReactElement {
  if (shape.kind === 'path') {
    return (
      <Path key={index} d={shape.data} fillRule="evenodd" strokeLinejoin="round" {...getPathPaint(shape, palette)} />
    );
  }
  const { at, text, anchor, rotationDeg, emphasis } = shape;
  return (
    <SvgText
      key={index}
      x={at.xPx}
      y={at.yPx + LABEL_BASELINE_OFFSET_PX}
      transform={`rotate(${rotationDeg} ${at.xPx} ${at.yPx})`}
      textAnchor={anchor}
      fill={getLabelColor(shape, palette)}
      fontFamily={emphasis === 'active' ? FONTS.semiBold : FONTS.medium}
      fontSize={LABEL_FONT_SIZE_PX}
    >
      {text}
    </SvgText>
  );
}

/** Renders a drawing at its own size, in the theme's colours. Screen readers skip it. */
export function DrawingSvg({ drawing }: { drawing: Drawing }): ReactElement {
  const colors = useColors();
  const palette = {
    ink: colors.text,
    thinInk: colors.textMuted,
    steel: colors.steel,
    active: colors.accentText,
    error: colors.error,
    muted: colors.textMuted,
  };
  return (
    <Svg aria-hidden width={drawing.widthPx} height={drawing.heightPx} style={{ flexShrink: 0 }}>
      {drawing.shapes.map((shape, index) => renderShape(shape, index, palette))}
    </Svg>
  );
}

type DrawingViewProps = { label: string; heightPx: number; draw: (size: CanvasSize) => Drawing; testID?: string };

/** Draws at the available width, so that labels keep their size on every screen. */
export function DrawingView({ label, heightPx, draw, testID }: DrawingViewProps): ReactElement {
  const [widthPx, setWidthPx] = useState(0);
  return (
    <View
      testID={testID}
      accessible
      role="img"
      aria-label={label}
      style={{ height: heightPx, overflow: 'hidden' }}
      onLayout={(event) => setWidthPx(event.nativeEvent.layout.width)}
    >
      {widthPx > 0 ? <DrawingSvg drawing={draw({ widthPx, heightPx })} /> : null}
    </View>
  );
}
