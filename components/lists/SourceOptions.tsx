import type { ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import type { ListImport } from '@/hooks/lists/useListImport';
import type { ColumnInference, NumberColumns } from '@/lib/lists';
import type { ImportedList } from '@/lib/lists/importSheet';
import { Banner, Button, Row, SelectField } from '../ui';
import { ImportStatus } from './ImportStatus';

type ColumnFieldsProps = { inference: ColumnInference; onChange: (columns: NumberColumns) => void };

function ColumnFields({ inference, onChange }: ColumnFieldsProps): ReactElement {
  const { translate } = useLocale();
  const { length, quantity, candidates, isAmbiguous } = inference;
  const options = candidates.map(({ index, samples }) => ({
    value: index,
    label: translate('lists.column', { number: index + 1 }),
    description: samples.join(' · '),
  }));
  // Choosing the other field's column swaps the two.
  return (
    <>
      {isAmbiguous ? <Banner tone="warning" message={translate('lists.columnsUnclear')} /> : null}
      <Row>
        <SelectField<number | null>
          label={translate('common.length')}
          options={options}
          value={length}
          onChange={(index) => onChange({ length: index, quantity: index === quantity ? length : quantity })}
        />
        <SelectField<number | null>
          label={translate('common.quantity')}
          options={[
            ...options.filter(({ value }) => quantity !== null || value !== length),
            { value: null, label: translate('lists.noColumn') },
          ]}
          value={quantity}
          onChange={(index) => onChange({ length: index === length ? quantity : length, quantity: index })}
        />
      </Row>
      {isAmbiguous ? (
        <Button label={translate('lists.confirmColumns')} onPress={() => onChange({ length, quantity })} />
      ) : null}
    </>
  );
}

type SourceOptionsProps = { list: ImportedList; listImport: ListImport; confirmReset: () => Promise<boolean> };

/** The choices that were made for the user while reading: the sheet, and columns that no header names. */
export function SourceOptions({ list, listImport, confirmReset }: SourceOptionsProps): ReactElement {
  const { translate } = useLocale();
  const selectSheet = async (sheetIndex: number): Promise<void> => {
    if (sheetIndex !== list.sheetIndex && (await confirmReset())) listImport.selectSheet(sheetIndex);
  };
  return (
    <>
      {list.sheets.length > 1 ? (
        <SelectField
          label={translate('lists.sheet', { number: list.sheetIndex + 1, total: list.sheets.length })}
          options={list.sheets.map(({ name }, index) => ({ value: index, label: name }))}
          value={list.sheetIndex}
          onChange={selectSheet}
        />
      ) : null}
      {list.inference ? <ColumnFields inference={list.inference} onChange={listImport.selectColumns} /> : null}
      <ImportStatus listImport={listImport} />
    </>
  );
}
