import { buildCalendar, fromDateId, toDateId } from '@marceloterreiro/flash-calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useLocale, useSettings } from '@/contexts/SettingsContext';
import { formatCalendarDate } from '@/lib/requests';
import { createStyles, IconButton, RADIUS, Text, TOUCH_TARGET, Touchable } from '../../ui';

/** Dates are YYYY-MM-DD. */
type MonthCalendarProps = { minDate: string; selectedDate: string | null; onSelect: (date: string) => void };

/** Seven columns must fit at any text size. */
const MAX_FONT_SCALE = 1.4;

export function MonthCalendar({ minDate, selectedDate, onSelect }: MonthCalendarProps): ReactElement {
  const styles = useStyles();
  const { translate, formatter } = useLocale();
  const { language, units } = useSettings();
  const [month, setMonth] = useState(
    fromDateId(selectedDate !== null && selectedDate > minDate ? selectedDate : minDate),
  );
  const { calendarRowMonth, weekDaysList, weeksList } = buildCalendar({
    calendarMonthId: toDateId(month),
    calendarMinDateId: minDate,
    calendarFormatLocale: language,
    calendarFirstDayOfWeek: units === 'imperial' ? 'sunday' : 'monday',
  });
  const shiftMonth = (monthCount: number): void =>
    setMonth(new Date(month.getFullYear(), month.getMonth() + monthCount));
  return (
    <View>
      <View style={styles.row}>
        <IconButton icon={ChevronLeft} label={translate('requests.previousMonth')} onPress={() => shiftMonth(-1)} />
        <Text variant="strong" aria-live="polite" style={styles.centered}>
          {calendarRowMonth}
        </Text>
        <IconButton icon={ChevronRight} label={translate('requests.nextMonth')} onPress={() => shiftMonth(1)} />
      </View>
      <View aria-hidden style={styles.row}>
        {weekDaysList.map((weekDay, index) => (
          <Text key={index} variant="label" color="textMuted" style={styles.centered}>
            {weekDay}
          </Text>
        ))}
      </View>
      {weeksList.map((days, weekIndex) => (
        <View key={weekIndex} style={styles.row}>
          {days.map(({ id, date, isDifferentMonth, isDisabled }) =>
            isDifferentMonth ? (
              <View key={id} style={styles.day} />
            ) : (
              <Touchable
                key={id}
                role="radio"
                aria-label={formatCalendarDate(id, formatter)}
                aria-checked={id === selectedDate}
                disabled={isDisabled}
                onPress={() => onSelect(id)}
                style={[styles.day, id === selectedDate ? styles.selected : null]}
              >
                <Text color={id === selectedDate ? 'surface' : 'text'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
                  {date.getDate()}
                </Text>
              </Touchable>
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  centered: { flex: 1, textAlign: 'center' },
  day: { flex: 1, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS },
  selected: { backgroundColor: colors.text },
}));
