import { mitreSlopePieces, type SlopePieces } from '../../calc';
import { getResult } from '../fields';
import { formatAngle, formatAnglePair } from '../formatFigures';
import { createPiece, listMemberProfiles } from '../member';
import { addSlopeWorking, getSlopeDeg } from '../slope';
import type { Evaluation, Report, ResultSection, ToolLocale } from '../tool';
import { drawSlopeJoint } from './drawSlopeJoint';
import { getOtherMember, type MitreValues } from './mitreValues';
import { createPieceSection, formatEdgeAngles } from './pieceSection';

function createSlopeReport(values: MitreValues, joint: SlopePieces, { translate, formatter }: ToolLocale): Report {
  const [first, second] = joint.pieces;
  const parts = [
    { member: values.member, piece: first },
    { member: getOtherMember(values), piece: second },
  ];
  const pieceSections = parts.map(({ member, piece }, index) =>
    createPieceSection(translate('tools.member', { number: index + 1 }), piece, member.sizeMm, formatter),
  );
  const stockSection: ResultSection = {
    title: translate('mitre.stockTitle'),
    figures: [{ label: 'mitre.stock', value: formatter.formatLength(first.stockMm + second.stockMm) }],
  };
  return {
    drawOverview: (context) => drawSlopeJoint(values, joint, context),
    sections: [...pieceSections, stockSection],
    profiles: listMemberProfiles(parts.map((part) => part.member)),
    pieces: parts.map(({ member, piece }) => createPiece(member, piece.overallMm, 1, piece.sawDeg)),
  };
}

export function evaluateSlope(values: MitreValues, locale: ToolLocale): Evaluation<SlopePieces> {
  const { formatter } = locale;
  const calculation = mitreSlopePieces({
    ...values,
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
