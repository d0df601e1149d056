import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '@/contexts/SettingsContext';
import type { Calculator } from '@/hooks/tools/useCalculator';
import { formatIssue } from '@/lib/calc';
import { formatFieldLabel } from '@/lib/tools';
import { DrawingView } from '../drawing/DrawingView';
import { Banner, Card, SPACE, Tag, useIsWide } from '../ui';

const HEIGHT_PX = { narrow: 230, wide: 340 };

/** The live drawing. The reason for a validation failure takes the same space, so the form below does not jump while the user types. */
export function ToolOverview<Values>({ calculator }: { calculator: Calculator<Values> }): ReactElement {
  const { tool, calculation, report, activeField } = calculator;
  const locale = useLocale();
  const { translate, formatter } = locale;
  const isWide = useIsWide();
  const hasWarningBelowForm = !isWide && calculation.ok && calculation.warnings.length > 0;
  const heightPx = isWide ? HEIGHT_PX.wide : HEIGHT_PX.narrow;
  const issue = calculation.ok ? undefined : calculation.issues[0];
  return (
    <Card>
      {report ? (
        <DrawingView
          testID="tool-drawing"
          label={translate('tools.drawing', { name: translate(`${tool.id}.title`) })}
          heightPx={heightPx}
          draw={(size) => report.drawOverview({ ...locale, size, activeField })}
        />
      ) : null}
      {hasWarningBelowForm ? (
        <View style={styles.warningTag}>
          <Tag tone="warning" text={translate('tools.warningBelow')} />
        </View>
      ) : null}
      {issue ? (
        <View style={[styles.failure, { minHeight: heightPx }]}>
          <Banner
            testID="calculation-error"
            tone="error"
            message={translate('tools.labelled', {
              label: formatFieldLabel(tool, issue.field, translate),
              text: formatIssue(issue, formatter, translate),
            })}
          />
        </View>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  failure: { justifyContent: 'center', padding: SPACE.lg },
  warningTag: { position: 'absolute', top: SPACE.xs, left: SPACE.xs },
});
