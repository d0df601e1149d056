import gradeTable from './catalogue/grades.json';
import type { Family, Sizing } from './families';
import type { Profile } from './profile';

export { REFERENCE_DENSITY_KG_M3 } from './sectionProperties';

export type Material = 'carbon' | 'weathering' | 'stainless' | 'aluminium';
export type Grade = {
  code: string;
  aliases: string[];
  material: Material;
  sizing: Sizing;
  standard: string;
  densityKgM3: number;
};
/** `isAssumed`: the text was short or empty, so the user must be shown the grade that was chosen. */
export type GradeReading = { gradeCode: string; isAssumed: boolean };

export const GRADES = gradeTable as Grade[];

/** These standards cover only hollow sections, rolled shapes or pipe. */
const SECTION_ONLY_STANDARDS = ['EN 10219-1 / EN 10210-1', 'ASTM A992', 'ASTM A500', 'ASTM A53'];

export const PLATE_GRADES = GRADES.filter(({ standard }) => !SECTION_ONLY_STANDARDS.includes(standard));

const US_DEFAULT_GRADES: Partial<Record<Family, string>> = {
  W: 'A992',
  WT: 'A992',
  HP: 'A572-50',
  HSS: 'A500-C',
  HSS_ROUND: 'A500-C',
  GAUGE: 'A500-B',
  PIPE: 'A53-B',
};

/** Names that leave the quality open, and the grade that each takes. */
const SHORT_NAMES = new Map<string, { open: string; hollow?: string }>([
  ['S235', { open: 'S235JR', hollow: 'S235JRH' }],
  ['S275', { open: 'S275JR', hollow: 'S275J0H' }],
  ['S355', { open: 'S355J2', hollow: 'S355J2H' }],
  ['304', { open: '1.4301' }],
  ['316', { open: '1.4401' }],
  ['316L', { open: '1.4404' }],
  ['V2A', { open: '1.4301' }],
  ['ST37', { open: 'S235JR', hollow: 'S235JRH' }],
  ['ST52', { open: 'S355J2', hollow: 'S355J2H' }],
  ['A500', { open: 'A500-C' }],
  ['A572', { open: 'A572-50' }],
  ['A53', { open: 'A53-B' }],
]);

/** Names of the material that state no grade. */
const PLAIN_STEEL = /^(|-|(mild |carbon )?steel|ms|staal|(bau)?stahl|acier|acero)$/i;

/** Also matches grades and metals that the catalogue lacks, so that none of them is taken for plain steel. */
const GRADE_PATTERN = new RegExp(
  `(?<![\\w.,])(?:${[
    /s ?(?:185|235|275|355|420|450|460|500|690|700)(?: ?(?:j[r02o]|k2|[nmq]l?)[a-z]{0,2})?(?: ?\+ ?(?:ar|n|m|c))?(?! ?x ?(?:81[.,]4|104)\b)/, // S460x104 is a beam.
    /1\.[04]\d{3}(?! ?m\b)/,
    /(?:aisi|rvs|inox|ss|stainless(?: steel)?|edelstahl)(?:[ -]?3[01][46]l?)?|3[01][46]l|v[24]a/,
    /(?:astm )?a-?(?:36|53|500|513|529|572|588|992|1085)(?:[ -]?(?:gr(?:ade)?\.? ?)?[bc]|(?:-| ?gr(?:ade)?\.? ?)\d\d)?/,
    /(?:(?:en )?aw[ -]?\d{4}|alu(?:mini?um|minio)?(?: 60(?:6[013]|82))?)(?:[ -]?t\d+)?/,
    /c(?:35|45|60)[er]?|e[23][35]5|\d\d(?:crmo|mncr)s?\d(?:\+qt)?/,
    /corten(?: [ab])?|st\.?(?:37|52)(?:-\d)?|messing|brass|laiton|koper|kupfer|copper/,
  ]
    .map(({ source }) => source)
    .join('|')})(?!\\w)`,
  'i',
);

/** Takes the grade out of free text, such as a note. `gradeText` is empty if there is none. */
export function extractGradeText(text: string): { gradeText: string; remainder: string } {
  const match = GRADE_PATTERN.exec(text);
  if (!match) return { gradeText: '', remainder: text };
  const [gradeText] = match;
  return { gradeText, remainder: text.slice(0, match.index) + text.slice(match.index + gradeText.length) };
}

function normalizeGradeName(text: string): string {
  return text
    .toUpperCase()
    .replace(/\+ ?AR$|[^A-Z0-9]/g, '')
    .replace('JO', 'J0')
    .replace(/^(ASTM|AISI|RVS|INOX|SS|STAINLESS(STEEL)?|EDELSTAHL|ALU[A-Z]*|(EN)?AW)|GRADE|GR/g, '');
}

const gradesByCode = new Map(GRADES.map((grade) => [grade.code, grade]));
const codesByName = new Map(
  GRADES.flatMap(({ code, aliases }) => [code, ...aliases].map((name) => [normalizeGradeName(name), code] as const)),
);

export function findGrade(code: string): Grade | undefined {
  return gradesByCode.get(code);
}

/** For codes that were validated before they were stored. */
export function getGrade(code: string): Grade {
  const grade = findGrade(code);
  if (!grade) throw new Error(`Unknown grade code "${code}"`);
  return grade;
}

function isHollow(profile: Profile): boolean {
  return profile.section.shape.endsWith('Tube');
}

export function getDefaultGradeCode(profile: Profile): string {
  if (profile.sizing === 'US') return US_DEFAULT_GRADES[profile.family] ?? 'A36';
  if (profile.process === 'hotFinished') return 'S355J2H';
  return isHollow(profile) ? 'S235JRH' : 'S235JR';
}

/** Reads a typed grade for `profile`. Returns undefined for a grade that is not in the catalogue. */
export function readGrade(text: string, profile: Profile): GradeReading | undefined {
  if (PLAIN_STEEL.test(text.trim())) return { gradeCode: getDefaultGradeCode(profile), isAssumed: true };
  if (gradesByCode.has(text)) return { gradeCode: text, isAssumed: false };
  const name = normalizeGradeName(text);
  const gradeCode = codesByName.get(name);
  if (gradeCode) return { gradeCode, isAssumed: false };
  const short = SHORT_NAMES.get(name);
  if (!short) return undefined;
  return { gradeCode: isHollow(profile) ? (short.hollow ?? short.open) : short.open, isAssumed: true };
}
