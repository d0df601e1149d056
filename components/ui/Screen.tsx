import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '@/contexts/SettingsContext';
import { IconButton } from './Button';
import { navigateBack } from './navigation';
import { Text } from './Text';
import { createStyles, LAYOUT, SPACE } from './theme';

export type ScreenProps = {
  title: string;
  subtitle?: string;
  /** A tab has no back button, and the tab bar takes the bottom inset. */
  isTab?: boolean;
  /** Room for a `SplitView`. */
  isWide?: boolean;
  /** `fill` is for content that scrolls or pans by itself, such as a list or a canvas. */
  layout?: 'scroll' | 'fill';
  /** Icon buttons on the right of the title. */
  actions?: ReactNode;
  /** Stays in view under the title: a readout or a banner. */
  pinned?: ReactNode;
  /** Stays in view at the bottom: the main action. */
  footer?: ReactNode;
  children: ReactNode;
};

const MAX_TITLE_FONT_SCALE = 1.3;
/** Keeps a field's error and key row above the keyboard too. */
const KEYBOARD_CLEARANCE = 110;
/** On a short screen, more would push the field under the pinned area. */
const SHORT_SCREEN = { maxHeight: 700, keyboardClearance: 56 };

/** Owns the insets, the title, the keyboard and scrolling. */
export function Screen({
  title,
  subtitle,
  isTab,
  isWide,
  layout = 'scroll',
  actions,
  pinned,
  footer,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { translate } = useLocale();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const insetStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTab ? 0 : insets.bottom,
  };
  const widthStyle = [styles.centered, { maxWidth: isWide ? LAYOUT.wideContentWidth : LAYOUT.contentWidth }];
  return (
    <View style={[styles.screen, insetStyle]}>
      <View style={widthStyle}>
        <View style={styles.header}>
          {isTab ? null : <IconButton icon={ArrowLeft} label={translate('common.back')} onPress={navigateBack} />}
          <View style={[styles.fill, isTab ? styles.tabTitle : null]}>
            <Text
              role="heading"
              variant={isTab ? 'title' : 'heading'}
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" color="textMuted" numberOfLines={2} maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {actions}
        </View>
        {pinned}
      </View>
      {layout === 'fill' ? (
        <View style={[styles.fill, widthStyle]}>{children}</View>
      ) : (
        <KeyboardAwareScrollView
          tabIndex={0}
          style={styles.fill}
          bottomOffset={height < SHORT_SCREEN.maxHeight ? SHORT_SCREEN.keyboardClearance : KEYBOARD_CLEARANCE}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
        >
          <View style={[styles.content, widthStyle]}>{children}</View>
        </KeyboardAwareScrollView>
      )}
      {footer ? (
        <View style={styles.footerBar}>
          <View style={[styles.footer, widthStyle]}>{footer}</View>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  centered: { width: '100%', alignSelf: 'center' },
  fill: { flex: 1 },
  header: { minHeight: 56, flexDirection: 'row', alignItems: 'center', padding: SPACE.xs },
  tabTitle: { paddingLeft: SPACE.md },
  content: { gap: SPACE.lg, padding: SPACE.lg, paddingBottom: SPACE.xl },
  footerBar: { borderTopWidth: 1, borderColor: colors.divider },
  footer: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
}));
