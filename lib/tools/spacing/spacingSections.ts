import type { Spacing, SpacingInput } from '../../calc';
import type { MessageKey } from '../../i18n';
import { formatInchFraction, type Formatter, MM_PER_INCH } from '../../units';
import { formatAngle } from '../formatFigures';
import type { ResultFigure, ResultSection, ResultTable, ToolLocale } from '../tool';

/** `endMm` is the far post's mark, where the column has one. */
type MarkColumn = { heading: MessageKey; marksMm: number[]; endMm?: number };

function listMarkColumns({ kind }: SpacingInput, spacing: Spacing): MarkColumn[] {
  const columns: MarkColumn[] = [
    { heading: 'spacing.nearEdge', marksMm: spacing.nearEdgesAlongRailMm, endMm: spacing.railLengthMm },
    { heading: 'tools.centre', marksMm: spacing.centresAlongRailMm },
  ];
  if (kind === 'sloped') columns.push({ heading: 'spacing.levelCentre', marksMm: spacing.centresMm });
  if (spacing.centreChordsMm) columns.push({ heading: 'spacing.chord', marksMm: spacing.centreChordsMm });
  return columns;
}

/** As a tape shows it: whole millimetres, or inches without feet. */
function formatMark(markMm: number | undefined, formatter: Formatter): string {
  if (markMm === undefined) return '';
  return formatter.units === 'imperial'
    ? `${formatInchFraction(markMm / MM_PER_INCH)}"`
    : formatter.formatNumber(markMm, 0);
}

/** Each running mark is rounded by itself, so rounding never accumulates. The last row is the far post. */
function createSetOutTable(input: SpacingInput, spacing: Spacing, { translate, formatter }: ToolLocale): ResultTable {
  const columns = listMarkColumns(input, spacing);
  return {
    headings: [translate('tools.number'), ...columns.map(({ heading }) => translate(heading))],
    rowCount: spacing.count + 1,
    formatRow: (index) =>
      index < spacing.count
        ? [String(index + 1), ...columns.map(({ marksMm }) => formatMark(marksMm[index], formatter))]
        : [translate('spacing.post'), ...columns.map(({ endMm }) => formatMark(endMm, formatter))],
  };
}

function listFigures({ kind }: SpacingInput, spacing: Spacing, { formatter }: ToolLocale): ResultFigure[] {
  const {
    pitchMm,
    clearOpeningMm,
    railLengthMm,
    balusterOverallMm = 0,
    endCutDeg = 0,
    radiusMm = 0,
    angleDeg = 0,
  } = spacing;
  const createLengthFigure = (label: MessageKey, lengthMm: number): ResultFigure => ({
    label,
    value: formatter.formatLength(lengthMm),
  });
  const figures: ResultFigure[] = [
    createLengthFigure('spacing.pitch', pitchMm),
    createLengthFigure('spacing.balusterLength', balusterOverallMm),
  ];
  if (kind === 'sloped') {
    figures.push(
      { label: 'spacing.endCut', value: formatAngle(endCutDeg, formatter) },
      createLengthFigure('spacing.railPitch', (pitchMm * railLengthMm) / clearOpeningMm),
      createLengthFigure('spacing.levelOpening', clearOpeningMm),
      createLengthFigure('spacing.railLength', railLengthMm),
    );
  }
  if (kind === 'curved') {
    figures.push(
      createLengthFigure('spacing.arcLength', clearOpeningMm),
      createLengthFigure('spacing.centreRadius', radiusMm),
      { label: 'spacing.arcAngle', value: formatAngle(angleDeg, formatter) },
    );
  }
  return figures;
}

export function listSpacingSections(input: SpacingInput, spacing: Spacing, locale: ToolLocale): ResultSection[] {
  const { translate } = locale;
  return [
    { title: translate('tools.result'), figures: listFigures(input, spacing, locale) },
    {
      title: translate('spacing.setOutList'),
      table: createSetOutTable(input, spacing, locale),
      note: translate(`spacing.${input.kind}Note`),
    },
  ];
}
