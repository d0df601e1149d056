import type { ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { bindNumberValue, type ValueBinding } from '@/hooks/tools/useCalculator';
import { useTranslatedOptions } from '@/hooks/tools/useTranslatedOptions';
import { formatAngle, getSlopeDeg, type Slope, SLOPE_ENTRIES, switchSlopeEntry } from '@/lib/tools';
import { AngleField, Chip, Column, LengthField, Row, Segmented } from '../ui';

/** The narrowest field that fits a number, its unit and the sign button. */
export const SIGNED_FIELD_WIDTH = 160;

type SlopeFieldProps = ValueBinding<Slope> & {
  /** Offered with one tap, so that the slope of a stair is typed in one tool only. */
  lastSlope: Slope | null;
};

/** A slope, as an angle or as rise and run. */
export function SlopeField({
  value: slope,
  onChange,
  lastSlope,
  label,
  error,
  ...focusHandlers
}: SlopeFieldProps): ReactElement {
  const { translate, formatter } = useLocale();
  const translateOptions = useTranslatedOptions();
  return (
    <Column gap="sm">
      <Row minCellWidth={SIGNED_FIELD_WIDTH}>
        <Segmented
          label={translate('tools.slopeEntry', { label })}
          options={translateOptions(SLOPE_ENTRIES, (entry) => `tools.${entry}`)}
          value={slope.entry}
          onChange={(entry) => onChange(switchSlopeEntry(slope, entry))}
        />
        {slope.entry === 'angle' ? (
          <AngleField
            isSigned
            label={label}
            error={error}
            {...focusHandlers}
            {...bindNumberValue(slope.angleDeg, (angleDeg) => onChange({ ...slope, angleDeg }))}
          />
        ) : null}
      </Row>
      {slope.entry === 'riseAndRun' ? (
        <Row minCellWidth={SIGNED_FIELD_WIDTH}>
          <LengthField
            isSigned
            label={translate('tools.labelled', { label, text: translate('tools.rise') })}
            error={Number.isNaN(slope.riseMm) ? error : undefined}
            {...focusHandlers}
            {...bindNumberValue(slope.riseMm, (riseMm) => onChange({ ...slope, riseMm }))}
          />
          <LengthField
            label={translate('tools.labelled', { label, text: translate('tools.run') })}
            error={Number.isNaN(slope.riseMm) ? undefined : error}
            {...focusHandlers}
            {...bindNumberValue(slope.runMm, (runMm) => onChange({ ...slope, runMm }))}
          />
        </Row>
      ) : null}
      {lastSlope && getSlopeDeg(lastSlope) !== getSlopeDeg(slope) ? (
        <Chip
          text={translate('tools.lastSlope', { angle: formatAngle(getSlopeDeg(lastSlope), formatter) })}
          onPress={() => onChange(lastSlope)}
        />
      ) : null}
    </Column>
  );
}
