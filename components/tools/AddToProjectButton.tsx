import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import type { ValueBinding } from '@/hooks/tools/useCalculator';
import { useAction } from '@/hooks/useAction';
import { useSheet } from '@/hooks/useSheet';
import type { Profile } from '@/lib/profiles';
import { applyMemberProfile, findMemberProfile, type Member, type Piece } from '@/lib/tools';
import { usePickProfile } from '../library/usePickProfile';
import { Button } from '../ui';
import { AddPiecesSheet } from './AddPiecesSheet';

type ProfileSetter = (profile: Profile) => void;
type AddToProjectButtonProps = {
  /** Undefined while the input is rejected. */
  pieces: Piece[] | undefined;
  /** One for each member that has no profile, since its size was typed. */
  profileSetters?: ProfileSetter[];
  variant?: 'primary' | 'secondary';
};

export function listProfileSetters(members: ValueBinding<Member>[]): ProfileSetter[] {
  return members
    .filter((member) => !findMemberProfile(member.value))
    .map((member) => (profile) => member.onChange(applyMemberProfile(member.value, profile)));
}

/** Asks first for the profile of a member whose size was typed. The pieces then follow that profile's size. */
export function AddToProjectButton({
  pieces = [],
  profileSetters = [],
  variant = 'primary',
}: AddToProjectButtonProps): ReactElement {
  const { translate } = useLocale();
  const pickProfile = usePickProfile();
  const sheet = useSheet();
  const openSheet = useAction('paid', async () => {
    for (const setProfile of profileSetters) {
      const profile = await pickProfile();
      if (!profile) return;
      setProfile(profile);
    }
    sheet.open();
  });
  return (
    <>
      <Button
        variant={variant}
        icon={Plus}
        label={translate('tools.addToProject')}
        isDisabled={pieces.length === 0}
        onPress={openSheet.run}
      />
      {sheet.openCount > 0 ? (
        <AddPiecesSheet key={sheet.openCount} pieces={pieces} isOpen={sheet.isOpen} onClose={sheet.close} />
      ) : null}
    </>
  );
}
