import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from './Text';
import { RADIUS, SPACE, type Tone, TONE_COLORS, useColors } from './theme';

const TONE_ICONS = { neutral: Info, warning: TriangleAlert, error: CircleAlert, success: CircleCheck };

type BannerProps = { message: string; tone?: Tone; children?: ReactNode; testID?: string };

export function Banner({ message, tone = 'neutral', children, testID }: BannerProps): ReactElement {
  const colors = useColors();
  const { ink, ground } = TONE_COLORS[tone];
  return (
    <View
      testID={testID}
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: colors[ground] }]}
    >
      <Icon icon={TONE_ICONS[tone]} color={ink} size={19} />
      <View style={styles.body}>
        <Text variant="label" color={ink}>
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS,
  },
  body: { flex: 1, gap: SPACE.sm },
});
