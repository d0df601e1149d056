import { getBoundsSize, measurePointBounds } from '../geometry';
import type { Translate } from '../i18n';
import type { Formatter } from '../units';
import { countFeatureCuts } from './cuts';
import type { Part } from './editing/selection';
import type { Feature, PlateGeometry } from './model';
import { toPoint } from './outline';
import { formatDimension } from './savedPlate';

/** The size of one cut in drawing notation, which needs no translation: "Ø22", "60×40 R5". */
export function formatCutSize(feature: Feature, formatter: Formatter): string {
  const formatBox = (widthMm: number, heightMm: number, radiusMm = 0): string => {
    const radius = radiusMm > 0 ? ` R${formatDimension(radiusMm, formatter)}` : '';
    return `${formatDimension(widthMm, formatter)}×${formatDimension(heightMm, formatter)}${radius}`;
  };
  switch (feature.type) {
    case 'slot': {
      const angle = feature.angleDeg % 90 === 0 ? '' : ` ${formatter.formatQuantity(feature.angleDeg, 'deg')}`;
      return formatBox(feature.overallLengthMm, feature.widthMm) + angle;
    }
    case 'cutout':
      return formatBox(feature.widthMm, feature.heightMm, feature.cornerRadiusMm);
    case 'notch':
      return formatBox(feature.widthMm, feature.depthMm, feature.insideRadiusMm);
    case 'polygonCutout': {
      const { widthMm, heightMm } = getBoundsSize(measurePointBounds(feature.pointsMm.map(toPoint)));
      return formatBox(widthMm, heightMm);
    }
    default:
      return `Ø${formatDimension(feature.diameterMm, formatter)}`;
  }
}

export function prefixCount(count: number, text: string): string {
  return count > 1 ? `${count}× ${text}` : text;
}

/** "Outline" or "2. Slot". */
export function formatPartName(geometry: PlateGeometry, part: Part, translate: Translate): string {
  if (part === 'outline') return translate('plates.outline');
  return `${part + 1}. ${translate(`plateFeature.${(geometry.features[part] as Feature).type}`)}`;
}

/** "4× Ø22 · X 50 · Y 50" */
export function describeFeature(feature: Feature, formatter: Formatter, translate: Translate): string {
  const texts = [prefixCount(countFeatureCuts(feature), formatCutSize(feature, formatter))];
  if (feature.type === 'notch') texts.push(translate(`plateSide.${feature.side}`));
  if ('xMm' in feature)
    texts.push(`X ${formatDimension(feature.xMm, formatter)}`, `Y ${formatDimension(feature.yMm, formatter)}`);
  return texts.join(' · ');
}
