import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useEntitlement } from '@/contexts/EntitlementContext';
import { useLocale } from '@/contexts/SettingsContext';
import { useStore } from '@/contexts/StoreContext';
import { useAction } from '@/hooks/useAction';
import { dismissTrialNotice, TRIAL_DAY_COUNT } from '@/lib/billing';
import { createStyles, IconButton, SPACE, Text, Touchable } from '../ui';

/** Announces the trial until it is dismissed. Place it under a list, so that no row moves when it appears. */
export function TrialNotice(): ReactNode {
  const { translate } = useLocale();
  const styles = useStyles();
  const store = useStore();
  const entitlement = useEntitlement().data;
  const dismiss = useAction('free', () => dismissTrialNotice(store));
  if (entitlement?.status !== 'trial' || entitlement.noticeDismissedAtMs !== null) return null;
  return (
    <View testID="trial-notice" style={styles.notice}>
      <Touchable style={styles.texts} onPress={() => router.navigate('/purchases')}>
        <Text variant="strong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {translate('billing.noticeTitle', { dayCount: TRIAL_DAY_COUNT })}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {translate('billing.noticeMessage')}
        </Text>
      </Touchable>
      <IconButton icon={X} label={translate('billing.dismissNotice')} onPress={() => dismiss.run()} />
    </View>
  );
}

/** The notice does not scroll, so it may not grow until it hides the list. */
const MAX_FONT_SCALE = 1.3;

const useStyles = createStyles((colors) => ({
  notice: { flexDirection: 'row', backgroundColor: colors.pressed, borderTopWidth: 2, borderColor: colors.accent },
  texts: { flex: 1, paddingVertical: SPACE.sm, paddingLeft: SPACE.lg },
}));
