import * as z from 'zod/mini';
import { type FlatBlank, flatLength, getStrengthClass } from '../../calc';
import { TOLERANCE_MM } from '../../geometry';
import { type Formatter, MM_PER_INCH, type UnitSystem } from '../../units';
import { listBlankPieces } from '../blanks';
import { getResult } from '../fields';
import { createTable, formatFineDimension } from '../formatFigures';
import type { Evaluation, Report, ResultSection, Tool, ToolLocale } from '../tool';
import { type BendingValues, bendingValuesSchema, createBendingDefaults, findFlatBar } from './bendingValues';
import { drawFlatStrip, FLAT_STRIP_HEIGHT_PX, formatBend, formatBendLine } from './drawFlatStrip';
import { drawFoldedSection } from './drawFoldedSection';

const CUT_STEPS_MM: Record<UnitSystem, number> = { metric: 1, imperial: MM_PER_INCH / 16 };
const DISPLAY_STEPS_MM: Record<UnitSystem, number> = { metric: 0.01, imperial: MM_PER_INCH / 1000 };

function roundUpCutSizeMm(flatMm: number, units: UnitSystem): number {
  return Math.ceil((flatMm - TOLERANCE_MM) / CUT_STEPS_MM[units]) * CUT_STEPS_MM[units];
}

/** The flat length as the readout shows it. */
export function roundFlatLengthMm(flatMm: number, units: UnitSystem): number {
  return Math.round(flatMm / DISPLAY_STEPS_MM[units]) * DISPLAY_STEPS_MM[units];
}

/** The mark for a rule and, where that is rounded, the decimal value for a back gauge. */
function describeBendLine(positionMm: number, formatter: Formatter): string {
  const [markText, decimalText] = [formatBendLine(positionMm, formatter), formatFineDimension(positionMm, formatter)];
  return markText === decimalText ? markText : `${markText} (${decimalText})`;
}

function createBendingReport(values: BendingValues, blank: FlatBlank, { translate, formatter }: ToolLocale): Report {
  const headings = (['bending.bendAngle', 'bending.bendLine', 'bending.deductionShort'] as const).map((key) =>
    translate(key),
  );
  const rows = blank.bends.map(({ angleDeg, deductionMm }, index) => [
    `${index + 1}: ${formatBend(angleDeg, formatter)}`,
    describeBendLine(blank.bendLinesMm[index] ?? 0, formatter),
    formatFineDimension(deductionMm, formatter),
  ]);
  const stripSection: ResultSection = {
    title: translate('bending.flatStrip'),
    drawing: { heightPx: FLAT_STRIP_HEIGHT_PX, draw: (context) => drawFlatStrip(blank, context) },
    table: createTable(headings, rows),
    note: translate('bending.testBendNote'),
  };
  const flatBar = findFlatBar(values);
  return {
    drawOverview: (context) => drawFoldedSection(values, blank, context),
    sections: [stripSection],
    profiles: flatBar ? [flatBar] : [],
    pieces: flatBar && listBlankPieces(flatBar, roundUpCutSizeMm(blank.flatMm, formatter.units)),
  };
}

function evaluateBending(values: BendingValues, locale: ToolLocale): Evaluation<FlatBlank> {
  const { formatter } = locale;
  const calculation = flatLength({ ...values, strengthClass: getStrengthClass(values.gradeCode) });
  const blank = getResult(calculation);
  return {
    calculation,
    headline: [
      { label: 'bending.flatLength', value: blank && formatter.formatQuantity(blank.flatMm, 'mm') },
      {
        label: 'bending.cutSize',
        value: blank && formatter.formatLength(roundUpCutSizeMm(blank.flatMm, formatter.units)),
      },
    ],
    report: blank && createBendingReport(values, blank, locale),
  };
}

export const BENDING_TOOL: Tool<BendingValues, FlatBlank> = {
  id: 'bending',
  storageSchema: z.partial(bendingValuesSchema),
  fieldLabels: {
    mode: 'bending.mode',
    legsMm: 'bending.leg',
    bendAnglesDeg: 'bending.bend',
    profileId: 'bending.flatBar',
    thicknessMm: 'library.thickness',
    insideRadiusMm: 'bending.insideRadius',
    kFactor: 'bending.kFactor',
    gradeCode: 'common.grade',
    blankWidthMm: 'bending.blankWidth',
  },
  createDefaults: createBendingDefaults,
  evaluate: evaluateBending,
};
