import { getBoundsSize, measurePointBounds } from '../../geometry';
import type { Formatter } from '../../units';
import { countFeatureCuts } from '../cuts';
import type { Feature } from '../model';
import { toPoint } from '../outline';
import { formatDimension } from '../savedPlate';

/** A feature's size in drawing notation, which needs no translation: "4× Ø22", "60×40 R5". */
export function formatFeatureSize(feature: Feature, formatter: Formatter): string {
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
    default: {
      const holeCount = countFeatureCuts(feature);
      return `${holeCount > 1 ? `${holeCount}× ` : ''}Ø${formatDimension(feature.diameterMm, formatter)}`;
    }
  }
}
