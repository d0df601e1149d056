import { router } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import type { Shape } from '@/lib/drawing';
import { ToolCard } from '../calculation/ToolCard';
import { Card, ListRow } from '../ui';

function createHolePath(xPx: number, yPx: number): string {
  return `M${xPx - 4} ${yPx}a4 4 0 0 0 8 0a4 4 0 0 0 -8 0Z`;
}

const CUTS_PATH = [
  createHolePath(15, 16),
  createHolePath(57, 16),
  createHolePath(15, 40),
  createHolePath(57, 40),
  'M30 24h12a4 4 0 0 1 0 8h-12a4 4 0 0 1 0 -8Z',
].join('');
const SIZES_PICTURE: Shape[] = [
  { kind: 'path', style: 'steel', data: `M4 5H68V51H4Z${CUTS_PATH}` },
  { kind: 'path', style: 'outline', emphasis: 'active', data: CUTS_PATH },
];
const SKETCH_PICTURE: Shape[] = [
  { kind: 'path', style: 'steel', data: `M10 9H26L62 36V48H10Z${createHolePath(25, 35)}` },
  {
    kind: 'path',
    style: 'outline',
    emphasis: 'active',
    data: 'M5 42Q7 32 5 23T6 5Q16 2 28 5Q36 13 46 17T67 34Q69 44 66 52Q56 54 46 52T24 53',
  },
];

export function PlateTools(): ReactElement {
  const { translate } = useLocale();
  return (
    <>
      <ToolCard
        isBeta
        title={translate('plates.sizesTitle')}
        description={translate('plates.sizesDescription')}
        picture={SIZES_PICTURE}
        onPress={() => router.navigate('/tools/plate')}
      />
      <ToolCard
        isBeta
        title={translate('plates.drawTitle')}
        description={translate('plates.drawDescription')}
        picture={SKETCH_PICTURE}
        onPress={() => router.navigate('/tools/draw')}
      />
      <Card>
        <ListRow
          hasChevron
          icon={Layers}
          title={translate('plates.savedPlates')}
          onPress={() => router.navigate('/plates')}
        />
      </Card>
    </>
  );
}
