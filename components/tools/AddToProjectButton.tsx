import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import type { ValueBinding } from '@/hooks/tools/useCalculator';
import { useAction } from '@/hooks/useAction';
import { useSheet } from '@/hooks/useSheet';
import { applyMemberProfile, findMemberProfile, type Member, type Piece } from '@/lib/tools';
import { usePickProfile } from '../library/usePickProfile';
import { Button } from '../ui';
import { AddPiecesSheet } from './AddPiecesSheet';

type AddToProjectButtonProps = {
  /** Undefined while the input is rejected. */
  pieces: Piece[] | undefined;
  /** The members that the pieces are cut from. */
  members: ValueBinding<Member>[];
};

/** Asks first for the profile of a member whose size was typed. The pieces then follow that profile's size. */
export function AddToProjectButton({ pieces = [], members }: AddToProjectButtonProps): ReactElement {
  const { translate } = useLocale();
  const pickProfile = usePickProfile();
  const sheet = useSheet();
  const openSheet = useAction('paid', async () => {
    for (const { value, onChange } of members.filter((member) => !findMemberProfile(member.value))) {
      const profile = await pickProfile();
      if (!profile) return;
      onChange(applyMemberProfile(value, profile));
    }
    sheet.open();
  });
  return (
    <>
      <Button
        variant="primary"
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
