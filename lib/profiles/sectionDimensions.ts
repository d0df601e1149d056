import type { Section } from './profile';

export type DimensionName =
  | 'height'
  | 'width'
  | 'web'
  | 'flange'
  | 'thickness'
  | 'wall'
  | 'diameter'
  | 'side'
  | 'acrossFlats'
  | 'rootRadius'
  | 'cornerRadius'
  | 'lip';
export type SectionDimension = { name: DimensionName; symbol: string; valueMm: number };

/** The dimensions that a section table lists, starting with the vertical size. */
export function listSectionDimensions(section: Section): [SectionDimension, ...SectionDimension[]] {
  const height: SectionDimension = { name: 'height', symbol: 'h', valueMm: section.heightMm };
  const width: SectionDimension = { name: 'width', symbol: 'b', valueMm: section.widthMm };
  const diameter: SectionDimension = { name: 'diameter', symbol: 'd', valueMm: section.heightMm };
  switch (section.shape) {
    case 'iBeam':
    case 'channel':
    case 'tee':
      return [
        height,
        width,
        { name: 'web', symbol: 'tw', valueMm: section.webMm },
        { name: 'flange', symbol: 'tf', valueMm: section.flangeMm },
        { name: 'rootRadius', symbol: 'r', valueMm: section.rootRadiusMm },
      ];
    case 'angle':
      return [
        height,
        width,
        { name: 'thickness', symbol: 't', valueMm: section.thicknessMm },
        { name: 'rootRadius', symbol: 'r', valueMm: section.rootRadiusMm },
      ];
    case 'boxTube':
    case 'lTube':
    case 'tTube':
    case 'zTube':
      return [
        height,
        width,
        { name: 'wall', symbol: 't', valueMm: section.thicknessMm },
        { name: 'cornerRadius', symbol: 'r', valueMm: section.outerRadiusMm },
        ...('lipMm' in section ? [{ name: 'lip', symbol: 'a', valueMm: section.lipMm } as const] : []),
      ];
    case 'roundTube':
      return [diameter, { name: 'wall', symbol: 't', valueMm: section.thicknessMm }];
    case 'roundBar':
      return [diameter];
    case 'flatBar':
      return [height, { name: 'thickness', symbol: 't', valueMm: section.widthMm }];
    case 'squareBar':
      return [{ name: 'side', symbol: 's', valueMm: section.heightMm }];
    case 'hexBar':
      return [{ name: 'acrossFlats', symbol: 's', valueMm: section.heightMm }];
  }
}
