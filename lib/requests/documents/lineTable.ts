import type { TableBlock, TableCell } from '../../documents';
import { formatProfileName, getProfile } from '../../profiles';
import { computeLineMassKg, drawEndCuts, type EndCuts, formatEndCuts, hasMitre } from '../../projects';
import { MM_PER_INCH } from '../../units';
import type { DocumentLocale } from './documentLocale';
import type { RequestLine } from '../items';
import { createItemTable, type ItemColumn } from './itemTable';

const SKETCH_SIZE = { widthPx: 56, heightPx: 14 };
const NO_BREAK_SPACE = '\u00a0';
const IMPERIAL_RESOLUTION_MM = MM_PER_INCH / 16;
const MAX_UNSTATED_ROUNDING_MM = 0.05;

/** Long lists repeat a few profiles and end cuts, whose cells are costly to translate and draw. */
function memoizeCell(
  getKey: (line: RequestLine) => string,
  createCell: (line: RequestLine) => TableCell,
): (line: RequestLine) => TableCell {
  const cellsByKey = new Map<string, TableCell>();
  return (line) => {
    const key = getKey(line);
    const cell = cellsByKey.get(key) ?? createCell(line);
    cellsByKey.set(key, cell);
    return cell;
  };
}

export function createProfileCell(profileId: string, { translate }: DocumentLocale): TableCell {
  const profile = getProfile(profileId);
  const text = formatProfileName(profile, translate);
  if (!profile.process) return text;
  return { text, note: [translate(`profileName.${profile.process}`), profile.standard].filter(Boolean).join(', ') };
}

/** A length that feet and inches would round also shows its millimetres. */
function createLengthCell(lengthMm: number, { formatter }: DocumentLocale): TableCell {
  const text = formatter.formatLength(lengthMm);
  const roundingMm = Math.abs(lengthMm - Math.round(lengthMm / IMPERIAL_RESOLUTION_MM) * IMPERIAL_RESOLUTION_MM);
  const isRounded = formatter.units === 'imperial' && roundingMm > MAX_UNSTATED_ROUNDING_MM;
  return isRounded ? { text, note: `${formatter.formatNumber(lengthMm, 1)} mm` } : text;
}

function createEndCutsCell(endCuts: EndCuts, { translate, formatter }: DocumentLocale): TableCell {
  if (!hasMitre(endCuts)) return translate('projects.squareCuts');
  const text = formatEndCuts(endCuts, formatter).replaceAll(' ', NO_BREAK_SPACE);
  return { text, sketch: drawEndCuts(endCuts, SKETCH_SIZE) };
}

/** A table of whole bars has no columns for marks and end cuts. */
export function createLineTable(lines: RequestLine[], firstItemNumber: number, locale: DocumentLocale): TableBlock {
  const barColumns: ItemColumn<RequestLine>[] = [
    {
      heading: 'common.profile',
      createCell: memoizeCell(
        ({ profileId }) => profileId,
        ({ profileId }) => createProfileCell(profileId, locale),
      ),
    },
    { heading: 'requestDocument.grade', createCell: ({ gradeCode }) => gradeCode },
    { heading: 'common.length', isNumeric: true, createCell: ({ lengthMm }) => createLengthCell(lengthMm, locale) },
  ];
  const pieceColumns: ItemColumn<RequestLine>[] = [
    { heading: 'requestDocument.mark', createCell: ({ mark }) => mark },
    ...barColumns,
    {
      heading: 'projects.endCuts',
      createCell: memoizeCell(
        ({ endCuts }) => JSON.stringify(endCuts),
        ({ endCuts }) => createEndCutsCell(endCuts, locale),
      ),
    },
  ];
  const columns = lines.every(({ isWholeBar }) => isWholeBar) ? barColumns : pieceColumns;
  return createItemTable({ items: lines, firstItemNumber, columns, computeMassKg: computeLineMassKg }, locale);
}
