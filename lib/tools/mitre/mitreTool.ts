import * as z from 'zod/mini';
import type { MitredPiece, MitredRectangle, SlopePieces } from '../../calc';
import { renameIssueFields } from '../fields';
import type { Evaluation, Tool, ToolLocale } from '../tool';
import { evaluateFrame, evaluatePiece } from './evaluateFlatFrame';
import { evaluateSlope } from './evaluateSlope';
import { createMitreDefaults, type MitreValues, mitreValuesSchema } from './mitreValues';

export type MitreResult = MitredRectangle | MitredPiece | SlopePieces;

const EVALUATORS = { frame: evaluateFrame, piece: evaluatePiece, slope: evaluateSlope };

const FIELDS_BY_INPUT_PATH: Record<string, keyof MitreValues> = {
  depthMm: 'member',
  depth1Mm: 'member',
  depth2Mm: 'otherMember',
  otherDepthMm: 'otherMember',
  'ends.0.otherDepthMm': 'otherMember',
  'ends.1.otherDepthMm': 'otherMember',
  'ends.0.cornerDeg': 'cornerDeg',
  'ends.1.cornerDeg': 'secondCornerDeg',
  slope1Deg: 'slope1',
  slope2Deg: 'slope2',
};

function evaluateMitre(values: MitreValues, locale: ToolLocale): Evaluation<MitreResult> {
  const evaluation: Evaluation<MitreResult> = EVALUATORS[values.mode](values, locale);
  return { ...evaluation, calculation: renameIssueFields(evaluation.calculation, FIELDS_BY_INPUT_PATH) };
}

export const MITRE_TOOL: Tool<MitreValues, MitreResult> = {
  id: 'mitre',
  storageSchema: z.partial(mitreValuesSchema),
  fieldLabels: {
    mode: 'mitre.mode',
    measuredAt: 'tools.measuredAt',
    widthMm: 'library.width',
    heightMm: 'library.height',
    dimensionMm: 'common.length',
    quantity: 'common.quantity',
    cornerDeg: 'mitre.cornerAngle',
    secondEnd: 'mitre.secondEnd',
    secondCornerDeg: 'mitre.secondCornerAngle',
    slope1: 'tools.slope1',
    slope2: 'tools.slope2',
    length1Mm: 'mitre.length1',
    length2Mm: 'mitre.length2',
    measuredAlong: 'tools.measuredAt',
    farEnd1: 'mitre.farEnd1',
    farEnd2: 'mitre.farEnd2',
    member: 'mitre.depth',
    hasOtherMember: 'mitre.hasOtherMember',
    otherMember: 'mitre.otherDepth',
    kerfMm: 'mitre.kerf',
  },
  createDefaults: createMitreDefaults,
  evaluate: evaluateMitre,
};
