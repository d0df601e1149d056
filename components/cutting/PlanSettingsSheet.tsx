import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { type Control, Controller, useFieldArray, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '@/contexts/SettingsContext';
import {
  formatProfileAndGrade,
  getProfileStock,
  PLAN_LIMITS,
  type PlanSettings,
  planSettingsSchema,
  type ProfileAndGrade,
  setProfileStock,
} from '@/lib/cutting';
import { Button, CountField, IconButton, Row, Sheet, type SheetControl, SPACE, SwitchRow, Text } from '../ui';
import { BoundedLengthField } from './BoundedLengthField';

function StockFields({ control }: { control: Control<PlanSettings> }): ReactElement {
  const { translate } = useLocale();
  const { fields, append, remove } = useFieldArray({ control, name: 'stock' });
  const { minStockMm, maxStockMm, maxStockCount, maxStockLengthCount } = PLAN_LIMITS;
  return (
    <>
      {fields.map(({ id }, index) => {
        const suffix = fields.length > 1 ? ` ${index + 1}` : '';
        const lengthLabel = translate('common.length') + suffix;
        return (
          <View key={id} style={styles.stockRow}>
            <View style={styles.stockFields}>
              <Row minCellWidth={105}>
                <BoundedLengthField
                  control={control}
                  name={`stock.${index}.lengthMm`}
                  label={lengthLabel}
                  minMm={minStockMm}
                  maxMm={maxStockMm}
                />
                <Controller
                  control={control}
                  name={`stock.${index}.count`}
                  render={({ field, fieldState }) => (
                    <CountField
                      {...field}
                      label={translate('cutting.available') + suffix}
                      placeholder={translate('cutting.unlimited')}
                      error={
                        fieldState.error ? translate('field.wholeRange', { min: 1, max: maxStockCount }) : undefined
                      }
                    />
                  )}
                />
              </Row>
            </View>
            {fields.length > 1 ? (
              <View style={styles.removeButton}>
                <IconButton
                  icon={Trash}
                  color="textMuted"
                  label={translate('common.deleteNamed', { name: lengthLabel })}
                  onPress={() => remove(index)}
                />
              </View>
            ) : null}
          </View>
        );
      })}
      {fields.length < maxStockLengthCount ? (
        <Button
          icon={Plus}
          label={translate('cutting.addStockLength')}
          onPress={() => append({ lengthMm: Number.NaN, count: null })}
        />
      ) : null}
    </>
  );
}

function SawFields({ control }: { control: Control<PlanSettings> }): ReactElement {
  const { translate } = useLocale();
  return (
    <>
      <Text variant="caption" color="textMuted">
        {translate('cutting.stockHint')}
      </Text>
      <Row>
        <BoundedLengthField
          control={control}
          name="kerfMm"
          kind="size"
          label={translate('cutting.kerf')}
          minMm={0}
          maxMm={PLAN_LIMITS.maxKerfMm}
        />
        <BoundedLengthField
          control={control}
          name="trimMm"
          kind="size"
          emptyValue={0}
          label={translate('cutting.trim')}
          hint={translate('cutting.trimHint')}
          minMm={0}
          maxMm={PLAN_LIMITS.maxTrimMm}
        />
      </Row>
      <Controller
        control={control}
        name="usesOffcuts"
        render={({ field }) => (
          <SwitchRow label={translate('cutting.useOffcuts')} value={field.value} onChange={field.onChange} />
        )}
      />
    </>
  );
}

type PlanSettingsSheetProps = SheetControl & {
  settings: PlanSettings;
  /** With a profile, the sheet edits only the stock lengths of that profile. */
  profile: ProfileAndGrade | undefined;
  onApply: (settings: PlanSettings) => void;
};

export function PlanSettingsSheet({
  settings,
  profile,
  onApply,
  ...sheetControl
}: PlanSettingsSheetProps): ReactElement {
  const locale = useLocale();
  const { translate } = locale;
  const form = useForm<PlanSettings>({
    defaultValues: profile ? { ...settings, stock: getProfileStock(settings, profile) } : settings,
    resolver: standardSchemaResolver(planSettingsSchema),
    mode: 'onTouched',
  });
  const applySettings = form.handleSubmit((values) => {
    onApply(profile ? setProfileStock(settings, profile, values.stock) : values);
    sheetControl.onClose();
  });
  return (
    <Sheet
      {...sheetControl}
      title={translate(profile ? 'cutting.stockLengths' : 'cutting.stockAndSaw')}
      subtitle={profile ? formatProfileAndGrade(profile, locale) : undefined}
      isDirty={form.formState.isDirty}
    >
      <StockFields control={form.control} />
      {profile ? null : <SawFields control={form.control} />}
      <Button variant="primary" label={translate('cutting.apply')} onPress={applySettings} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stockRow: { flexDirection: 'row' },
  stockFields: { flex: 1 },
  // Level with the inputs, under their labels.
  removeButton: { paddingTop: SPACE.xl },
});
