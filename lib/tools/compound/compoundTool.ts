import * as z from 'zod/mini';
import {
  type Calculation,
  type CompoundCut,
  type CompoundJoint,
  mitreCompound,
  type MitreCompoundInput,
} from '../../calc';
import { checkMemberLength, listBlankPieces } from '../blanks';
import { getResult, renameIssueFields } from '../fields';
import { formatAngle, formatAngleList } from '../formatFigures';
import { addSlopeWorking } from '../slope';
import type { Evaluation, Report, Tool, ToolLocale } from '../tool';
import { listCompoundMembers } from './compoundMembers';
import { listCompoundSections } from './compoundSections';
import {
  type CompoundValues,
  compoundValuesSchema,
  createCompoundDefaults,
  findCompoundProfile,
  mapCompoundFields,
  toCompoundInput,
} from './compoundValues';
import { drawCompoundJoint } from './drawCompoundJoint';

function listHeadline(
  input: MitreCompoundInput,
  joint: CompoundJoint | undefined,
  { formatter }: ToolLocale,
): Evaluation<CompoundJoint>['headline'] {
  if (input.isRound)
    return [{ label: 'mitre.sawSettingFromSquare', value: joint && formatAngle(joint.member1.plainCutDeg, formatter) }];
  const formatSettings = (cut: CompoundCut | undefined): string | undefined =>
    cut && formatAngleList([cut.mitreDeg, cut.bevelDeg].map(Math.abs), formatter);
  if (input.joint === 'plumbFace') return [{ label: 'compound.settings', value: formatSettings(joint?.member1) }];
  return [
    { label: 'compound.member1Settings', value: formatSettings(joint?.member1) },
    { label: 'compound.member2Settings', value: formatSettings(joint?.member2) },
    { label: 'compound.twist', value: joint?.member2 && formatAngle(Math.abs(joint.twistDeg), formatter) },
  ];
}

function calculateCompound(values: CompoundValues, input: MitreCompoundInput): Calculation<CompoundJoint> {
  const calculation = renameIssueFields(mitreCompound(input), mapCompoundFields(input));
  if (!calculation.ok) return calculation;
  for (const { number, longPointMm } of listCompoundMembers(values, input, calculation.result)) {
    const field = `length${number}Mm` as const;
    const failure = checkMemberLength(field, values[field], longPointMm);
    if (failure) return failure;
  }
  return calculation;
}

function createCompoundReport(
  values: CompoundValues,
  input: MitreCompoundInput,
  joint: CompoundJoint,
  locale: ToolLocale,
): Report {
  const profile = findCompoundProfile(values);
  const members = listCompoundMembers(values, input, joint);
  return {
    drawOverview: (context) => drawCompoundJoint(input, context),
    sections: listCompoundSections(input, joint, members, locale),
    profiles: profile ? [profile] : [],
    pieces: members.flatMap(({ blankLengthMm }) => listBlankPieces(profile, blankLengthMm)),
  };
}

function evaluateCompound(values: CompoundValues, locale: ToolLocale): Evaluation<CompoundJoint> {
  const input = toCompoundInput(values);
  const calculation = calculateCompound(values, input);
  const joint = getResult(calculation);
  return {
    calculation: addSlopeWorking(calculation, { s1: values.slope1, s2: values.slope2 }),
    headline: listHeadline(input, joint, locale),
    report: joint && createCompoundReport(values, input, joint, locale),
  };
}

export const COMPOUND_TOOL: Tool<CompoundValues, CompoundJoint> = {
  id: 'compound',
  storageSchema: z.partial(compoundValuesSchema),
  fieldLabels: {
    joint: 'compound.joint',
    slope1: 'tools.slope1',
    slope2: 'tools.slope2',
    turnDeg: 'compound.turn',
    skewDeg: 'compound.skew',
    turnSide: 'compound.turnSide',
    profileId: 'common.profile',
    sectionForm: 'library.section',
    widthMm: 'library.width',
    heightMm: 'library.height',
    diameterMm: 'library.diameter',
    length1Mm: 'compound.length1',
    length2Mm: 'compound.length2',
  },
  createDefaults: createCompoundDefaults,
  evaluate: evaluateCompound,
};
