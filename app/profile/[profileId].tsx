import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ProfileScreen } from '@/components/library/ProfileScreen';
import { NotFoundScreen } from '@/components/ui';
import { findProfile } from '@/lib/profiles';

export default function ProfileRoute(): ReactElement {
  const { profileId } = useLocalSearchParams<{ profileId: string }>();
  const profile = findProfile(profileId);
  return profile ? <ProfileScreen profile={profile} /> : <NotFoundScreen />;
}
