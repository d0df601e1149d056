import type { ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { parseAngleDeg, parseLengthMm, parseNumber } from '@/lib/units';
import { NumberField, type NumericFieldProps } from './NumberField';

const LENGTH_EXAMPLES_MM = {
  metric: { length: 1200.5, size: 2.5 },
  imperial: { length: 1917.7, size: 6.35 },
};

/** A `length` is read from a tape. A `size` is a small dimension, such as a wall or a kerf, in decimal inches when imperial. */
export function LengthField({
  kind = 'length',
  ...props
}: NumericFieldProps & { kind?: 'length' | 'size' }): ReactElement {
  const { formatter } = useLocale();
  const isImperial = formatter.units === 'imperial';
  const describeReading = (text: string, lengthMm: number): string | undefined => {
    const isPlain = isImperial ? kind === 'size' && !/m/i.test(text) : /^-?\d*([.,]\d{0,2})?$/.test(text.trim());
    const reading = kind === 'length' ? formatter.formatLength(lengthMm) : formatter.formatQuantity(lengthMm, 'mm');
    const repeatsText = reading.replace('"', '') === text.trim().replace('"', '');
    return isPlain || repeatsText ? undefined : `= ${reading}`;
  };
  return (
    <NumberField
      {...props}
      // Typed text means something else in the other unit system.
      key={formatter.units}
      parse={(text) => parseLengthMm(text, isImperial ? 'in' : 'mm', kind === 'length' ? 'thousands' : 'ambiguous')}
      format={(lengthMm) => formatter.formatLengthInput(lengthMm, kind)}
      describeReading={describeReading}
      example={formatter.formatLengthInput(LENGTH_EXAMPLES_MM[formatter.units][kind], kind)}
      unitSymbol={formatter.getUnitSymbol('mm')}
      hasImperialKeys={isImperial}
    />
  );
}

export function AngleField(props: NumericFieldProps): ReactElement {
  const { formatter } = useLocale();
  const formatAngle = (angleDeg: number): string => formatter.formatNumber(angleDeg, 2);
  return (
    <NumberField {...props} parse={parseAngleDeg} format={formatAngle} example={formatAngle(22.5)} unitSymbol="°" />
  );
}

export function CountField(props: NumericFieldProps): ReactElement {
  return (
    <NumberField
      {...props}
      parse={(text) => parseNumber(text, 'thousands')}
      format={String}
      example="12"
      isWholeNumber
    />
  );
}

type DecimalFieldProps = NumericFieldProps & {
  unitSymbol?: string;
  /** The shown number is the value times this. */
  displayFactor?: number;
  /** For values that can pass 1000, where "1.250" could be either reading. */
  allowsThousands?: boolean;
};

/** A plain number, such as a factor or a price. */
export function DecimalField({ displayFactor = 1, allowsThousands, ...props }: DecimalFieldProps): ReactElement {
  const { formatter } = useLocale();
  return (
    <NumberField
      {...props}
      parse={(text) => {
        const parsed = parseNumber(text, allowsThousands ? 'ambiguous' : 'decimal');
        return parsed.ok ? { ok: true, value: parsed.value / displayFactor } : parsed;
      }}
      format={(value) => formatter.formatNumber(value * displayFactor, 4)}
      example={formatter.formatNumber(0.45, 2)}
    />
  );
}
