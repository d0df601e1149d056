import { utils, write } from '@e965/xlsx';

/**
 * A series is `lineCount` lines whose lengths rise by 2 mm from `firstLengthMm`. Names are a German drafter's.
 * Masses are from EN 10365 and EN 10056-1; that of the tube is π × 39.8 mm × 2.6 mm × 7850 kg/m³.
 */
const SERIES = (
  [
    ['Stütze', 'HE 160 A', 'S355J2', 30.4, 6, 1, 2940],
    ['Hauptträger', 'IPE270', 'S355J2', 36.1, 3, 1, 7180],
    ['Hauptträger', 'IPE270', 'S355J2', 36.1, 3, 1, 4160],
    ['Nebenträger', 'IPE 160', 'S235JR', 15.8, 24, 1, 3880],
    ['Randträger', 'U 200', 'S235JR', 25.3, 6, 1, 5480],
    ['Verband', 'L 80x8', 'S235JR', 9.63, 6, 2, 1950],
    ['Pfosten', 'Rohr 42,4x2,6', 'S235JRH', 2.552, 12, 2, 960],
  ] as const
).map(([part, profile, grade, massKgPerM, lineCount, quantity, firstLengthMm]) =>
  Array.from({ length: lineCount }, (_, index) => {
    const lengthMm = firstLengthMm + 2 * index;
    return { part, profile, grade, quantity, lengthMm, massKg: (quantity * lengthMm * massKgPerM) / 1000 };
  }),
);

export const MEZZANINE_LINES = SERIES.flat();
export const MEZZANINE_MASS_KG = MEZZANINE_LINES.reduce((totalKg, { massKg }) => totalKg + massKg, 0);

/** The parts list as an office sends it: a title above the header, a plate among the profiles, and a total. */
export function createMezzanineWorkbook() {
  const sheet = utils.aoa_to_sheet([
    ['Stückliste Lagerbühne Halle 2'],
    [],
    ['Pos.', 'Anz.', 'Benennung', 'Profil', 'Länge [mm]', 'Werkstoff', 'Gewicht [kg]'],
    ...MEZZANINE_LINES.map(({ quantity, part, profile, lengthMm, grade, massKg }, index) => [
      101 + index,
      quantity,
      part,
      profile,
      lengthMm,
      grade,
      massKg,
    ]),
    [201, 6, 'Fußplatte', 'Bl 25x320', 340, 'S355J2', 128.1],
    ['Summe', '', '', '', '', '', MEZZANINE_MASS_KG + 128.1],
  ]);
  const buffer = write(utils.book_new(sheet, 'Stückliste'), { type: 'buffer', bookType: 'xlsx' });
  return { name: 'Lagerbühne.xlsx', mimeType: 'application/octet-stream', buffer };
}
