import Diff from 'lucide-react-native/icons/diff';
import { type ReactElement, useMemo, useState } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { useStableCallback } from '@/hooks/useStableCallback';
import { applyImperialKey, INCH_FRACTION_KEYS, type ParseResult } from '@/lib/units';
import { IconButton } from '../Button';
import { Chip, ChipRow } from '../Chips';
import { Text } from '../Text';
import { SPACE } from '../theme';
import { type FieldProps, TextField } from './TextField';

/** `value` is in the stored, metric unit. An empty field gives null, and unreadable text gives NaN. */
export type NumericFieldProps = FieldProps & {
  value: number | null;
  onChange: (value: number | null) => void;
  placeholder?: string;
  /** What an empty field gives instead of null. */
  emptyValue?: number;
  /** Adds a sign button, since the decimal keypad has no minus. */
  isSigned?: boolean;
};

type NumberFieldProps = NumericFieldProps & {
  parse: (text: string) => ParseResult;
  format: (value: number) => string;
  /** Shows how typed text was read, where that is not obvious. */
  describeReading?: (text: string, value: number) => string | undefined;
  example: string;
  unitSymbol?: string;
  isWholeNumber?: boolean;
  hasImperialKeys?: boolean;
};

function ImperialKeys({ onKey }: { onKey: (key: string) => void }): ReactElement {
  const { translate } = useLocale();
  return (
    <ChipRow>
      <Chip text="ft ′" aria-label={translate('field.feet')} onPress={() => onKey("'")} />
      <Chip text="in ″" aria-label={translate('field.inches')} onPress={() => onKey('"')} />
      {INCH_FRACTION_KEYS.map((fraction) => (
        <Chip key={fraction} text={fraction} onPress={() => onKey(fraction)} />
      ))}
    </ChipRow>
  );
}

/**
 * Keeps the typed text and reports its number. It reports nothing until the user types,
 * so an untouched value stays exact, whatever the display rounds it to.
 */
export function NumberField(props: NumberFieldProps): ReactElement {
  const {
    value,
    onChange,
    parse,
    format,
    describeReading,
    example,
    unitSymbol,
    isSigned,
    isWholeNumber,
    hasImperialKeys,
    emptyValue = null,
    ...fieldProps
  } = props;
  const { translate } = useLocale();
  const [draft, setDraft] = useState<{ text: string; value: number | null } | null>(null);
  const [isTyping, setIsTyping] = useState(false);
  const [isUsingKeyRow, setIsUsingKeyRow] = useState(false);

  // A value that was set from outside replaces the typed text.
  const typedText = draft && Object.is(draft.value, value) ? draft.text : undefined;
  const text = typedText ?? (value === null || Number.isNaN(value) ? '' : format(value));
  const reading = typedText === undefined ? undefined : parse(typedText);

  const changeText = (nextText: string): void => {
    const parsed = parse(nextText);
    const unreadableValue = nextText.trim() === '' ? emptyValue : Number.NaN;
    const nextValue = parsed.ok ? parsed.value : unreadableValue;
    setDraft({ text: nextText, value: nextValue });
    setIsTyping(true);
    onChange(nextValue);
  };
  const applyKey = useStableCallback((key: string): void => {
    changeText(applyImperialKey(text, key));
    setIsUsingKeyRow(true);
  });
  const imperialKeys = useMemo(() => <ImperialKeys onKey={applyKey} />, [applyKey]);
  const handleBlur = (): void => {
    setIsTyping(false);
    fieldProps.onBlur?.();
  };

  // Half-typed text such as "3 1/" is not an error yet.
  const isUnreadable =
    reading?.ok === false && reading.error !== 'empty' && (!isTyping || fieldProps.error !== undefined);
  const parseError = isUnreadable
    ? translate(reading.error === 'ambiguous' ? 'field.ambiguous' : 'field.invalidNumber', { text, example })
    : undefined;
  const hasOwnUnit = /[a-z'"’”°]/i.test(text);

  return (
    <TextField
      {...fieldProps}
      value={text}
      onChange={changeText}
      onBlur={handleBlur}
      error={parseError ?? fieldProps.error}
      hint={(reading?.ok ? describeReading?.(text, reading.value) : undefined) ?? fieldProps.hint}
      inputMode={isWholeNumber ? 'numeric' : 'decimal'}
      enterKeyHint="done"
      autoCorrect={false}
      selectTextOnFocus={!isUsingKeyRow}
      keyRow={hasImperialKeys ? imperialKeys : null}
      trailing={
        <>
          {unitSymbol && !hasOwnUnit ? (
            <Text color="textMuted" style={{ paddingRight: isSigned ? 0 : SPACE.md }}>
              {unitSymbol}
            </Text>
          ) : null}
          {isSigned ? (
            <IconButton
              icon={Diff}
              color="textMuted"
              label={translate('field.toggleSign', { label: fieldProps.label })}
              onPress={() => changeText(text.startsWith('-') ? text.slice(1) : `-${text}`)}
            />
          ) : null}
        </>
      }
    />
  );
}
