import * as z from 'zod/mini';
import { lineInputSchema } from '../../projects/line';

export const MAX_NOTE_NUMBER_LENGTH = 40;

/** A profile with its length, or the plate at `plateIndex` of the order. */
export type Article = { profileId: string | null; lengthMm: number | null; plateIndex: number | null };

/** In a draft, what the scan could not read is null. */
export type DeliveryLine = Article & {
  id: string;
  /** As the note gives it, so possibly short ("S235") or empty. */
  gradeText: string;
  quantity: number | null;
  /** The profile name as it was scanned; empty for a line that was entered by hand. */
  scannedName: string;
  isUncertain: boolean;
};

export type CompleteDeliveryLine = DeliveryLine & { quantity: number };

export type Delivery = {
  id: string;
  requestId: string;
  noteNumber: string;
  receivedAtMs: number;
  lines: DeliveryLine[];
};

const { profileId, lengthMm, quantity } = lineInputSchema.shape;

const profileLineSchema = z.object({ profileId, lengthMm, quantity, gradeText: z.string() });
const plateLineSchema = z.extend(profileLineSchema, { profileId: z.null(), lengthMm: z.null() });

export type DeliveryLineInput = Pick<DeliveryLine, 'profileId' | 'lengthMm' | 'quantity' | 'gradeText'>;

/** The rules for editing `line`. */
export function getDeliveryLineSchema(line: DeliveryLine): z.ZodMiniType<DeliveryLineInput, DeliveryLineInput> {
  return line.plateIndex === null ? profileLineSchema : plateLineSchema;
}

/** Only complete lines are compared and saved. */
export function isLineComplete(line: DeliveryLine): line is CompleteDeliveryLine {
  const hasArticle = line.plateIndex !== null || (line.profileId !== null && line.lengthMm !== null);
  return hasArticle && line.quantity !== null;
}
