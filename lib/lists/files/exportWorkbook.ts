import { type CellObject, utils, write } from '@e965/xlsx';
import { createFileName } from '../../documents/fileName';
import type { Translate } from '../../i18n';
import { computePlateMassKg, type SavedPlate } from '../../plates/savedPlate';
import { formatFullProfileName, getProfile } from '../../profiles';
import { computeLineMassKg, type EndCut, type Line, type ProjectContents } from '../../projects';
import type { OutgoingFile } from '../../services';
import { DISPLAY_UNITS, formatFeetAndInches, type Unit, type UnitSystem } from '../../units';
import { formatEndCutCell } from '../values';

type Cell = CellObject | string | number | null;
type ExportLocale = { translate: Translate; units: UnitSystem };

const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
/** In characters. */
const COLUMN_WIDTHS = [40, 15, 11, 15, 14, 16, 16, 16, 16];

/** The text format keeps "=1+1" or "007" as text even after the cell is edited. */
function createTextCell(text: string): Cell {
  // In XLSX, "_x0041_" is the escape for "A".
  return text === '' ? null : { t: 's', v: text.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_'), z: '@' };
}

function createNumberCell(metricValue: number, unit: 'mm' | 'kg', { units }: ExportLocale): Cell {
  // 15 digits is Excel's precision, and removes the binary noise of the conversion.
  const value =
    units === 'metric' ? metricValue : Number((metricValue * DISPLAY_UNITS[unit].imperial.factor).toPrecision(15));
  return { t: 'n', v: value, z: unit === 'kg' ? '0.0' : 'General' };
}

function appendUnit(label: string, unit: Unit, { units }: ExportLocale): string {
  return `${label} (${DISPLAY_UNITS[unit][units].symbol})`;
}

function createEndCutCell(cut: EndCut): Cell {
  return createTextCell(cut.angleDeg === 0 && cut.side === 'h' ? '' : formatEndCutCell(cut));
}

function listLineRows(lines: Line[], locale: ExportLocale): Cell[][] {
  const { translate } = locale;
  const isImperial = locale.units === 'imperial';
  const header = [
    translate('common.profile'),
    appendUnit(translate('common.length'), 'mm', locale),
    translate('common.quantity'),
    translate('common.grade'),
    appendUnit(translate('common.weight'), 'kg', locale),
    translate('common.mark'),
    translate('lists.mitreColumn', { number: 1 }),
    translate('lists.mitreColumn', { number: 2 }),
    isImperial ? translate('lists.tapeColumn') : null,
  ];
  const rows = lines.map((line) => [
    formatFullProfileName(getProfile(line.profileId), translate),
    createNumberCell(line.lengthMm, 'mm', locale),
    line.quantity,
    createTextCell(line.gradeCode),
    createNumberCell(computeLineMassKg(line), 'kg', locale),
    createTextCell(line.mark),
    ...line.endCuts.map(createEndCutCell),
    isImperial ? formatFeetAndInches(line.lengthMm) : null,
  ]);
  return [header, ...rows, []];
}

/** Quantity, grade and weight are in the same columns as for lines, so one total covers both. */
function listPlateRows(plates: SavedPlate[], locale: ExportLocale): Cell[][] {
  if (plates.length === 0) return [];
  const { translate } = locale;
  const header = [
    translate('lists.plateColumn'),
    appendUnit(translate('library.thickness'), 'mm', locale),
    translate('common.quantity'),
    translate('common.grade'),
    appendUnit(translate('common.weight'), 'kg', locale),
    appendUnit(translate('library.width'), 'mm', locale),
    appendUnit(translate('library.height'), 'mm', locale),
  ];
  const rows = plates.map((plate) => [
    createTextCell(plate.name),
    createNumberCell(plate.geometry.thicknessMm, 'mm', locale),
    plate.quantity,
    createTextCell(plate.gradeCode),
    createNumberCell(computePlateMassKg(plate), 'kg', locale),
    createNumberCell(plate.measures.widthMm, 'mm', locale),
    createNumberCell(plate.measures.heightMm, 'mm', locale),
  ]);
  return [header, ...rows, []];
}

/** XLSX stores numbers as numbers, so the file opens the same under every regional setting. */
export function createProjectWorkbook(
  { project, lines, plates, totals }: ProjectContents,
  locale: ExportLocale,
): OutgoingFile {
  const { translate } = locale;
  const rows = [
    ...listLineRows(lines, locale),
    ...listPlateRows(plates, locale),
    [translate('lists.total'), null, totals.pieceCount, null, createNumberCell(totals.massKg, 'kg', locale)],
    [],
    [translate('sharing.madeWith')],
  ];
  const sheet = utils.aoa_to_sheet(rows, { dense: true });
  sheet['!cols'] = COLUMN_WIDTHS.map((wch) => ({ wch }));
  sheet['!autofilter'] = { ref: `A1:${locale.units === 'imperial' ? 'I' : 'H'}${lines.length + 1}` };
  const workbook = utils.book_new(sheet, translate('lists.sheetName'));
  const buffer: ArrayBuffer = write(workbook, { type: 'array', bookType: 'xlsx', bookSST: true, compression: true });
  return { name: createFileName([project.name], 'xlsx'), mimeType: XLSX_MIME_TYPE, bytes: new Uint8Array(buffer) };
}
