import type { MitredPiece } from '../../calc';
import type { Formatter } from '../../units';
import { formatAnglePair } from '../formatFigures';
import type { ResultFigure, ResultSection } from '../tool';
import { drawPiece, PIECE_DRAWING_HEIGHT_PX } from './drawPiece';

export function formatEdgeAngles([firstDeg, secondDeg]: [number, number], formatter: Formatter): string {
  return formatAnglePair([90 - Math.abs(firstDeg), 90 - Math.abs(secondDeg)], formatter);
}

/** The saw settings have no sign, as the drawing beside them shows which way each cut runs. */
export function listPieceFigures({ overallMm, setbackMm, sawDeg }: MitredPiece, formatter: Formatter): ResultFigure[] {
  const shortPointsMm = Math.abs(overallMm - Math.abs(setbackMm[0]) - Math.abs(setbackMm[1]));
  return [
    { label: 'mitre.overall', value: formatter.formatLength(overallMm) },
    { label: 'mitre.shortPoints', value: formatter.formatLength(shortPointsMm) },
    {
      label: 'mitre.sawSettingFromSquare',
      value: formatAnglePair([Math.abs(sawDeg[0]), Math.abs(sawDeg[1])], formatter),
    },
    { label: 'mitre.edgeAngle', value: formatEdgeAngles(sawDeg, formatter) },
  ];
}

export function createPieceSection(
  title: string,
  piece: MitredPiece,
  depthMm: number,
  formatter: Formatter,
): ResultSection {
  return {
    title,
    drawing: { heightPx: PIECE_DRAWING_HEIGHT_PX, draw: (context) => drawPiece(piece, depthMm, context) },
    figures: listPieceFigures(piece, formatter),
  };
}
