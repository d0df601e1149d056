import * as z from 'zod/mini';
import { type Fishmouth, fishmouth } from '../../calc';
import { formatInchFraction, MM_PER_INCH } from '../../units';
import { getResult } from '../fields';
import { createTable, formatAngle, formatDimension } from '../formatFigures';
import type { Evaluation, Report, ResultSection, Tool, ToolLocale } from '../tool';
import { drawTubeJoint } from './drawTubeJoint';
import { drawUnwrappedTube, UNWRAPPED_TUBE_HEIGHT_PX } from './drawUnwrappedTube';
import { countTemplatePages, layOutTemplate } from './templateLayout';
import { createTubeDefaults, findTubeProfiles, type TubeValues, tubeValuesSchema } from './tubeValues';

function createOrdinateSection(
  { stationsDeg, cutbackMm, wrapMm }: Fishmouth,
  { translate, formatter }: ToolLocale,
): ResultSection {
  // On a small tube, 1/16 in is too coarse for the curve.
  const formatOrdinate = (lengthMm: number): string =>
    formatter.units === 'imperial'
      ? `${formatInchFraction(lengthMm / MM_PER_INCH, 32)}"`
      : formatDimension(lengthMm, formatter);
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
  const templateSection: ResultSection = {
    title: translate('tube.preview'),
    drawing: {
      heightPx: UNWRAPPED_TUBE_HEIGHT_PX,
      draw: (context) => drawUnwrappedTube(cut, layout.referenceMm, context),
    },
    figures: [
      { label: 'tube.contact', value: translate(`tube.${values.contact}`) },
      { label: 'tube.longPoint', value: formatter.formatLength(cut.longPointMm) },
      { label: 'tube.pages', value: `${countTemplatePages(layout)} × ${values.pageSize}` },
    ],
    note: translate('tube.workPointNote'),
  };
  return {
    drawOverview: (context) => drawTubeJoint(values, cut, context),
    sections: [templateSection, createOrdinateSection(cut, locale)],
    profiles: Object.values(findTubeProfiles(values)).filter((profile) => profile !== undefined),
  };
}

function evaluateTube(values: TubeValues, locale: ToolLocale): Evaluation<Fishmouth> {
  const calculation = fishmouth(values);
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
    contact: 'tube.contact',
    paperMm: 'tube.paper',
    stationCount: 'tube.stationCount',
    pageSize: 'tube.pageSize',
  },
  createDefaults: createTubeDefaults,
  evaluate: evaluateTube,
};
