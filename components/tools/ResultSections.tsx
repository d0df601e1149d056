import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useLocale } from '@/contexts/SettingsContext';
import type { ResultSection } from '@/lib/tools';
import { DrawingView } from '../drawing/DrawingView';
import { Card, createStyles, Section, Text, ValueRow } from '../ui';
import { ResultTableView } from './ResultTableView';

function ResultSectionView({ title, drawing, figures = [], table, note }: ResultSection): ReactElement {
  const locale = useLocale();
  const { translate } = locale;
  const styles = useStyles();
  return (
    <Section title={title}>
      <Card>
        {drawing ? (
          <View style={styles.drawing}>
            <DrawingView
              label={translate('tools.drawing', { name: title })}
              heightPx={drawing.heightPx}
              draw={(size) => drawing.draw({ ...locale, size })}
            />
          </View>
        ) : null}
        {figures.map(({ label, value }) => (
          <ValueRow key={label} testID={label} label={translate(label)} value={value} />
        ))}
        {table ? <ResultTableView table={table} /> : null}
      </Card>
      {note ? (
        <Text variant="caption" color="textMuted">
          {note}
        </Text>
      ) : null}
    </Section>
  );
}

export const ResultSections = memo(function ResultSections({
  sections,
}: {
  sections: ResultSection[];
}): ReactElement[] {
  return sections.map((section) => <ResultSectionView key={section.title} {...section} />);
});

const useStyles = createStyles((colors) => ({ drawing: { borderBottomWidth: 1, borderColor: colors.divider } }));
