import type { ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { formatFullProfileName, type Profile } from '@/lib/profiles';
import { PickerField } from '../ui';
import { SectionThumbnail } from './ProfileRow';
import { usePickProfile } from './usePickProfile';

type ProfileFieldProps = {
  value: Profile | undefined;
  onChange: (profile: Profile) => void;
  label?: string;
  error?: string;
};

export function ProfileField({ value, onChange, label, error }: ProfileFieldProps): ReactElement {
  const { translate } = useLocale();
  const pickProfile = usePickProfile();
  const openPicker = async (): Promise<void> => {
    const profile = await pickProfile();
    if (profile) onChange(profile);
  };
  return (
    <PickerField
      label={label ?? translate('common.profile')}
      text={value ? formatFullProfileName(value, translate) : translate('library.chooseProfile')}
      leading={value ? <SectionThumbnail profile={value} /> : null}
      error={error}
      onPress={openPicker}
    />
  );
}
