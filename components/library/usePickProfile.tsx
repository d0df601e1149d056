import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useShowDialog } from '@/contexts/DialogContext';
import { useLocale } from '@/contexts/SettingsContext';
import { useRecordRecentProfile } from '@/hooks/library/useProfileBookmarks';
import type { Profile } from '@/lib/profiles';
import { Button, SPACE, Text } from '../ui';
import { ProfileSearch } from './ProfileSearch';

function ProfilePicker({ onClose }: { onClose: (profile?: Profile) => void }): ReactElement {
  const { translate } = useLocale();
  const { height } = useWindowDimensions();
  return (
    // On Android a modal is outside the app's gesture root.
    <GestureHandlerRootView style={{ height, flexShrink: 1 }}>
      <Text role="heading" variant="heading" style={styles.padded}>
        {translate('library.chooseProfile')}
      </Text>
      <ProfileSearch onSelect={onClose} />
      <View style={styles.padded}>
        <Button label={translate('common.cancel')} onPress={onClose} />
      </View>
    </GestureHandlerRootView>
  );
}

/** Opens the profile search in a dialog. Resolves to undefined if it is dismissed. */
export function usePickProfile(): () => Promise<Profile | undefined> {
  const showDialog = useShowDialog();
  const recordRecent = useRecordRecentProfile();
  return async () => {
    const profile = await showDialog<Profile>((close) => <ProfilePicker onClose={close} />);
    if (profile) recordRecent(profile.id);
    return profile;
  };
}

const styles = StyleSheet.create({ padded: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md } });
