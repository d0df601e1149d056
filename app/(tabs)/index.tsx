import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { TrialNotice } from '@/components/billing/TrialNotice';
import { ProfileSearch } from '@/components/library/ProfileSearch';
import { Screen } from '@/components/ui';
import { useLocale } from '@/contexts/SettingsContext';
import type { Profile } from '@/lib/profiles';

function openProfile({ id }: Profile): void {
  router.navigate(`/profile/${id}`);
}

export default function LibraryRoute(): ReactElement {
  const { translate } = useLocale();
  return (
    <Screen isTab layout="fill" title={translate('tabs.library')}>
      <ProfileSearch onSelect={openProfile} />
      <TrialNotice />
    </Screen>
  );
}
