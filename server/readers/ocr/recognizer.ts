import { readFile } from 'node:fs/promises';
import { InferenceSession, Tensor } from 'onnxruntime-web';
import { type Image, normalizeInputToRgb } from 'paddleocr';
import type { Character } from './textBox';

const INPUT_HEIGHT_PX = 48;
const MIN_INPUT_WIDTH_PX = 48;
const MAX_INPUT_WIDTH_PX = 2400;
const MID_GRAY = 127.5;
/** The model also knows 6,000 Chinese characters, which it would otherwise see in stains and line art. */
const SUPPORTED_CHARACTER = /^[\x20-\x7e\xa1-\xffΦφ□]$/;
const EQUIVALENT_CHARACTERS: Record<string, string> = {
  '×': 'x',
  '“': '"',
  '”': '"',
  '″': '"',
  '‘': "'",
  '’': "'",
  '′': "'",
  '—': '-',
  '–': '-',
  一: '-',
  Φ: 'Ø',
  φ: 'Ø',
};

/** Reads one line of text. In the result, `x` is a fraction of the crop's width. */
export type Recognizer = (crop: Image) => Promise<Character[]>;

/** The model's output classes for each supported character. The empty string is the CTC blank. */
type Alphabet = Map<string, number[]>;

type Candidate = Pick<Character, 'text' | 'confidence'>;
/** The model's output for one narrow slice of the crop. */
type Step = Character & { likeliestDigit: Candidate };

function isDigit({ text }: Candidate): boolean {
  return text >= '0' && text <= '9';
}

function isGap({ text }: Candidate): boolean {
  return text === '' || text === ' ';
}

function createAlphabet(dictionary: string): Alphabet {
  const alphabet: Alphabet = new Map([['', [0]]]);
  [...dictionary.trimEnd().split('\n'), ' '].forEach((entry, index) => {
    const text = EQUIVALENT_CHARACTERS[entry] ?? entry.normalize('NFKC');
    if (SUPPORTED_CHARACTER.test(text)) alphabet.set(text, [...(alphabet.get(text) ?? []), index + 1]);
  });
  return alphabet;
}

function findLikeliest(candidates: Candidate[]): Candidate {
  return candidates.reduce((best, candidate) => (candidate.confidence > best.confidence ? candidate : best));
}

function listSteps(output: Tensor, alphabet: Alphabet, widthRatio: number): Step[] {
  const [, stepCount = 0, classCount = 0] = output.dims;
  const probabilities = output.data as Float32Array;
  return Array.from({ length: stepCount }, (_, stepIndex) => {
    const candidates = Array.from(alphabet, ([text, classIndexes]) => ({
      text,
      confidence: classIndexes.reduce((sum, index) => sum + (probabilities[stepIndex * classCount + index] ?? 0), 0),
    }));
    return {
      ...findLikeliest(candidates),
      x: ((stepIndex + 0.5) / stepCount) * widthRatio,
      spaceProbability: candidates.find(({ text }) => text === ' ')?.confidence ?? 0,
      likeliestDigit: findLikeliest(candidates.filter(isDigit)),
    };
  });
}

/** Greedy CTC decoding. paddleocr's own decoder returns only a mean confidence, which hides one doubtful digit. */
function decodeSteps(steps: Step[]): Character[] {
  const characters: Character[] = [];
  let spaceProbability = 0;
  steps.forEach((step, index) => {
    const { text, x, confidence } = step;
    const previous = characters.at(-1);
    spaceProbability = Math.max(spaceProbability, step.spaceProbability);
    if (isGap(step)) return;
    if (previous && text === steps[index - 1]?.text) {
      previous.confidence = Math.max(previous.confidence, confidence);
      return;
    }
    characters.push({ text, x, confidence, spaceProbability });
    spaceProbability = 0;
  });

  // A digit that was dropped leaves some probability in a gap. It lowers the confidence of its neighbours.
  for (const { x, likeliestDigit } of steps.filter(isGap)) {
    const neighbours = [
      characters.findLast((character) => character.x < x),
      characters.find((character) => character.x > x),
    ];
    if (neighbours.some((neighbour) => neighbour?.text === likeliestDigit.text)) continue;
    for (const neighbour of neighbours) {
      if (neighbour) neighbour.confidence = Math.min(neighbour.confidence, 1 - likeliestDigit.confidence);
    }
  }
  return characters;
}

export async function createRecognizer(modelPath: string, dictionaryPath: string): Promise<Recognizer> {
  const session = await InferenceSession.create(await readFile(modelPath));
  const alphabet = createAlphabet(await readFile(dictionaryPath, 'utf8'));

  return async (crop) => {
    const textWidth = Math.min(Math.ceil((INPUT_HEIGHT_PX * crop.width) / crop.height), MAX_INPUT_WIDTH_PX);
    const inputWidth = Math.max(textWidth, MIN_INPUT_WIDTH_PX);
    const values = normalizeInputToRgb(crop.resize({ width: textWidth, height: INPUT_HEIGHT_PX }))
      .padding({ right: inputWidth - textWidth, color: [MID_GRAY, MID_GRAY, MID_GRAY] })
      .tensor({ mean_values: [MID_GRAY, MID_GRAY, MID_GRAY], norm_values: [1 / MID_GRAY, 1 / MID_GRAY, 1 / MID_GRAY] });
    const outputs = await session.run({ x: new Tensor('float32', values, [1, 3, INPUT_HEIGHT_PX, inputWidth]) });
    return Object.values(outputs).flatMap((output) => decodeSteps(listSteps(output, alphabet, inputWidth / textWidth)));
  };
}
