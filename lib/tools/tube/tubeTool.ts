import * as z from 'zod/mini';
import { type Calculation, type Fishmouth, fishmouth } from '../../calc';
import { checkMemberLength, listBlankFigures, listBlankPieces } from '../blanks';
import { getResult } from '../fields';
import { createTable, formatAngle, formatDimension, formatThirtySeconds } from '../formatFigures';
import type { Evaluation, Report, ResultSection, Tool, ToolLocale } from '../tool';
import { drawTubeJoint } from './drawTubeJoint';
import { drawUnwrappedTube, UNWRAPPED_TUBE_HEIGHT_PX } from './drawUnwrappedTube';
import { countTemplatePages, layOutTemplate } from './templateLayout';
import { createTubeDefaults, findTubeProfiles, type TubeValues, tubeValuesSchema } from './tubeValues';

function createOrdinateSection(
  { stationsDeg, cutbackMm, wrapMm }: Fishmouth,
  { translate, formatter }: ToolLocale,
): ResultSection {
  const formatOrdinate = (lengthMm: number): string =>
    formatter.units === 'imperial' ? formatThirtySeconds(lengthMm) : formatDimension(lengthMm, formatter);
  const rows = [...stationsDeg, 360].map((stationDeg, index) => [
    formatAngle(stationDeg, formatter),
    formatOrdinate((wrapMm * stationDeg) / 360),
    formatOrdinate(cutbackMm[index % cutbackMm.length] ?? 0),
  ]);
  return {
    title: translate('tube.ordinates'),
    table: createTable([translate('tools.angle'), translate('tube.around'), translate('tube.cutback')], rows),
    note: translate('tube.ordinatesNote'),
  };
}

function createTubeReport(values: TubeValues, cut: Fishmouth, locale: ToolLocale): Report {
  const { translate, formatter } = locale;
  const layout = layOutTemplate(cut, values.pageSize, formatter.units);
  const profiles = findTubeProfiles(values);
  const blankLengthMm = values.branchLengthMm - cut.longPointMm;
  const templateSection: ResultSection = {
    title: translate('tube.preview'),
    drawing: {
      heightPx: UNWRAPPED_TUBE_HEIGHT_PX,
      draw: (context) => drawUnwrappedTube(cut, layout.referenceMm, context),
    },
    figures: [
      { label: 'tube.contact', value: translate(`tube.${values.contact}`) },
      { label: 'tube.longPoint', value: formatter.formatLength(cut.longPointMm) },
      ...listBlankFigures(blankLengthMm, formatter),
      { label: 'tube.pages', value: `${countTemplatePages(layout)} × ${values.pageSize}` },
    ],
    note: translate('tube.workPointNote'),
  };
  return {
    drawOverview: (context) => drawTubeJoint(values, cut, context),
    sections: [templateSection, createOrdinateSection(cut, locale)],
    profiles: Object.values(profiles).filter((profile) => profile !== undefined),
    pieces: listBlankPieces(profiles.branch, blankLengthMm),
  };
}

function calculateTube(values: TubeValues): Calculation<Fishmouth> {
  const calculation = fishmouth(values);
  if (!calculation.ok) return calculation;
  const { longPointMm, depthMm } = calculation.result;
  return checkMemberLength('branchLengthMm', values.branchLengthMm, longPointMm + depthMm) ?? calculation;
}

function evaluateTube(values: TubeValues, locale: ToolLocale): Evaluation<Fishmouth> {
  const calculation = calculateTube(values);
  const cut = getResult(calculation);
  return {
    calculation,
    headline: [
      { label: 'tube.depth', value: cut && locale.formatter.formatLength(cut.depthMm) },
      { label: 'tube.wrap', value: cut && locale.formatter.formatLength(cut.wrapMm) },
    ],
    report: cut && createTubeReport(values, cut, locale),
  };
}

export const TUBE_TOOL: Tool<TubeValues, Fishmouth> = {
  id: 'tube',
  storageSchema: z.partial(tubeValuesSchema),
  fieldLabels: {
    mainProfileId: 'tube.main',
    mainOdMm: 'tube.mainDiameter',
    branchProfileId: 'tube.branch',
    branchOdMm: 'tube.branchDiameter',
    wallMm: 'tube.wall',
    angleDeg: 'tools.angle',
    offsetMm: 'tube.offset',
    branchLengthMm: 'tube.branchLength',
    contact: 'tube.contact',
    paperMm: 'tube.paper',
    stationCount: 'tube.stationCount',
    pageSize: 'tube.pageSize',
  },
  createDefaults: createTubeDefaults,
  evaluate: evaluateTube,
};
