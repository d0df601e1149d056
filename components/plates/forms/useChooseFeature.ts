import type { LucideIcon } from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Dice from 'lucide-react-native/icons/dice-4';
import Grip from 'lucide-react-native/icons/grip';
import Pentagon from 'lucide-react-native/icons/pentagon';
import Pill from 'lucide-react-native/icons/pill';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Rectangle from 'lucide-react-native/icons/rectangle-horizontal';
import { useLocale } from '@/contexts/SettingsContext';
import { useAddFeature } from '@/hooks/plates/useAddFeature';
import type { PlateEditor } from '@/hooks/plates/usePlateEditor';
import { type AddableFeatureType, createFeature, type Feature, moveToFreePosition } from '@/lib/plates';
import { useChoose } from '../../ui';

const ADDABLE_TYPES: AddableFeatureType[] = [
  'hole',
  'slot',
  'cutout',
  'notch',
  'cornerHoles',
  'holeGrid',
  'boltCircle',
];

export const FEATURE_ICONS: Record<Feature['type'], LucideIcon> = {
  hole: Circle,
  slot: Pill,
  cutout: Rectangle,
  polygonCutout: Pentagon,
  notch: Puzzle,
  cornerHoles: Dice,
  holeGrid: Grip,
  boltCircle: CircleDashed,
};

/** Asks for a type of feature, and adds one at a free position. */
export function useChooseFeature(editor: PlateEditor): () => Promise<void> {
  const {
    translate,
    formatter: { units },
  } = useLocale();
  const choose = useChoose();
  const addFeature = useAddFeature(editor);
  const { layout } = editor;
  return async () => {
    const options = ADDABLE_TYPES.map((value) => ({
      value,
      label: translate(`plateFeature.${value}`),
      icon: FEATURE_ICONS[value],
    }));
    const type = await choose({ title: translate('plates.addFeature'), options });
    if (type && layout)
      addFeature(moveToFreePosition(createFeature(type, layout.bounds, units), layout, units), 'form');
  };
}
