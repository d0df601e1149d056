import type { LucideIcon } from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Dice from 'lucide-react-native/icons/dice-4';
import Grip from 'lucide-react-native/icons/grip';
import Pentagon from 'lucide-react-native/icons/pentagon';
import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Rectangle from 'lucide-react-native/icons/rectangle-horizontal';
import type { ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { useAddFeature } from '@/hooks/plates/useAddFeature';
import type { PlateEditor } from '@/hooks/plates/usePlateEditor';
import type { Issue } from '@/lib/calc/calculation';
import { formatIssue } from '@/lib/calc/formatWorking';
import {
  type AddableFeatureType,
  createFeature,
  describeFeature,
  type Feature,
  formatPartName,
  getIssuePart,
  moveToFreePosition,
} from '@/lib/plates';
import { Button, Card, ListRow, Section, Text, useChoose } from '../../ui';

const ADDABLE_TYPES: AddableFeatureType[] = [
  'hole',
  'slot',
  'cutout',
  'notch',
  'cornerHoles',
  'holeGrid',
  'boltCircle',
];
const FEATURE_ICONS: Record<Feature['type'], LucideIcon> = {
  hole: Circle,
  slot: Pill,
  cutout: Rectangle,
  polygonCutout: Pentagon,
  notch: Puzzle,
  cornerHoles: Dice,
  holeGrid: Grip,
  boltCircle: CircleDashed,
};

export function FeatureList({ editor }: { editor: PlateEditor }): ReactElement {
  const { translate, formatter } = useLocale();
  const choose = useChoose();
  const addFeature = useAddFeature(editor);
  const {
    layout,
    draft: { geometry },
  } = editor;

  const chooseFeature = async (): Promise<void> => {
    const options = ADDABLE_TYPES.map((value) => ({
      value,
      label: translate(`plateFeature.${value}`),
      icon: FEATURE_ICONS[value],
    }));
    const type = await choose({ title: translate('plates.addFeature'), options });
    if (!type || !layout) return;
    addFeature(
      moveToFreePosition(createFeature(type, layout.bounds, formatter.units), layout, formatter.units),
      'form',
    );
  };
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
