import { type MitredPiece, type MitredRectangle, mitreFrame, mitreRectangle } from '../../calc';
import type { SectionShape } from '../../profiles';
import { getResult } from '../fields';
import { formatAnglePair, formatDimension } from '../formatFigures';
import { createPiece, findMemberProfile, listMemberProfiles, type Member } from '../member';
import type { Evaluation, Report, ResultFigure, ResultSection, ToolLocale } from '../tool';
import { drawFrame } from './drawFrame';
import { drawPiece } from './drawPiece';
import { getOtherMember, type MitreValues } from './mitreValues';
import { createPieceSection, formatEdgeAngles, listPieceFigures } from './pieceSection';

/** These cannot be turned over between cuts, so neighbouring pieces cannot share one. */
const HANDED_SHAPES: SectionShape[] = ['angle', 'channel', 'tee', 'lTube', 'tTube', 'zTube'];

function createStockSection(
  stock: { stockMm: number; sharedStockMm: number | null },
  member: Member,
  { translate, formatter }: ToolLocale,
): ResultSection {
  const title = translate('mitre.stockTitle');
  const stockFigure: ResultFigure = { label: 'mitre.stock', value: formatter.formatLength(stock.stockMm) };
  const shape = findMemberProfile(member)?.section.shape;
  if (stock.sharedStockMm === null || (shape && HANDED_SHAPES.includes(shape)))
    return { title, figures: [stockFigure] };
  return {
    title,
    figures: [stockFigure, { label: 'mitre.sharedStock', value: formatter.formatLength(stock.sharedStockMm) }],
    note: translate('mitre.sharedStockNote'),
  };
}

function createFrameReport(values: MitreValues, frame: MitredRectangle, locale: ToolLocale): Report {
  const { translate, formatter } = locale;
  const sides = [
    { title: translate('mitre.horizontals'), member: values.member, piece: frame.horizontal },
    { title: translate('mitre.verticals'), member: getOtherMember(values), piece: frame.vertical },
  ];
  const pieceSections = sides.map(({ title, member, piece }) =>
    createPieceSection(`${title} · ${translate('common.pieces', { count: 2 })}`, piece, member.sizeMm, formatter),
  );
  const squaringSection: ResultSection = {
    title: translate('mitre.squaring'),
    figures: [
      { label: 'mitre.outsideDiagonal', value: formatter.formatLength(frame.diagonalMm) },
      { label: 'mitre.insideDiagonal', value: formatter.formatLength(frame.insideDiagonalMm) },
    ],
    note: translate('mitre.squaringNote'),
  };
  // Two profiles come from two bars, even if their depths are equal.
  const stock = { stockMm: frame.stockMm, sharedStockMm: values.hasOtherMember ? null : frame.sharedStockMm };
  return {
    drawOverview: (context) => drawFrame(values, frame, context),
    sections: [...pieceSections, squaringSection, createStockSection(stock, values.member, locale)],
    profiles: listMemberProfiles(sides.map((side) => side.member)),
    pieces: sides.map(({ member, piece }) => createPiece(member, piece.overallMm, 2, piece.sawDeg)),
  };
}

export function evaluateFrame(values: MitreValues, locale: ToolLocale): Evaluation<MitredRectangle> {
  const { formatter } = locale;
  const calculation = mitreRectangle({
    ...values,
    depthMm: values.member.sizeMm,
    otherDepthMm: getOtherMember(values).sizeMm,
  });
  const frame = getResult(calculation);
  return {
    calculation,
    headline: [
      {
        label: 'mitre.cutLengths',
        value:
          frame &&
          `${formatDimension(frame.horizontal.overallMm, formatter)} × ${formatter.formatLength(frame.vertical.overallMm)}`,
      },
      {
        label: 'mitre.sawSetting',
        value: frame && formatAnglePair([frame.horizontal.sawDeg[0], frame.vertical.sawDeg[0]], formatter),
      },
      { label: 'mitre.diagonal', value: frame && formatter.formatLength(frame.diagonalMm) },
    ],
    report: frame && createFrameReport(values, frame, locale),
  };
}

function createPieceReport(values: MitreValues, piece: MitredPiece, locale: ToolLocale): Report {
  const { member, quantity } = values;
  const stock = { stockMm: quantity * piece.stockMm, sharedStockMm: quantity > 1 ? piece.sharedStockMm : null };
  return {
    drawOverview: (context) => drawPiece(piece, member.sizeMm, context, values),
    sections: [
      { title: locale.translate('mitre.cut'), figures: listPieceFigures(piece, locale.formatter) },
      createStockSection(stock, member, locale),
    ],
    profiles: listMemberProfiles([member]),
    pieces: [createPiece(member, piece.overallMm, quantity, piece.sawDeg)],
  };
}

export function evaluatePiece(values: MitreValues, locale: ToolLocale): Evaluation<MitredPiece> {
  const { formatter } = locale;
  const firstEnd = { cornerDeg: values.cornerDeg, otherDepthMm: getOtherMember(values).sizeMm };
  const secondEnds = { same: firstEnd, square: null, other: { ...firstEnd, cornerDeg: values.secondCornerDeg } };
  const calculation = mitreFrame({
    ...values,
    depthMm: values.member.sizeMm,
    ends: [firstEnd, secondEnds[values.secondEnd]],
  });
  const piece = getResult(calculation);
  return {
    calculation,
    headline: [
      { label: 'mitre.overall', value: piece && formatter.formatLength(piece.overallMm) },
      { label: 'mitre.sawSetting', value: piece && formatAnglePair(piece.sawDeg, formatter) },
      { label: 'mitre.edgeAngle', value: piece && formatEdgeAngles(piece.sawDeg, formatter) },
    ],
    report: piece && createPieceReport(values, piece, locale),
  };
}
