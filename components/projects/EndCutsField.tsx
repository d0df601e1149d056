import type { ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import type { Section } from '@/lib/profiles';
import { type EndCut, type EndCuts, LINE_LIMITS } from '@/lib/projects';
import { AngleField, Collapsible, Row, Segmented, Text } from '../ui';
import { EndCutsSummary } from './LineRow';

const ENDS = [
  { index: 0, angleLabel: 'projects.startCut', sideLabel: 'projects.startSide' },
  { index: 1, angleLabel: 'projects.endCut', sideLabel: 'projects.endSide' },
] as const;

type EndCutsFieldProps = { section: Section; value: EndCuts; onChange: (endCuts: EndCuts) => void };

export function EndCutsField({ section, value, onChange }: EndCutsFieldProps): ReactElement {
  const { translate, formatter } = useLocale();
  const { maxSawAngleDeg } = LINE_LIMITS;
  const rangeError = translate('field.range', { min: `-${maxSawAngleDeg}°`, max: `${maxSawAngleDeg}°` });
  const isValid = ({ angleDeg }: EndCut): boolean => Math.abs(angleDeg) <= maxSawAngleDeg;
  const changeEnd = (index: 0 | 1, changes: Partial<EndCut>): void =>
    onChange(index === 0 ? [{ ...value[0], ...changes }, value[1]] : [value[0], { ...value[1], ...changes }]);
  const sideOptions = [
    { value: 'h', label: `h ${formatter.formatValue(section.heightMm, 'mm')}` },
    { value: 'b', label: `b ${formatter.formatValue(section.widthMm, 'mm')}` },
  ] as const;

  return (
    <Collapsible
      title={translate('projects.endCuts')}
      summary={
        value.every(isValid) ? (
          <EndCutsSummary endCuts={value} />
        ) : (
          <Text variant="label" color="error" style={{ flex: 2 }}>
            {rangeError}
          </Text>
        )
      }
    >
      {ENDS.map(({ index, angleLabel, sideLabel }) => (
        <Row key={index}>
          <AngleField
            isSigned
            label={translate(angleLabel)}
            placeholder="0"
            emptyValue={0}
            value={value[index].angleDeg}
            onChange={(angleDeg) => changeEnd(index, { angleDeg: angleDeg ?? 0 })}
            error={isValid(value[index]) ? undefined : rangeError}
          />
          <Segmented
            label={translate(sideLabel)}
            options={sideOptions}
            value={value[index].side}
            onChange={(side) => changeEnd(index, { side })}
          />
        </Row>
      ))}
      <Text variant="caption" color="textMuted">
        {translate('projects.endCutsHint')}
      </Text>
    </Collapsible>
  );
}
