import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '@/contexts/SettingsContext';
import { useFavourite, useRecordRecentProfile } from '@/hooks/library/useProfileBookmarks';
import { useSheet } from '@/hooks/useSheet';
import { findAdjacentSizes, formatProfileName, listProfileQualifiers, type Profile } from '@/lib/profiles';
import { AddLineSheet } from '../projects/AddLineSheet';
import { Button, IconButton, Readout, Screen, SPACE, SplitView } from '../ui';
import { ProfileFigures } from './ProfileFigures';
import { ProfileViewer } from './ProfileViewer';

export function ProfileScreen({ profile }: { profile: Profile }): ReactElement {
  const { translate, formatter } = useLocale();
  const { isFavourite, toggleFavourite } = useFavourite(profile);
  const addSheet = useSheet<Profile>();
  // Only the size that was opened counts as recent, not each one that the user steps past.
  const [openedProfileId] = useState(profile.id);
  const recordRecent = useRecordRecentProfile();
  useEffect(() => {
    recordRecent(openedProfileId);
  }, [recordRecent, openedProfileId]);
  const { previous, next } = findAdjacentSizes(profile);
  const showSize = (size?: Profile): void => router.setParams({ profileId: size?.id });

  return (
    <Screen
      isWide
      title={formatProfileName(profile, translate)}
      subtitle={listProfileQualifiers(profile, translate).join(' · ')}
      actions={
        <IconButton
          icon={Star}
          isFilled={isFavourite}
          color={isFavourite ? 'accentText' : 'text'}
          label={translate(isFavourite ? 'library.removeFavourite' : 'library.addFavourite')}
          onPress={toggleFavourite}
        />
      }
      pinned={
        <Readout
          testID="mass-per-length"
          label={translate('library.massPerLength')}
          value={formatter.formatQuantity(profile.massKgPerM, 'kg/m')}
          details={profile.standard ? [{ label: translate('library.standard'), value: profile.standard }] : []}
        />
      }
      footer={
        <View style={styles.footer}>
          <IconButton
            icon={ChevronLeft}
            label={translate('library.previousSize')}
            isDisabled={!previous}
            onPress={() => showSize(previous)}
          />
          <View style={styles.mainAction}>
            <Button
              variant="primary"
              icon={Plus}
              label={translate('library.addToList')}
              onPress={() => addSheet.open(profile)}
            />
          </View>
          <IconButton
            icon={ChevronRight}
            label={translate('library.nextSize')}
            isDisabled={!next}
            onPress={() => showSize(next)}
          />
        </View>
      }
    >
      <SplitView first={<ProfileViewer profile={profile} />} second={<ProfileFigures profile={profile} />} />
      <AddLineSheet sheet={addSheet} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, marginHorizontal: -SPACE.md },
  mainAction: { flex: 1 },
});
