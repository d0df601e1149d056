import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView, useKeyboardState } from 'react-native-keyboard-controller';
import { BetaBanner } from '../calculation/BetaBanner';
import { SPACE, TOUCH_TARGET, useIsWide } from '../ui';

type EditorLayoutProps = {
  isSketching: boolean;
  renderCanvas: (isCompact: boolean) => ReactNode;
  /** On a phone, the readout makes way for the form of a selection. */
  hasSelection: boolean;
  readout: ReactNode;
  /** A change of key shows the form from its top. */
  formKey: string;
  form: ReactNode;
};

/** The canvas's share of the window height. */
const CANVAS_FRACTIONS = { sizes: 0.33, sketch: 0.46 };
/** The canvas's share of the height above the keyboard. */
const COMPACT_CANVAS_FRACTION = 0.4;
/** Fits the toolbar's four buttons. */
const MIN_CANVAS_HEIGHT = 4 * TOUCH_TARGET + 1;
const WIDE_FORM_WIDTH = 400;
/** Keeps a field's key row above the keyboard too. */
const KEYBOARD_CLEARANCE = 56;

/** The canvas stays in view, above the form or beside it, and only the form scrolls. */
export function EditorLayout({
  isSketching,
  renderCanvas,
  hasSelection,
  readout,
  formKey,
  form,
}: EditorLayoutProps): ReactElement {
  const isWide = useIsWide();
  const { height } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const isCompact = keyboardHeight > 0 && !isWide;
  const canvasHeight = isCompact
    ? COMPACT_CANVAS_FRACTION * (height - keyboardHeight)
    : Math.max(MIN_CANVAS_HEIGHT, CANVAS_FRACTIONS[isSketching ? 'sketch' : 'sizes'] * height);
  return (
    <>
      {isCompact ? null : <BetaBanner />}
      <View style={[styles.fill, isWide ? styles.row : null]}>
        <View
          testID="plate-canvas-pane"
          style={isWide ? [styles.fill, { marginBottom: keyboardHeight }] : { height: canvasHeight }}
        >
          {renderCanvas(isCompact)}
        </View>
        <View style={isWide ? styles.wideForm : styles.fill}>
          {isWide ? readout : null}
          <KeyboardAwareScrollView
            key={formKey}
            tabIndex={0}
            style={styles.fill}
            bottomOffset={KEYBOARD_CLEARANCE}
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
          >
            {isWide || hasSelection ? null : readout}
            <View style={styles.form}>{form}</View>
          </KeyboardAwareScrollView>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wideForm: { width: WIDE_FORM_WIDTH },
  form: { gap: SPACE.lg, padding: SPACE.lg },
});
