import { normalizeMeasurementText } from '../../units';

export type NameTokens = {
  words: string[];
  numbers: number[];
  /** The other reading of a lone "50.5", which Spanish and older drawings write for 50 × 5. */
  dottedNumbers?: number[];
  hasInchNotation: boolean;
  schedule?: number;
};

/** Wall of steel tubing by Birmingham Wire Gauge, in inches. */
const GAUGE_INCHES: Record<string, number> = {
  7: 0.18,
  8: 0.165,
  9: 0.148,
  10: 0.134,
  11: 0.12,
  12: 0.109,
  13: 0.095,
  14: 0.083,
  15: 0.072,
  16: 0.065,
  17: 0.058,
  18: 0.049,
  19: 0.042,
  20: 0.035,
};
const INCH_DENOMINATORS = [2, 4, 8, 16, 32, 64];

/** Spellings that span several tokens, each rewritten to its plain form. */
const REWRITES: [RegExp, string][] = [
  [/[\u0300-\u036f]/g, ''],
  [/[ø⌀∅φ]/g, ' dia '],
  [/ß/g, 'ss'],
  [/□/g, ' square '],
  [/\b([a-z])\.([a-z])\.([a-z])\b\.?/g, '$1$2$3 '], // I.P.N.
  [/([a-wyz])\.(?=\d)/g, '$1 '], // "ep.2", but not "x.250"
  [/\bhe[\s-]*(\d*)[\s-]*([abm])(?![a-z])/g, 'he$2 $1 '], // HE 200 A, HE-B 160
  [/\ba (?=froid|chaud|aile)/g, ''],
  [/\b4[ -]?k(?:an)?t\.?/g, 'vierkant '],
  [/\b6[ -]?k(?:an)?t\.?/g, 'hex '],
  [/\b(?:dou?ble|doppel|dubbele?)[ -]?te?\b/g, 'beam '],
  [/\bo[/.]d\b/g, ' od '],
  [/(\d) ?(?:#(?! ?\d)|(?:kg|lbs?)(?:\/(?:m|ft))?\b)/g, '$1 '], // The mass in "W6x15#" or "178x102x19kg"
  [/(mm|in)x/g, '$1 x'],
];

const SCHEDULE_PATTERN = /sch(?:ed(?:ule)?)?\W*(\d+)/;
const GAUGE_PATTERN = /(\d+)\s*(?:g|ga|gauge|gage)\b/;
const TOKEN_PATTERN = /[a-z]+|["#]|(?:\d+[ -])?\d+\/\d+(?![\d/]|[.,]\d)|\.?\d+(?:[.,/]\d+)*/g;
const FRACTION_PATTERN = /^(?:(\d+)[ -])?(\d+)\/(\d+)$/;

function readFraction(token: string): number | undefined {
  const [, whole = 0, numerator, denominator] = FRACTION_PATTERN.exec(token) ?? [];
  const isFraction = INCH_DENOMINATORS.includes(Number(denominator)) && Number(numerator) < Number(denominator);
  return isFraction ? Number(whole) + Number(numerator) / Number(denominator) : undefined;
}

/** Reads "42,4" as one number, and "30/30/3", "100.50.3" or "40.40.2,5" as three. */
function readNumberGroup(token: string): number[] {
  return token.split(/[/ -]/).flatMap((part) => {
    const separators = part.replace(/\d/g, '');
    const decimals = separators.length > 1 ? part.split(separators.includes('.') ? '.' : ',') : [part];
    return decimals.map((decimal) => Number(decimal.replace(',', '.')));
  });
}

export function tokenizeName(text: string): NameTokens {
  let plain = normalizeMeasurementText(text).normalize('NFD');
  for (const [pattern, replacement] of REWRITES) plain = plain.replace(pattern, replacement);

  const tokens: NameTokens = { words: [], numbers: [], hasInchNotation: false };
  const schedule = SCHEDULE_PATTERN.exec(plain)?.[1];
  if (schedule) {
    tokens.schedule = Number(schedule);
    plain = plain.replace(SCHEDULE_PATTERN, ' x ');
  }
  const gaugeInches = GAUGE_INCHES[GAUGE_PATTERN.exec(plain)?.[1] ?? ''];
  if (gaugeInches) {
    tokens.hasInchNotation = true;
    plain = plain.replace(GAUGE_PATTERN, ` x ${gaugeInches} `);
  }

  const numberTokens: string[] = [];
  for (const token of plain.match(TOKEN_PATTERN) ?? []) (/\d/.test(token) ? numberTokens : tokens.words).push(token);
  for (const token of numberTokens) {
    const fraction = readFraction(token);
    if (fraction !== undefined || token.startsWith('.')) tokens.hasInchNotation = true;
    tokens.numbers.push(...(fraction === undefined ? readNumberGroup(token) : [fraction]));
  }
  const onlyNumber = numberTokens.length === 1 ? numberTokens[0] : undefined;
  if (onlyNumber && /^\d{2,}\.[1-9]\d*$/.test(onlyNumber)) tokens.dottedNumbers = onlyNumber.split('.').map(Number);
  return tokens;
}
