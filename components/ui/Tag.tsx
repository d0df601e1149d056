import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { RADIUS, type Tone, TONE_COLORS, useColors } from './theme';

/** A short status beside a title. */
export function Tag({ text, tone = 'neutral' }: { text: string; tone?: Tone }): ReactElement {
  const colors = useColors();
  const { ink, ground } = TONE_COLORS[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[ground] }]}>
      <Text variant="label" color={ink}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { alignSelf: 'flex-start', maxWidth: '100%', paddingHorizontal: 6, paddingVertical: 2, borderRadius: RADIUS },
});
