import { toDateId } from '@marceloterreiro/flash-calendar';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useShowDialog } from '@/contexts/DialogContext';
import { useServices } from '@/contexts/ServicesContext';
import { useLocale } from '@/contexts/SettingsContext';
import { formatCalendarDate } from '@/lib/requests';
import { Banner, Button, Column, DialogBody, Icon, PickerField, Row } from '../../ui';
import { MonthCalendar } from './MonthCalendar';

type RequestedDateFieldProps = { value: string | null; onChange: (date: string | null) => void };

export function RequestedDateField({ value, onChange }: RequestedDateFieldProps): ReactElement {
  const { translate, formatter } = useLocale();
  const { getTimeMs } = useServices();
  const showDialog = useShowDialog();
  const label = translate('requestDocument.requestedDate');
  const today = toDateId(new Date(getTimeMs()));
  const openCalendar = async (): Promise<void> => {
    Keyboard.dismiss();
    const date = await showDialog<string | null>((close) => (
      <DialogBody
        title={label}
        buttons={
          <Row>
            <Button label={translate('common.cancel')} onPress={close} />
            {value === null ? null : <Button label={translate('requests.noDate')} onPress={() => close(null)} />}
          </Row>
        }
      >
        <MonthCalendar minDate={today} selectedDate={value} onSelect={close} />
      </DialogBody>
    ));
    if (date !== undefined) onChange(date);
  };
  return (
    <Column gap="xs">
      <PickerField
        label={label}
        text={value === null ? translate('requests.noDate') : formatCalendarDate(value, formatter)}
        leading={<Icon icon={CalendarDays} color="textMuted" size={20} />}
        onPress={openCalendar}
      />
      {value !== null && value < today ? <Banner tone="warning" message={translate('requests.datePassed')} /> : null}
    </Column>
  );
}
