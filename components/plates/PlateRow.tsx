import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import {
  computePlateMassKg,
  drawPlateThumbnail,
  formatPlateSize,
  type PlateGeometry,
  type SavedPlate,
} from '@/lib/plates';
import { DrawingSvg } from '../drawing/DrawingView';
import { ListRow, type ListRowProps, Text } from '../ui';

const THUMBNAIL_SIZE = { widthPx: 36, heightPx: 36 };

export const PlateThumbnail = memo(function PlateThumbnail({ geometry }: { geometry: PlateGeometry }): ReactElement {
  return <DrawingSvg drawing={drawPlateThumbnail(geometry, THUMBNAIL_SIZE)} />;
});

type PlateRowProps = Pick<ListRowProps, 'accessory'> & { plate: SavedPlate; projectName?: string };

/** Opens the plate in the editor. */
export function PlateRow({ plate, projectName, accessory }: PlateRowProps): ReactElement {
  const { translate, formatter } = useLocale();
  return (
    <ListRow
      testID="plate-row"
      leading={<PlateThumbnail geometry={plate.geometry} />}
      title={plate.name}
      value={formatter.formatQuantity(computePlateMassKg(plate), 'kg')}
      valueCaption={translate('common.pieces', { count: plate.quantity })}
      accessory={accessory}
      onPress={() => router.push(`/tools/plate?plateId=${plate.id}`)}
    >
      <Text>{formatPlateSize(plate, formatter)}</Text>
      <Text variant="caption" color="textMuted">
        {[plate.gradeCode, projectName].filter(Boolean).join(' · ')}
      </Text>
    </ListRow>
  );
}
