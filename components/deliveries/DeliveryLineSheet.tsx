import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { type Control, Controller, useForm } from 'react-hook-form';
import { useLocale } from '@/contexts/SettingsContext';
import type { DeliveryDraft } from '@/hooks/deliveries/useDeliveryDraft';
import { getProfile, GRADES } from '@/lib/profiles';
import { LINE_LIMITS } from '@/lib/projects';
import { type DeliveryLine, type DeliveryLineInput, getDeliveryLineSchema } from '@/lib/scan/deliveries';
import { ProfileField } from '../library/ProfileField';
import { Button, CountField, LengthField, Row, SelectField, Sheet, type SheetControl } from '../ui';

function ProfileFields({ line, control }: { line: DeliveryLine; control: Control<DeliveryLineInput> }): ReactElement {
  const { translate, formatter } = useLocale();
  const gradeTexts = new Set(['', line.gradeText, ...GRADES.map((grade) => grade.code)]);
  const gradeOptions = [...gradeTexts].map((value) => ({
    value,
    label: value || translate('deliveries.gradeNotStated'),
  }));
  const lengthError = translate('field.range', {
    min: formatter.formatLength(LINE_LIMITS.minLengthMm),
    max: formatter.formatLength(LINE_LIMITS.maxLengthMm),
  });
  return (
    <>
      <Controller
        control={control}
        name="profileId"
        render={({ field, fieldState }) => (
          <ProfileField
            value={field.value ? getProfile(field.value) : undefined}
            onChange={({ id }) => field.onChange(id)}
            error={fieldState.error ? translate('field.empty') : undefined}
          />
        )}
      />
      <Controller
        control={control}
        name="gradeText"
        render={({ field: { value, onChange } }) => (
          <SelectField label={translate('common.grade')} options={gradeOptions} value={value} onChange={onChange} />
        )}
      />
      <Controller
        control={control}
        name="lengthMm"
        render={({ field, fieldState }) => (
          <LengthField
            {...field}
            label={translate('common.length')}
            error={fieldState.error ? lengthError : undefined}
          />
        )}
      />
    </>
  );
}

type DeliveryLineSheetProps = SheetControl & { line: DeliveryLine; draft: DeliveryDraft };

/** Changes only the draft. Confirming a line clears its doubtful mark. */
export function DeliveryLineSheet({ line, draft, ...control }: DeliveryLineSheetProps): ReactElement {
  const { translate } = useLocale();
  const form = useForm<DeliveryLineInput>({
    defaultValues: line,
    resolver: standardSchemaResolver(getDeliveryLineSchema(line)),
  });
  const isInDraft = draft.delivery.lines.some(({ id }) => id === line.id);
  const submit = form.handleSubmit((values) => {
    draft.upsertLine({ ...line, ...values, isUncertain: false });
    control.onClose();
  });
  const removeAndClose = (): void => {
    draft.removeLines([line.id]);
    control.onClose();
  };
  const quantityError = translate('field.wholeRange', { min: 1, max: LINE_LIMITS.maxQuantity });

  return (
    <Sheet
      {...control}
      title={translate('deliveries.line')}
      subtitle={line.scannedName ? translate('deliveries.readAs', { text: line.scannedName }) : undefined}
      isDirty={form.formState.isDirty}
    >
      {line.plateIndex === null ? <ProfileFields line={line} control={form.control} /> : null}
      <Controller
        control={form.control}
        name="quantity"
        render={({ field, fieldState }) => (
          <CountField
            {...field}
            label={translate('common.quantity')}
            onSubmit={submit}
            error={fieldState.error ? quantityError : undefined}
          />
        )}
      />
      <Row>
        {isInDraft ? (
          <Button variant="danger" icon={Trash} label={translate('common.delete')} onPress={removeAndClose} />
        ) : null}
        <Button variant="primary" label={translate('common.done')} onPress={submit} />
      </Row>
    </Sheet>
  );
}
