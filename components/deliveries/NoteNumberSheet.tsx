import { type ReactElement, useState } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import type { DeliveryDraft } from '@/hooks/deliveries/useDeliveryDraft';
import { MAX_NOTE_NUMBER_LENGTH } from '@/lib/scan/deliveries';
import { Sheet, SheetCloseButton, type SheetControl, TextField } from '../ui';

/** Holds its own text: props reach a sheet's portal one render late, which would move the cursor. */
function NoteNumberField({ draft, onSubmit }: { draft: DeliveryDraft; onSubmit: () => void }): ReactElement {
  const { translate } = useLocale();
  const [text, setText] = useState(draft.delivery.noteNumber);
  const changeText = (nextText: string): void => {
    setText(nextText);
    draft.setNoteNumber(nextText);
  };
  return (
    <TextField
      label={translate('deliveries.noteNumber')}
      value={text}
      onChange={changeText}
      onSubmit={onSubmit}
      maxLength={MAX_NOTE_NUMBER_LENGTH}
      autoCorrect={false}
      autoFocus
    />
  );
}

/** In a sheet, since the keyboard would cover a field at the end of the list. */
export function NoteNumberSheet({ draft, ...control }: SheetControl & { draft: DeliveryDraft }): ReactElement {
  const { translate } = useLocale();
  return (
    <Sheet {...control} title={translate('scan.delivery')}>
      <NoteNumberField draft={draft} onSubmit={control.onClose} />
      <SheetCloseButton label={translate('common.done')} />
    </Sheet>
  );
}
