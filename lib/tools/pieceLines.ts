import * as z from 'zod/mini';
import { UserError } from '../i18n';
import { LINE_LIMITS, type LineInput, lineInputSchema } from '../projects';
import type { Formatter } from '../units';
import { formatAngle } from './formatFigures';
import type { Piece } from './tool';

/** `assemblyCount` multiplies the quantity of every piece, as for the two leaves of a gate. */
export const pieceDetailsSchema = z.object({
  assemblyCount: lineInputSchema.shape.quantity,
  mark: lineInputSchema.shape.mark,
});

export type PieceDetails = z.infer<typeof pieceDetailsSchema>;

/** Drops floating-point noise and -0, so that equal pieces stay equal in a cutting plan. 1/16 in needs four decimals. */
function removeNoise(value: number): number {
  const rounded = Number(value.toFixed(4));
  return rounded === 0 ? 0 : rounded;
}

/** Throws a UserError if the piece is beyond what a cut list holds. */
export function createPieceLine(
  piece: Piece,
  gradeCode: string,
  { mark, assemblyCount }: PieceDetails,
  formatter: Formatter,
): LineInput {
  const { data: line } = lineInputSchema.safeParse({
    profileId: piece.profile?.id,
    gradeCode,
    lengthMm: removeNoise(piece.lengthMm),
    quantity: piece.quantity * assemblyCount,
    mark,
    endCuts: piece.endCuts.map(({ angleDeg, side }) => ({ angleDeg: removeNoise(angleDeg), side })),
  });
  if (line) return line;
  throw new UserError('tools.pieceOutOfRange', {
    maxQuantity: LINE_LIMITS.maxQuantity,
    minLength: formatter.formatLength(LINE_LIMITS.minLengthMm),
    maxLength: formatter.formatLength(LINE_LIMITS.maxLengthMm),
    maxAngle: formatAngle(LINE_LIMITS.maxSawAngleDeg, formatter),
  });
}
