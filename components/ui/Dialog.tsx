import type { ReactElement, ReactNode } from 'react';
import { Platform, Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import Modal from 'react-native-modal';
import { useDialogHost } from '@/contexts/DialogContext';
import { Text } from './Text';
import { createStyles, LAYOUT, RADIUS, SPACE } from './theme';

const FADE_DURATION_MS = 120;

/** The app's only modal. `useShowDialog` queues content for it. */
export function DialogHost(): ReactElement {
  const { content, isVisible, dismiss, handleHidden } = useDialogHost();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  return (
    <Modal
      aria-label="Stalo"
      isVisible={isVisible}
      // The built-in backdrop reads element.ref, which React 19 reports as an error.
      customBackdrop={<Pressable aria-hidden tabIndex={-1} onPress={dismiss} style={styles.backdrop} />}
      onBackButtonPress={dismiss}
      onModalHide={handleHidden}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={FADE_DURATION_MS}
      animationOutTiming={FADE_DURATION_MS}
      backdropTransitionInTiming={FADE_DURATION_MS}
      backdropTransitionOutTiming={FADE_DURATION_MS}
      backdropOpacity={0.55}
      deviceWidth={width}
      deviceHeight={height}
      useNativeDriver={Platform.OS !== 'web'}
      statusBarTranslucent
      style={styles.modal}
    >
      <View style={styles.dialog}>{content}</View>
    </Modal>
  );
}

type DialogBodyProps = { title: string; message?: string; children?: ReactNode; buttons: ReactNode };

export function DialogBody({ title, message, children, buttons }: DialogBodyProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      <ScrollView style={styles.scroller} contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {message ? <Text color="textMuted">{message}</Text> : null}
        {children}
      </ScrollView>
      <View style={styles.buttons}>{buttons}</View>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: 'black' },
  modal: { margin: SPACE.lg, alignItems: 'center' },
  dialog: {
    width: '100%',
    maxWidth: LAYOUT.dialogWidth,
    maxHeight: '88%',
    backgroundColor: colors.background,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  scroller: { flexGrow: 0 },
  content: { gap: SPACE.md, padding: SPACE.lg },
  buttons: { gap: SPACE.sm, padding: SPACE.lg, paddingTop: SPACE.sm },
}));
