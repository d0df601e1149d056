import { type ReactElement, useState } from 'react';
import type { Profile } from '@/lib/profiles';
import { ProfileField } from '../library/ProfileField';

type RestrictedProfileFieldProps<Changes> = {
  label: string;
  value: Profile | undefined;
  /** Returns undefined for a profile of the wrong shape. */
  createValues: (profile: Profile) => Changes | undefined;
  wrongShapeError: string;
  onChange: (changes: Changes) => void;
};

/** Fills in a tool's sizes from a profile, if the tool supports its shape. */
export function RestrictedProfileField<Changes>({
  createValues,
  wrongShapeError,
  onChange,
  ...field
}: RestrictedProfileFieldProps<Changes>): ReactElement {
  const [isRejected, setIsRejected] = useState(false);
  const applyProfile = (profile: Profile): void => {
    const changes = createValues(profile);
    setIsRejected(!changes);
    if (changes) onChange(changes);
  };
  return <ProfileField {...field} error={isRejected ? wrongShapeError : undefined} onChange={applyProfile} />;
}
