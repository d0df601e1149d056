import Square from 'lucide-react-native/icons/square';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLocale } from '@/contexts/SettingsContext';
import { formatLeftover, formatProfileAndGrade, type Pieces, type SawBar } from '@/lib/cutting';
import { drawEndCuts, formatEndCuts, hasMitre } from '@/lib/projects';
import { DrawingSvg } from '../drawing/DrawingView';
import { createStyles, Icon, SPACE, Text, Touchable } from '../ui';
import { BarDrawing } from './BarDrawing';

const SKETCH_SIZE = { widthPx: 64, heightPx: 18 };

export function SawBarRow({ row: { bar, number, tickedCutIndexes } }: { row: SawBar }): ReactElement {
  const locale = useLocale();
  const { translate, formatter } = locale;
  const styles = useStyles();
  return (
    <View testID="saw-bar" style={styles.bar}>
      <View style={styles.line}>
        <Text role="heading" variant="title">
          {`${translate('cutting.barNumber', { number })} · ${formatter.formatLength(bar.stockMm)}`}
        </Text>
        {bar.sourceOffcutId === null ? null : (
          <Text variant="heading" color="success">
            {translate('cutting.offcut')}
          </Text>
        )}
      </View>
      <Text variant="strong">{formatProfileAndGrade(bar, locale)}</Text>
      <BarDrawing bar={bar} fullWidthMm={bar.stockMm} tickedCutIndexes={tickedCutIndexes} />
      <View style={styles.line}>
        {bar.trimMm > 0 ? (
          <Text variant="strong">{`${translate('cutting.trim')} ${formatter.formatLength(bar.trimMm)}`}</Text>
        ) : null}
        <Text variant="strong" color={bar.isLeftoverReusable ? 'accentText' : 'textMuted'}>
          {formatLeftover(bar, locale)}
        </Text>
      </View>
    </View>
  );
}

type SawCutRowProps = { piece: Pieces; isTicked: boolean; onToggle: () => void };

export function SawCutRow({ piece, isTicked, onToggle }: SawCutRowProps): ReactElement {
  const { formatter } = useLocale();
  const styles = useStyles();
  const color = isTicked ? 'textMuted' : 'text';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isTicked}
      onPress={onToggle}
      style={[styles.cut, isTicked ? styles.ticked : null]}
    >
      <View style={styles.cutTexts}>
        <Text variant="display" color={color} style={isTicked ? styles.struck : null}>
          {formatter.formatLength(piece.lengthMm)}
        </Text>
        <View style={styles.line}>
          {piece.mark ? (
            <Text variant="heading" color={color} style={styles.mark}>
              {piece.mark}
            </Text>
          ) : null}
          {hasMitre(piece.endCuts) ? (
            <>
              <DrawingSvg drawing={drawEndCuts(piece.endCuts, SKETCH_SIZE)} />
              <Text variant="heading" color={color}>
                {formatEndCuts(piece.endCuts, formatter)}
              </Text>
            </>
          ) : null}
        </View>
      </View>
      <Icon icon={isTicked ? SquareCheckBig : Square} color={isTicked ? 'success' : 'textMuted'} size={40} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.xl,
    paddingBottom: SPACE.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.md },
  cut: {
    minHeight: 76,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  ticked: { backgroundColor: colors.successSurface },
  cutTexts: { flex: 1 },
  mark: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
}));
