import { mitreSlope, type SlopeJoint } from '../../calc';
import type { MessageKey } from '../../i18n';
import { getResult } from '../fields';
import { createTable, formatAngle, formatAnglePair } from '../formatFigures';
import { listMemberProfiles } from '../member';
import { addSlopeWorking, getSlopeDeg } from '../slope';
import type { Evaluation, Report, ToolLocale } from '../tool';
import { drawSlopeJoint } from './drawSlopeJoint';
import { formatEdgeAngles } from './evaluateFlatFrame';
import { getOtherMember, type MitreValues } from './mitreValues';

function createSlopeReport(values: MitreValues, joint: SlopeJoint, { translate, formatter }: ToolLocale): Report {
  const headings = ['', translate('tools.member', { number: 1 }), translate('tools.member', { number: 2 })];
  const createAngleRow = (label: MessageKey, anglesDeg: number[]): string[] => [
    translate(label),
    ...anglesDeg.map((angleDeg) => formatAngle(angleDeg, formatter)),
  ];
  const formatLongEdge = (setbackMm: number): string => {
    if (setbackMm === 0) return '–';
    const isTopLong = joint.outsideEdge === 'top' ? setbackMm > 0 : setbackMm < 0;
    return translate(isTopLong ? 'tools.top' : 'tools.bottom');
  };
  const jointRows = [
    createAngleRow('mitre.sawSettingFromSquare', joint.sawDeg),
    createAngleRow(
      'mitre.edgeAngle',
      joint.sawDeg.map((sawDeg) => 90 - Math.abs(sawDeg)),
    ),
    [translate('mitre.setback'), ...joint.setbackMm.map((setbackMm) => formatter.formatLength(Math.abs(setbackMm)))],
    [translate('mitre.longEdge'), ...joint.setbackMm.map(formatLongEdge)],
  ];
  const freeEndRows = [
    createAngleRow('mitre.plumbEnd', joint.plumbEndDeg),
    createAngleRow('mitre.levelEnd', joint.levelEndDeg),
  ];
  return {
    drawOverview: (context) => drawSlopeJoint(values, joint, context),
    sections: [
      { title: translate('mitre.cut'), table: createTable(headings, jointRows) },
      { title: translate('mitre.freeEnds'), table: createTable(headings, freeEndRows) },
    ],
    profiles: listMemberProfiles([values.member, getOtherMember(values)]),
  };
}

export function evaluateSlope(values: MitreValues, locale: ToolLocale): Evaluation<SlopeJoint> {
  const { formatter } = locale;
  const calculation = mitreSlope({
    slope1Deg: getSlopeDeg(values.slope1),
    slope2Deg: getSlopeDeg(values.slope2),
    depth1Mm: values.member.sizeMm,
    depth2Mm: getOtherMember(values).sizeMm,
  });
  const joint = getResult(calculation);
  return {
    calculation: addSlopeWorking(calculation, { s1: values.slope1, s2: values.slope2 }),
    headline: [
      { label: 'mitre.sawSettingFromSquare', value: joint && formatAnglePair(joint.sawDeg, formatter) },
      { label: 'mitre.edgeAngle', value: joint && formatEdgeAngles(joint.sawDeg, formatter) },
      { label: 'mitre.cornerAngle', value: joint && formatAngle(joint.includedDeg, formatter) },
    ],
    report: joint && createSlopeReport(values, joint, locale),
  };
}
