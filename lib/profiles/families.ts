import type { SectionShape } from './profile';

export const SIZINGS = ['EN', 'US'] as const;
export type Sizing = (typeof SIZINGS)[number];

/** Key order is the ranking of equally good search results: everyday sections first. */
export const FAMILY_INFO = {
  IPE: { sizing: 'EN', shape: 'iBeam' },
  HEA: { sizing: 'EN', shape: 'iBeam' },
  HEB: { sizing: 'EN', shape: 'iBeam' },
  UNP: { sizing: 'EN', shape: 'channel' },
  SHS: { sizing: 'EN', shape: 'boxTube' },
  RHS: { sizing: 'EN', shape: 'boxTube' },
  CHS: { sizing: 'EN', shape: 'roundTube' },
  L: { sizing: 'EN', shape: 'angle' },
  FLAT: { sizing: 'EN', shape: 'flatBar' },
  UPE: { sizing: 'EN', shape: 'channel' },
  IPN: { sizing: 'EN', shape: 'iBeam' },
  HEM: { sizing: 'EN', shape: 'iBeam' },
  ROUND: { sizing: 'EN', shape: 'roundBar' },
  SQUARE: { sizing: 'EN', shape: 'squareBar' },
  T: { sizing: 'EN', shape: 'tee' },
  HEX: { sizing: 'EN', shape: 'hexBar' },
  THREADED: { sizing: 'EN', shape: 'roundTube' },
  L_TUBE: { sizing: 'EN', shape: 'lTube' },
  T_TUBE: { sizing: 'EN', shape: 'tTube' },
  Z_TUBE: { sizing: 'EN', shape: 'zTube' },
  UB: { sizing: 'EN', shape: 'iBeam' },
  UC: { sizing: 'EN', shape: 'iBeam' },
  PFC: { sizing: 'EN', shape: 'channel' },
  W: { sizing: 'US', shape: 'iBeam' },
  HSS: { sizing: 'US', shape: 'boxTube' },
  GAUGE: { sizing: 'US', shape: 'boxTube' },
  PIPE: { sizing: 'US', shape: 'roundTube' },
  HSS_ROUND: { sizing: 'US', shape: 'roundTube' },
  US_L: { sizing: 'US', shape: 'angle' },
  C: { sizing: 'US', shape: 'channel' },
  US_FLAT: { sizing: 'US', shape: 'flatBar' },
  US_ROUND: { sizing: 'US', shape: 'roundBar' },
  US_SQUARE: { sizing: 'US', shape: 'squareBar' },
  S: { sizing: 'US', shape: 'iBeam' },
  MC: { sizing: 'US', shape: 'channel' },
  WT: { sizing: 'US', shape: 'tee' },
  M: { sizing: 'US', shape: 'iBeam' },
  HP: { sizing: 'US', shape: 'iBeam' },
} as const satisfies Record<string, { sizing: Sizing; shape: SectionShape }>;

export type Family = keyof typeof FAMILY_INFO;

export const FAMILIES = Object.keys(FAMILY_INFO) as Family[];

export function listFamilies(sizing: Sizing): Family[] {
  return FAMILIES.filter((family) => FAMILY_INFO[family].sizing === sizing);
}
