import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement, useCallback, useLayoutEffect, useRef } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { bindNumberValue, type Calculator } from '@/hooks/tools/useCalculator';
import { MAX_BEND_COUNT } from '@/lib/calc';
import { appendBend, type BendingValues, removeLastBend } from '@/lib/tools';
import { AngleField, Button, LengthField, Row, Text } from '../ui';

type ChangeItem = (name: 'legsMm' | 'bendAnglesDeg', index: number, value: number) => void;
type LegRowProps = Pick<Calculator<BendingValues>, 'bindFocus'> & {
  index: number;
  legMm: number;
  legError: string | undefined;
  /** Undefined for the last leg, which no bend follows. */
  angleDeg: number | undefined;
  angleError: string | undefined;
  onChange: ChangeItem;
};

/** Memoised, so that a keystroke renders one row however many bends there are. */
const LegRow = memo(function LegRow(props: LegRowProps): ReactElement {
  const { index, legMm, legError, angleDeg, angleError, onChange, bindFocus } = props;
  const { translate } = useLocale();
  return (
    <Row>
      <LengthField
        kind="size"
        label={translate('bending.leg', { number: index + 1 })}
        error={legError}
        {...bindFocus(`legsMm.${index}`)}
        {...bindNumberValue(legMm, (value) => onChange('legsMm', index, value))}
      />
      {angleDeg === undefined ? null : (
        <AngleField
          isSigned
          label={translate('bending.bend', { number: index + 1 })}
          error={angleError}
          {...bindFocus(`bendAnglesDeg.${index}`)}
          {...bindNumberValue(angleDeg, (value) => onChange('bendAnglesDeg', index, value))}
        />
      )}
    </Row>
  );
});

export function BentShapeFields({ calculator }: { calculator: Calculator<BendingValues> }): ReactElement {
  const { values, bindFocus, findError, changeValues } = calculator;
  const { translate } = useLocale();
  const bendCount = values.bendAnglesDeg.length;

  const latestCalculator = useRef(calculator);
  useLayoutEffect(() => {
    latestCalculator.current = calculator;
  });
  const changeItem = useCallback<ChangeItem>((name, index, value) => {
    const items = latestCalculator.current.values[name];
    latestCalculator.current.changeValues({
      [name]: items.map((item, itemIndex) => (itemIndex === index ? value : item)),
    });
  }, []);

  return (
    <>
      {values.legsMm.map((legMm, index) => (
        <LegRow
          key={index}
          index={index}
          legMm={legMm}
          legError={findError(`legsMm.${index}`)}
          angleDeg={values.bendAnglesDeg[index]}
          angleError={findError(`bendAnglesDeg.${index}`)}
          onChange={changeItem}
          bindFocus={bindFocus}
        />
      ))}
      <Row>
        <Button
          icon={Plus}
          label={translate('bending.addBend')}
          isDisabled={bendCount >= MAX_BEND_COUNT}
          onPress={() => changeValues(appendBend(values))}
        />
        <Button
          icon={Minus}
          label={translate('bending.removeBend')}
          isDisabled={bendCount <= 1}
          onPress={() => changeValues(removeLastBend(values))}
        />
      </Row>
      <Text variant="caption" color="textMuted">
        {translate('bending.shapeHint')}
      </Text>
    </>
  );
}
