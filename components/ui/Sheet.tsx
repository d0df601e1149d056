import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { createContext, type ReactElement, type ReactNode, use, useEffect, useRef } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '@/contexts/SettingsContext';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { Button, IconButton } from './Button';
import { Text } from './Text';
import { createStyles, LAYOUT, RADIUS, SPACE } from './theme';
import { useConfirmDiscard } from './useConfirm';
import { useScrollToFocusedField } from './useScrollToFocusedField';

/** Null outside a sheet. */
export const SheetContext = createContext<{ requestClose: () => void; scrollToFocusedField: () => void } | null>(null);

export type SheetControl = { isOpen: boolean; onClose: () => void };
export type SheetProps = SheetControl & {
  title: string;
  subtitle?: string;
  /** Closing asks first, so that typed input is not lost. */
  isDirty?: boolean;
  /** Stays in view under the title. */
  pinned?: ReactNode;
  children: ReactNode;
};

/** The library's own background announces itself in English, as a slider. */
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function ClosingBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const { translate } = useLocale();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={translate('common.cancel')}
      accessibilityHint=""
    />
  );
}

function InertBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior="none"
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
    />
  );
}

/** A bottom sheet for a short form. Its content is rendered at the root, outside the screen's own contexts. */
export function Sheet({
  title,
  subtitle,
  isOpen,
  onClose,
  isDirty = false,
  pinned,
  children,
}: SheetProps): ReactElement {
  const modal = useRef<BottomSheetModal>(null);
  const isPresented = useRef(false);
  const styles = useStyles();
  const { translate } = useLocale();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const confirmDiscard = useConfirmDiscard();
  const { scrollViewRef, contentRef, scrollToFocusedField } = useScrollToFocusedField(isOpen);

  const requestClose = async (): Promise<void> => {
    if (!isDirty || (await confirmDiscard())) onClose();
  };
  const handleDismiss = (): void => {
    if (!isPresented.current) return;
    isPresented.current = false;
    onClose();
  };

  useEffect(() => {
    if (isOpen === isPresented.current) return;
    isPresented.current = isOpen;
    Keyboard.dismiss();
    if (isOpen) modal.current?.present();
    else modal.current?.dismiss();
  }, [isOpen]);

  useAndroidBack(isOpen, requestClose);

  return (
    <BottomSheetModal
      ref={modal}
      onDismiss={handleDismiss}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      handleComponent={null}
      backgroundComponent={SheetBackground}
      backdropComponent={isDirty ? InertBackdrop : ClosingBackdrop}
      enablePanDownToClose={!isDirty}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      topInset={insets.top + SPACE.xl}
      style={{ marginHorizontal: Math.max(0, (width - LAYOUT.contentWidth) / 2) }}
    >
      <BottomSheetScrollView
        ref={scrollViewRef}
        testID="sheet"
        keyboardShouldPersistTaps="handled"
        stickyHeaderIndices={[0]}
      >
        <View style={styles.background}>
          <View style={styles.header}>
            <View style={styles.titles}>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {subtitle ? (
                <Text variant="caption" color="textMuted">
                  {subtitle}
                </Text>
              ) : null}
            </View>
            <IconButton icon={X} label={translate('common.close')} onPress={requestClose} />
          </View>
          {pinned}
        </View>
        <View
          ref={contentRef}
          collapsable={false}
          style={[styles.content, { paddingBottom: insets.bottom + SPACE.lg }, isOpen ? null : styles.closing]}
        >
          <SheetContext value={{ requestClose, scrollToFocusedField }}>{children}</SheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** Closes the sheet that it is in, asking first if there is unsaved input. */
export function SheetCloseButton({ label }: { label: string }): ReactElement {
  const sheet = use(SheetContext);
  return <Button label={label} onPress={() => sheet?.requestClose()} />;
}

const useStyles = createStyles((colors) => ({
  background: { backgroundColor: colors.background, borderTopLeftRadius: 2 * RADIUS, borderTopRightRadius: 2 * RADIUS },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACE.sm,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
  },
  titles: { flex: 1 },
  content: { gap: SPACE.md, padding: SPACE.lg },
  // A second tap on Save must not reach a sheet that is sliding away.
  closing: { pointerEvents: 'none' },
}));
