import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Svg, { Path } from 'react-native-svg';
import { Text } from './Text';
import { createStyles, LAYOUT, SPACE, useColors } from './theme';

export type Figure = { label: string; value: string; testID?: string };

/** Shown in place of a figure that cannot be computed yet. */
export const NO_VALUE = '–';

const TICK_PITCH = 8;
const RULER_HEIGHT = 9;
const RULER_PATH = Array.from({ length: LAYOUT.wideContentWidth / TICK_PITCH }, (_, index) => {
  // The long ticks start at the page margin.
  const tickLength = index % 5 === 2 ? RULER_HEIGHT : 4;
  return `M${index * TICK_PITCH + 0.5} 0v${tickLength}`;
}).join('');
/** The readout stays in view, so it may not grow until it fills the screen. */
const MAX_FONT_SCALE = 1.3;

/** The answer of a screen. The smaller `details` make way for the keyboard. */
export function Readout({ label, value, testID, details = [] }: Figure & { details?: Figure[] }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  return (
    <View style={styles.panel}>
      <Svg aria-hidden width="100%" height={RULER_HEIGHT}>
        <Path d={RULER_PATH} stroke={colors.accent} />
      </Svg>
      <View style={styles.content}>
        <View accessible>
          <Text variant="label" color="onReadoutMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {label}
          </Text>
          <Text testID={testID} variant="display" color="onReadout" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {value}
          </Text>
        </View>
        {details.length > 0 && !isKeyboardVisible ? (
          <View style={styles.details}>
            {details.map((detail) => (
              <View key={detail.label} accessible style={styles.detail}>
                <Text variant="caption" color="onReadoutMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                  {detail.label}
                </Text>
                <Text testID={detail.testID} variant="strong" color="onReadout" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                  {detail.value}
                </Text>
              </View>
            ))}
          </View>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  panel: { backgroundColor: colors.readout, overflow: 'hidden' },
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: SPACE.xl,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.sm,
  },
  details: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.lg,
    rowGap: SPACE.xs,
    paddingBottom: SPACE.xs,
  },
  detail: { maxWidth: '100%' },
}));
