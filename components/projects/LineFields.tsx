import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useLocale } from '@/contexts/SettingsContext';
import type { LineForm } from '@/hooks/projects/useLineForm';
import type { Profile } from '@/lib/profiles';
import { LINE_LIMITS } from '@/lib/projects';
import { FormQuantityField, FormTextField, LengthField, NO_VALUE, Readout, Row } from '../ui';
import { EndCutsField } from './EndCutsField';
import { GradeField } from './GradeField';

export function LineWeightReadout({ lineForm: { weight } }: { lineForm: LineForm }): ReactElement {
  const { translate, formatter } = useLocale();
  return (
    <Readout
      testID="line-mass"
      label={translate('common.weight')}
      value={weight ? formatter.formatQuantity(weight.result.massKg, 'kg') : NO_VALUE}
    />
  );
}

type LineFieldsProps = { lineForm: LineForm; profile: Profile; onSubmit: () => void };

export function LineFields({ lineForm: { form }, profile, onSubmit }: LineFieldsProps): ReactElement {
  const { translate, formatter } = useLocale();
  const { minLengthMm, maxLengthMm, maxQuantity, maxMarkLength } = LINE_LIMITS;
  const describeLengthError = (lengthMm: number): string =>
    lengthMm >= minLengthMm && lengthMm <= maxLengthMm
      ? translate('projects.endCutsCross')
      : translate('field.range', {
          min: formatter.formatLength(minLengthMm),
          max: formatter.formatLength(maxLengthMm),
        });
  return (
    <>
      <Controller
        control={form.control}
        name="lengthMm"
        render={({ field, fieldState }) => (
          <LengthField
            {...field}
            label={translate('common.length')}
            onSubmit={() => form.setFocus('quantity')}
            error={fieldState.error ? describeLengthError(field.value) : undefined}
          />
        )}
      />
      <Row>
        <FormQuantityField control={form.control} name="quantity" max={maxQuantity} onSubmit={onSubmit} />
        <FormTextField
          control={form.control}
          name="mark"
          label={translate('common.mark')}
          autoCorrect={false}
          onSubmit={onSubmit}
          invalidMessage={translate('field.tooLong', { max: maxMarkLength })}
        />
      </Row>
      <Controller
        control={form.control}
        name="gradeCode"
        render={({ field }) => <GradeField sizing={profile.sizing} value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={form.control}
        name="endCuts"
        rules={{ deps: 'lengthMm' }}
        render={({ field }) => <EndCutsField section={profile.section} value={field.value} onChange={field.onChange} />}
      />
    </>
  );
}
