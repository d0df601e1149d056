import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import type { PlateEditor } from '@/hooks/plates/usePlateEditor';
import type { Issue } from '@/lib/calc/calculation';
import { formatIssue } from '@/lib/calc/formatWorking';
import { describeFeature, formatPartName, getIssuePart } from '@/lib/plates';
import { Button, Card, ListRow, Section, Text } from '../../ui';
import { FEATURE_ICONS, useChooseFeature } from './useChooseFeature';

export function FeatureList({ editor }: { editor: PlateEditor }): ReactElement {
  const { translate, formatter } = useLocale();
  const chooseFeature = useChooseFeature(editor);
  const {
    layout,
    draft: { geometry },
  } = editor;

  const renderIssues = (issues: Issue[], featureIndex: number, color: 'error' | 'warning'): ReactElement[] =>
    issues
      .filter((issue) => getIssuePart(issue) === featureIndex)
      .map((issue, index) => (
        <Text key={index} variant="label" color={color}>
          {formatIssue(issue, formatter, translate)}
        </Text>
      ));

  return (
    <Section title={translate('plates.features')}>
      {geometry.features.length > 0 ? (
        <Card>
          {geometry.features.map((feature, index) => (
            <ListRow
              key={index}
              testID="feature-row"
              hasChevron
              icon={FEATURE_ICONS[feature.type]}
              title={formatPartName(geometry, index, translate)}
              subtitle={describeFeature(feature, formatter, translate)}
              onPress={() => editor.setSelection({ part: index })}
            >
              {renderIssues(editor.issues, index, 'error')}
              {renderIssues(editor.warnings, index, 'warning')}
            </ListRow>
          ))}
        </Card>
      ) : null}
      <Button icon={Plus} label={translate('plates.addFeature')} isDisabled={!layout} onPress={chooseFeature} />
    </Section>
  );
}
