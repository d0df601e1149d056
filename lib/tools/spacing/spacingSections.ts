import type { Spacing, SpacingInput } from '../../calc';
import type { MessageKey } from '../../i18n';
import { formatAngle, formatDimension } from '../formatFigures';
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

/** Each running mark is rounded by itself, so rounding never accumulates. The last row is the far post. */
function createSetOutTable(input: SpacingInput, spacing: Spacing, { translate, formatter }: ToolLocale): ResultTable {
  const columns = listMarkColumns(input, spacing);
  const formatMark = (markMm: number | undefined): string =>
    markMm === undefined ? '' : formatDimension(markMm, formatter, 0);
  return {
    headings: [translate('tools.number'), ...columns.map(({ heading }) => translate(heading))],
    rowCount: spacing.count + 1,
    formatRow: (index) =>
      index < spacing.count
        ? [String(index + 1), ...columns.map(({ marksMm }) => formatMark(marksMm[index]))]
        : [translate('spacing.post'), ...columns.map(({ endMm }) => formatMark(endMm))],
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
    { label: 'spacing.balusters', value: String(spacing.count) },
    createLengthFigure('spacing.gap', spacing.gapMm),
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
