import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLocale } from '@/contexts/SettingsContext';
import type { Solution } from '@/lib/calc/calculation';
import { formatSource, formatWorking } from '@/lib/calc/formatWorking';
import { Collapsible, createStyles, SPACE, Text } from '../ui';

type WorkingProps = { solution: Pick<Solution<unknown>, 'working' | 'source'> };

function WorkingSteps({ solution }: WorkingProps): ReactElement {
  const { translate, formatter } = useLocale();
  const styles = useStyles();
  return (
    <View testID="working">
      {formatWorking(solution.working, formatter, translate).map(
        ({ symbol, label, formula, substitution, result }, index) => (
          <View key={index} accessible style={styles.step}>
            <View style={styles.firstLine}>
              <Text style={styles.text}>{`${symbol} = ${formula ?? result}`}</Text>
              {label ? (
                <Text variant="caption" color="textMuted" style={styles.text}>
                  {label}
                </Text>
              ) : null}
            </View>
            {formula && substitution !== formula && substitution !== result ? <Text>{`= ${substitution}`}</Text> : null}
            {formula ? <Text variant="strong">{`= ${result}`}</Text> : null}
          </View>
        ),
      )}
      <Text variant="caption" color="textMuted" style={styles.step}>
        {formatSource(solution.source, translate)}
      </Text>
    </View>
  );
}

/** Each formula, the user's values in it, the result and the source. */
export function WorkingPanel({ solution }: WorkingProps): ReactElement {
  const { translate } = useLocale();
  return (
    <Collapsible title={translate('working.title')}>
      <WorkingSteps solution={solution} />
    </Collapsible>
  );
}

const useStyles = createStyles((colors) => ({
  step: { paddingVertical: SPACE.sm, borderTopWidth: 1, borderColor: colors.divider },
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  text: { maxWidth: '100%' },
}));
