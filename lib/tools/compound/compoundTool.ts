import * as z from 'zod/mini';
import { type CompoundCut, type CompoundJoint, mitreCompound, type MitreCompoundInput } from '../../calc';
import { getResult, renameIssueFields } from '../fields';
import { formatAngle, formatAngleList } from '../formatFigures';
import { addSlopeWorking } from '../slope';
import type { Evaluation, Tool, ToolLocale } from '../tool';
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

function evaluateCompound(values: CompoundValues, locale: ToolLocale): Evaluation<CompoundJoint> {
  const input = toCompoundInput(values);
  const calculation = renameIssueFields(mitreCompound(input), mapCompoundFields(input));
  const joint = getResult(calculation);
  const profile = findCompoundProfile(values);
  return {
    calculation: addSlopeWorking(calculation, { s1: values.slope1, s2: values.slope2 }),
    headline: listHeadline(input, joint, locale),
    report: joint && {
      drawOverview: (context) => drawCompoundJoint(input, context),
      sections: listCompoundSections(input, joint, locale),
      profiles: profile ? [profile] : [],
    },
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
  },
  createDefaults: createCompoundDefaults,
  evaluate: evaluateCompound,
};
