import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useLocale } from '@/contexts/SettingsContext';
import { COLORS, RADIUS, SPACE } from '../ui';

/** On white in both themes, as it is on paper. */
export function LogoImage({ dataUri }: { dataUri: string }): ReactElement {
  const { translate } = useLocale();
  return (
    <View style={styles.frame}>
      <Image
        testID="logo"
        accessibilityLabel={translate('company.logo')}
        source={{ uri: dataUri }}
        resizeMode="contain"
        style={styles.image}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'flex-start', padding: SPACE.xs, borderRadius: RADIUS, backgroundColor: COLORS.light.surface },
  image: { width: 140, height: 56 },
});
