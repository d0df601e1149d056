import { type EndCut, type EndCuts, SQUARE_END_CUTS } from '../projects/endCuts';
import { LINE_LIMITS } from '../projects/line';
import { normalizeMeasurementText, parseNumber } from '../units';

export const PIECE_WORDS =
  /st(?:uks?|ück|ueck|uck|c?ks?)?|pcs?|pces?|pi[eè]ces?|piezas?|pzas?|pzs?|uds?|unidad(?:es)?|unit[eé]?s?|ea|off|nos?|nr|maal|keer|mal|fois|lengtes?|lengths|stangen?|barres|barras|bars|sticks?/;

const QUANTITY_AFFIX = new RegExp(`^[x×] ?| ?(?:[x×u]|${PIECE_WORDS.source})\\.?$`, 'gi');
const END_CUT = /([-+]?\d+(?:[.,]\d+)?(?:e-\d+)?) ?(?:[°o]|deg|gr(?:ad(?:en|os)?)?)? ?([hb])?/g;
/** A bare number below this is taken for a quantity, and one from it upwards for a length. */
const QUANTITY_LENGTH_BOUNDARY = 100;

/** Reads "6", "6 st" or "6,00". Returns null unless it is a valid quantity. */
export function parseQuantity(text: string): number | null {
  // "3,000" is 3 on a delivery note and 3000 in a US list.
  const parsed = parseNumber(/\D/.test(text) ? text.replace(QUANTITY_AFFIX, '') : text, 'ambiguous');
  if (!parsed.ok || !Number.isInteger(parsed.value)) return null;
  return parsed.value >= 1 && parsed.value <= LINE_LIMITS.maxQuantity ? parsed.value : null;
}

export function isTypicalQuantity(text: string): boolean {
  return (parseQuantity(text) ?? Infinity) < QUANTITY_LENGTH_BOUNDARY;
}

/** Reads "45", "45/45", "2x45°" or "45° h / -30° b". Returns null if the text is not one or two saw angles. */
export function parseEndCuts(text: string): EndCuts | null {
  if (text === '') return SQUARE_END_CUTS;
  const plain = normalizeMeasurementText(text)
    .replace(/^2 ?x ?(.+)/, '$1/$1')
    .replace(/^1 ?x/, '');
  const cuts = Array.from(plain.matchAll(END_CUT), ([, angle = '', side]): EndCut => {
    return { angleDeg: Number(angle.replace(',', '.')), side: side === 'b' ? 'b' : 'h' };
  });
  // In "45-45" the hyphen is a separator or a sign.
  if (cuts.length > 2 || /[\d°]-\d/.test(plain) || /[^\s/;,|-]/.test(plain.replace(END_CUT, ''))) return null;
  // Some shops write a square cut as 90°. Only 45° means the same in both conventions.
  const isConventionFree = cuts.every(({ angleDeg }) => angleDeg % 45 === 0);
  const [start = SQUARE_END_CUTS[0], end = SQUARE_END_CUTS[1]] = cuts.map((cut) =>
    isConventionFree && cut.angleDeg === 90 ? { ...cut, angleDeg: 0 } : cut,
  );
  const isInRange = [start, end].every(({ angleDeg }) => Math.abs(angleDeg) <= LINE_LIMITS.maxSawAngleDeg);
  return isInRange ? [start, end] : null;
}

/** Writes a number so that it reads back exactly: "333.375" would be taken for thousands, "333.3750" is not. */
export function formatNumberCell(value: number): string {
  return String(value).replace(/^\d{1,3}\.\d{3}$/, '$&0');
}

/** Writes an end cut so that `parseEndCuts` reads it back exactly. */
export function formatEndCutCell({ angleDeg, side }: EndCut): string {
  return `${angleDeg}° ${side}`;
}
