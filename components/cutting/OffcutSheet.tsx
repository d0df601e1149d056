import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Controller, useController, useForm } from 'react-hook-form';
import { useLocale } from '@/contexts/SettingsContext';
import { useStore } from '@/contexts/StoreContext';
import { useSubmit } from '@/hooks/useSubmit';
import {
  addOffcut,
  type Offcut,
  OFFCUT_LIMITS,
  type OffcutInput,
  offcutInputSchema,
  updateOffcut,
} from '@/lib/cutting';
import { getProfile } from '@/lib/profiles';
import { ProfileField } from '../library/ProfileField';
import { GradeField } from '../projects/GradeField';
import { Button, FormQuantityField, FormTextField, Row, Sheet, type SheetControl } from '../ui';
import { BoundedLengthField } from './BoundedLengthField';
import { useDeleteOffcut } from './useDeleteOffcut';

/** Edits a stored offcut, or adds one that starts from the given input. */
export function OffcutSheet({
  offcut,
  ...sheetControl
}: SheetControl & { offcut: Offcut | OffcutInput }): ReactElement {
  const store = useStore();
  const { translate } = useLocale();
  const form = useForm<OffcutInput>({
    defaultValues: offcut,
    resolver: standardSchemaResolver(offcutInputSchema),
    mode: 'onTouched',
  });
  const { control } = form;
  const profileField = useController({ control, name: 'profileId' }).field;
  const profile = getProfile(profileField.value);
  const { minLengthMm, maxLengthMm, maxQuantity, maxNoteLength } = OFFCUT_LIMITS;
  const isStored = 'id' in offcut;
  const deleteOffcut = useDeleteOffcut(sheetControl.onClose);
  const submit = useSubmit(form, 'paid', async (values) => {
    await (isStored ? updateOffcut(store, offcut.id, values) : addOffcut(store, values));
    sheetControl.onClose();
  });

  return (
    <Sheet
      {...sheetControl}
      title={translate(isStored ? 'offcuts.edit' : 'offcuts.add')}
      isDirty={form.formState.isDirty}
    >
      <ProfileField value={profile} onChange={({ id }) => profileField.onChange(id)} />
      <BoundedLengthField
        control={control}
        name="lengthMm"
        label={translate('common.length')}
        minMm={minLengthMm}
        maxMm={maxLengthMm}
      />
      <Row>
        <FormQuantityField control={control} name="quantity" max={maxQuantity} />
        <Controller
          control={control}
          name="gradeCode"
          render={({ field }) => <GradeField sizing={profile.sizing} value={field.value} onChange={field.onChange} />}
        />
      </Row>
      <FormTextField
        control={control}
        name="note"
        label={translate('offcuts.note')}
        invalidMessage={translate('field.tooLong', { max: maxNoteLength })}
        onSubmit={submit.run}
      />
      <Row>
        {isStored ? (
          <Button
            variant="danger"
            icon={Trash}
            label={translate('common.delete')}
            onPress={() => deleteOffcut.run(offcut)}
          />
        ) : null}
        <Button variant="primary" label={translate('common.save')} isBusy={submit.isPending} onPress={submit.run} />
      </Row>
    </Sheet>
  );
}
