import type { Family, Sizing } from './families';

/** Overall size, with the section upright: flats on edge, angles with the long leg up. */
type Envelope = { heightMm: number; widthMm: number };
type BoxWall = { thicknessMm: number; outerRadiusMm: number; innerRadiusMm: number };
/** AISC tabulates A, I and W for 0.93 × the nominal wall, and mass for the nominal wall. */
type DesignWall = { designThicknessMm?: number };

export type FlangedSection = Envelope & {
  shape: 'iBeam' | 'channel' | 'tee';
  webMm: number;
  flangeMm: number;
  rootRadiusMm: number;
  toeRadiusMm?: number;
  webTipRadiusMm?: number;
  flangeSlopePct?: number;
  webSlopePct?: number;
  /** Distance from the toe at which a tapered flange is `flangeMm` thick. */
  flangeGaugeMm?: number;
};
export type AngleSection = Envelope & {
  shape: 'angle';
  thicknessMm: number;
  rootRadiusMm: number;
  toeRadiusMm: number;
};
export type BoxTubeSection = Envelope & BoxWall & DesignWall & { shape: 'boxTube' };
export type RoundTubeSection = Envelope & DesignWall & { shape: 'roundTube'; thicknessMm: number };
export type LippedTubeSection = Envelope &
  BoxWall & { shape: 'lTube' | 'tTube' | 'zTube'; tubeWidthMm: number; lipMm: number };
export type BarSection = Envelope & { shape: 'flatBar' | 'squareBar' | 'roundBar' | 'hexBar' };

export type Section =
  FlangedSection | AngleSection | BoxTubeSection | RoundTubeSection | LippedTubeSection | BarSection;
export type SectionShape = Section['shape'];

export type Process = 'coldFormed' | 'hotFinished';
export type Provenance = 'published' | 'computed' | 'mixed' | 'generic';

/** The y axis is horizontal (AISC's x) and z vertical. Mass is for `REFERENCE_DENSITY_KG_M3`. */
export type SectionProperties = {
  massKgPerM: number;
  areaCm2: number;
  iyCm4: number;
  izCm4: number;
  wyCm3: number;
  wzCm3: number;
  surfaceM2PerM: number;
};

export type Profile = SectionProperties & {
  /** Permanent: users' data refers to it. */
  id: string;
  family: Family;
  sizing: Sizing;
  designation: string;
  metricDesignation: string | null;
  process: Process | null;
  standard: string | null;
  /** The shape follows `standard`, but the size is not in that standard's list. */
  isTradeSize: boolean;
  /** Not in the catalogue: computed from dimensions that the user typed. */
  isCustom: boolean;
  provenance: Provenance;
  section: Section;
};
