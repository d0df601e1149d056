import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '@/contexts/SettingsContext';
import type { CanvasSize, Shape } from '@/lib/drawing';
import { DrawingSvg } from '../drawing/DrawingView';
import { Card, Icon, SPACE, Tag, Text, Touchable } from '../ui';

export const TOOL_PICTURE_SIZE: CanvasSize = { widthPx: 72, heightPx: 56 };

type ToolCardProps = {
  title: string;
  description: string;
  /** Shapes on a canvas of `TOOL_PICTURE_SIZE`. */
  picture: Shape[];
  isBeta: boolean;
  onPress: () => void;
};

export function ToolCard({ title, description, picture, isBeta, onPress }: ToolCardProps): ReactElement {
  const { translate } = useLocale();
  return (
    <Card>
      <Touchable testID="tool-card" onPress={onPress} style={styles.card}>
        <DrawingSvg drawing={{ ...TOOL_PICTURE_SIZE, shapes: picture }} />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <Text variant="strong" style={styles.title}>
              {title}
            </Text>
            {isBeta ? <Tag tone="warning" text={translate('beta.tag')} /> : null}
          </View>
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        </View>
        <Icon icon={ChevronRight} color="textMuted" size={20} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: SPACE.md },
  texts: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  title: { maxWidth: '100%' },
});
