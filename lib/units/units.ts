export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const MM_PER_M = 1000;
export const MM_PER_INCH = 25.4;
export const MM_PER_FOOT = 304.8;
export const KG_PER_LB = 0.45359237;

const M_PER_FOOT = MM_PER_FOOT / MM_PER_M;
const CM_PER_INCH = MM_PER_INCH / 10;

/** `factor` converts the stored metric value. `minDecimals` keeps trailing zeros. */
export type DisplayUnit = { symbol: string; factor: number; decimals: number; minDecimals?: number };

function defineUnit(metric: Omit<DisplayUnit, 'factor'>, imperial?: DisplayUnit): Record<UnitSystem, DisplayUnit> {
  return { metric: { ...metric, factor: 1 }, imperial: imperial ?? { ...metric, factor: 1 } };
}

/** How each stored unit is shown in each unit system. */
export const DISPLAY_UNITS = {
  mm: defineUnit({ symbol: 'mm', decimals: 2 }, { symbol: 'in', factor: 1 / MM_PER_INCH, decimals: 3 }),
  m: defineUnit({ symbol: 'm', decimals: 3 }, { symbol: 'ft', factor: 1 / M_PER_FOOT, decimals: 3 }),
  mm2: defineUnit({ symbol: 'mm²', decimals: 2 }, { symbol: 'in²', factor: MM_PER_INCH ** -2, decimals: 3 }),
  cm2: defineUnit({ symbol: 'cm²', decimals: 2 }, { symbol: 'in²', factor: CM_PER_INCH ** -2, decimals: 2 }),
  m2: defineUnit({ symbol: 'm²', decimals: 2 }, { symbol: 'ft²', factor: M_PER_FOOT ** -2, decimals: 1 }),
  cm3: defineUnit({ symbol: 'cm³', decimals: 2 }, { symbol: 'in³', factor: CM_PER_INCH ** -3, decimals: 2 }),
  cm4: defineUnit({ symbol: 'cm⁴', decimals: 2 }, { symbol: 'in⁴', factor: CM_PER_INCH ** -4, decimals: 2 }),
  kg: defineUnit(
    { symbol: 'kg', decimals: 1, minDecimals: 1 },
    { symbol: 'lb', factor: 1 / KG_PER_LB, decimals: 1, minDecimals: 1 },
  ),
  'kg/m': defineUnit({ symbol: 'kg/m', decimals: 2 }, { symbol: 'lb/ft', factor: M_PER_FOOT / KG_PER_LB, decimals: 2 }),
  'kg/m3': defineUnit(
    { symbol: 'kg/m³', decimals: 0 },
    { symbol: 'lb/ft³', factor: M_PER_FOOT ** 3 / KG_PER_LB, decimals: 1 },
  ),
  'm2/m': defineUnit({ symbol: 'm²/m', decimals: 3 }, { symbol: 'ft²/ft', factor: 1 / M_PER_FOOT, decimals: 2 }),
  deg: defineUnit({ symbol: '°', decimals: 2 }),
  percent: defineUnit({ symbol: '%', decimals: 1 }),
  count: defineUnit({ symbol: '', decimals: 0 }),
  ratio: defineUnit({ symbol: '', decimals: 4 }),
};

export type Unit = keyof typeof DISPLAY_UNITS;
export type Quantity = { value: number; unit: Unit };
