import type { Family } from '../families';
import type { Process } from '../profile';

/** The wall series of pipe and threaded tube. */
export type Series = 'std' | 'xs' | 'xxs' | 'medium' | 'heavy';
export type NameUnit = 'mm' | 'in';

/** What one word says about a profile. A filler word has no fields. */
export type Meaning = {
  families?: Family[];
  /** Families that the word allows only if another word asks for them: "U" alone is UNP, "U UPE" is UPE. */
  secondaryFamilies?: Family[];
  /** The word is only used with metric sizes. */
  isMetric?: boolean;
  process?: Process;
  series?: Series;
  unit?: NameUnit;
};

const BOX_TUBES: Family[] = ['SHS', 'RHS', 'HSS', 'GAUGE'];
const ROUND_TUBES: Family[] = ['CHS', 'THREADED', 'PIPE', 'HSS_ROUND'];
const LIPPED_TUBES: Family[] = ['L_TUBE', 'T_TUBE', 'Z_TUBE'];
const WIDE_FLANGES: Family[] = ['HEA', 'HEB', 'HEM', 'UC', 'W', 'HP'];
const BEAMS: Family[] = [...WIDE_FLANGES, 'IPE', 'IPN', 'UB', 'S', 'M'];
const CHANNELS: Family[] = ['UNP', 'UPE', 'PFC', 'C', 'MC'];
const ANGLES: Family[] = ['L', 'US_L'];
const FLATS: Family[] = ['FLAT', 'US_FLAT'];
const ROUNDS: Family[] = ['ROUND', 'US_ROUND'];
const SQUARES: Family[] = ['SQUARE', 'US_SQUARE'];

/** Words are lower case without accents. `words` occur with either sizing, `metricWords` only with metric sizes. */
const ENTRIES: (Meaning & { words?: string; metricWords?: string })[] = [
  { families: ['HEA'], metricWords: 'hea ipbl' },
  { families: ['HEB'], metricWords: 'heb ipb' },
  { families: ['HEM'], metricWords: 'hem ipbv' },
  { families: ['HEA', 'HEB', 'HEM'], metricWords: 'he' },
  { families: ['IPE'], metricWords: 'ipe' },
  { families: ['IPN'], metricWords: 'ipn inp' },
  { families: ['UNP'], metricWords: 'unp upn' },
  { families: ['UPE'], metricWords: 'upe' },
  { families: ['UB'], metricWords: 'ub ukb' },
  { families: ['UC'], metricWords: 'uc ukc' },
  { families: ['UB', 'UC'], metricWords: 'universal' },
  { families: ['PFC'], metricWords: 'pfc ukpfc' },
  { families: ['W'], words: 'w wf' },
  { families: ['WT'], words: 'wt' },
  { families: ['S'], words: 's' },
  { families: ['M'], words: 'm' },
  { families: ['HP'], words: 'hp' },
  { families: ['C'], words: 'c' },
  { families: ['MC'], words: 'mc' },
  { families: ['IPN', 'S'], secondaryFamilies: BEAMS, words: 'i' },
  { families: WIDE_FLANGES, words: 'h wide', metricWords: 'breitflansch breedflens' },
  {
    families: BEAMS,
    secondaryFamilies: CHANNELS,
    words: 'beam column joist rsj',
    metricWords: 'balk ligger kolom trager traeger stutze poutrelle poutre poteau viga vigueta pilar',
  },
  { families: ['UNP'], secondaryFamilies: CHANNELS, metricWords: 'u' },
  { families: CHANNELS, words: 'channel', metricWords: 'canal' },
  { families: ['T', 'WT'], secondaryFamilies: ['T_TUBE'], words: 't tee', metricWords: 'te' },
  { families: ANGLES, secondaryFamilies: ['L_TUBE'], words: 'l' },
  {
    families: ANGLES,
    words: 'angle equal unequal',
    metricWords: `rsa rsea rsua uka ea ua ld lpn hoek hoeklijn gelijkzijdig ongelijkzijdig winkel gleichschenklig ungleichschenklig
      corniere egale inegale angular angulo`,
  },
  { families: ['Z_TUBE'], metricWords: 'z' },
  {
    families: LIPPED_TUBES,
    metricWords: 'window door flanged raam deur aanslag fenster tur anschlag menuiserie ailette carpinteria',
  },
  { families: ['SHS'], metricWords: 'shs qr qro tc' },
  { families: ['RHS', 'SHS'], metricWords: 'rhs rr rro' },
  { families: ['CHS'], metricWords: 'chs ro siederohr' },
  { families: ['SHS', 'RHS', 'CHS'], process: 'hotFinished', metricWords: 'msh' },
  { families: ['SHS', 'RHS'], process: 'hotFinished', metricWords: 'vkr' },
  { families: ['SHS', 'RHS'], process: 'coldFormed', metricWords: 'kkr' },
  { families: ['HSS', 'HSS_ROUND', 'GAUGE'], words: 'hss ts' },
  { families: BOX_TUBES, words: 'box', metricWords: '# k koker formrohr profilrohr vierkantrohr' },
  {
    families: [...BOX_TUBES, ...ROUND_TUBES],
    secondaryFamilies: LIPPED_TUBES,
    words: 'tube tubing hollow',
    metricWords: 'buis rohr hohl creux tubo hueco',
  },
  { families: ROUND_TUBES, words: 'pipe', metricWords: 'pijp tuyau tuberia' },
  { families: ['PIPE'], unit: 'in', words: 'nps' },
  { families: ['THREADED'], metricWords: 'dn nb threaded gas draad gewinde filete roscado' },
  {
    families: [...SQUARES, 'SHS', 'HSS', 'GAUGE'],
    words: 'square sq',
    metricWords: 'vierkant vierkante vkt vk quadrat carre cuadrado',
  },
  { families: SQUARES, metricWords: 'cuadradillo' },
  {
    families: [...BOX_TUBES, ...FLATS],
    words: 'rectangular rectangle rect',
    metricWords: 'rechth rechthoek rechthoekig rechthoekige rechteck rectangulaire',
  },
  {
    families: [...ROUNDS, 'CHS', 'HSS_ROUND'],
    secondaryFamilies: ROUND_TUBES,
    words: 'round rnd circular dia diam diameter',
    metricWords: 'rd rond ronde rund redondo diametre diametro durchmesser',
  },
  { families: [...ROUNDS, 'CHS', 'HSS_ROUND'], secondaryFamilies: [...ROUND_TUBES, ...BOX_TUBES], words: 'od' },
  { families: ROUNDS, words: 'rod rb', metricWords: 'varilla' },
  {
    families: FLATS,
    words: 'flat fl flt fb pl plt plate strip',
    metricWords: 'bl blech plaat tole chapa plat platte flach band meplat pletina platina llanta',
  },
  { families: ['HEX'], metricWords: 'sw hex hexagon hexagonal zeskant sechskant hexagone hexagono' },
  {
    families: [...FLATS, ...ROUNDS, ...SQUARES, 'HEX'],
    secondaryFamilies: [...ANGLES, 'T'],
    words: 'bar solid',
    metricWords: 'staf massief stab voll massiv barre plein barra macizo maciza liso',
  },
  { process: 'coldFormed', words: 'cold cf koud kalt froid frio' },
  { process: 'hotFinished', words: 'hot hf warm chaud caliente' },
  { series: 'std', words: 'std standard' },
  { series: 'xs', words: 'xs xh' },
  { series: 'xxs', words: 'xxs xxh' },
  { series: 'medium', words: 'medium middel middelzwaar mittel mittelschwer moyen moyenne media' },
  { series: 'heavy', words: 'heavy zwaar schwer lourd forte pesada' },
  { unit: 'mm', words: 'mm' },
  { unit: 'in', words: '" in inch inches duim zoll pouce pulgada' },
  {
    words: `x by sch sched schedule ga gauge gage steel mild iron section shape profile structural flange wall thick formed finished rolled
      staal stalen ijzer profiel gevormd gewalst vervaardigd stahl eisen profil material gefertigt geformt gewalzt
      fer acier de en ep epaisseur forme fini lamine perfil acero hierro estructural espesor conformado acabado laminado
      ms hr black welded erw parallel zwart zwarte gelast gelaste schwarz geschweisst noir soude serrurier aile large
      negro soldado simple`,
  },
];

const MIN_COMPOUND_PART_LENGTH = 2;

function buildVocabulary(): Map<string, Meaning> {
  const vocabulary = new Map<string, Meaning>();
  for (const { words, metricWords, ...meaning } of ENTRIES) {
    for (const word of words?.split(/\s+/) ?? []) vocabulary.set(word, meaning);
    for (const word of metricWords?.split(/\s+/) ?? []) vocabulary.set(word, { ...meaning, isMetric: true });
  }
  return vocabulary;
}

const VOCABULARY = buildVocabulary();

/** Looks up a word, its plural, or a compound such as "rund|rohr". Returns undefined for an unknown word. */
export function lookUpWord(word: string): Meaning[] | undefined {
  const meaning = VOCABULARY.get(word) ?? VOCABULARY.get(word.replace(/(.{3})[se]$/, '$1'));
  if (meaning) return [meaning];
  for (let index = word.length - MIN_COMPOUND_PART_LENGTH - 1; index >= MIN_COMPOUND_PART_LENGTH; index--) {
    const head = VOCABULARY.get(word.slice(0, index));
    const tail = head && lookUpWord(word.slice(index));
    if (head && tail) return [head, ...tail];
  }
  return undefined;
}

/** The families of every word that starts with `prefix`, for a word that is still being typed. */
export function completeWord(prefix: string): Family[] {
  const families = new Set<Family>();
  VOCABULARY.forEach((meaning, word) => {
    if (word.startsWith(prefix)) meaning.families?.forEach((family) => families.add(family));
  });
  return [...families];
}
