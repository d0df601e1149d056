import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '@/contexts/SettingsContext';
import { formatProfileName, getProfile, listProfileQualifiers } from '@/lib/profiles';
import { computeLineMassKg, drawEndCuts, type EndCuts, formatEndCuts, hasMitre, type Line } from '@/lib/projects';
import { DrawingSvg } from '../drawing/DrawingView';
import { SectionThumbnail } from '../library/ProfileRow';
import { ListRow, SPACE, Text } from '../ui';

const SKETCH_SIZE = { widthPx: 48, heightPx: 14 };

export function EndCutsSummary({ endCuts }: { endCuts: EndCuts }): ReactElement {
  const { translate, formatter } = useLocale();
  return (
    <View style={styles.endCuts}>
      <DrawingSvg drawing={drawEndCuts(endCuts, SKETCH_SIZE)} />
      <Text variant="caption" color="textMuted">
        {hasMitre(endCuts) ? formatEndCuts(endCuts, formatter) : translate('projects.squareCuts')}
      </Text>
    </View>
  );
}

export const LineRow = memo(function LineRow({
  line,
  onSelect,
}: {
  line: Line;
  onSelect: (line: Line) => void;
}): ReactElement {
  const { translate, formatter } = useLocale();
  const profile = getProfile(line.profileId);
  return (
    <ListRow
      testID="line-row"
      leading={<SectionThumbnail profile={profile} />}
      title={formatProfileName(profile, translate)}
      value={formatter.formatQuantity(computeLineMassKg(line), 'kg')}
      valueCaption={line.mark}
      onPress={() => onSelect(line)}
    >
      <Text>{`${line.quantity} × ${formatter.formatLength(line.lengthMm)}`}</Text>
      <Text variant="caption" color="textMuted">
        {[line.gradeCode, ...listProfileQualifiers(profile, translate)].join(' · ')}
      </Text>
      {hasMitre(line.endCuts) ? <EndCutsSummary endCuts={line.endCuts} /> : null}
    </ListRow>
  );
});

const styles = StyleSheet.create({
  endCuts: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, alignItems: 'center', columnGap: SPACE.sm },
});
