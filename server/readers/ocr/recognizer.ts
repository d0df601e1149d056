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

function createAlphabet(dictionary: string): Alphabet {
  const alphabet: Alphabet = new Map([['', [0]]]);
  [...dictionary.trimEnd().split('\n'), ' '].forEach((entry, index) => {
    const text = EQUIVALENT_CHARACTERS[entry] ?? entry.normalize('NFKC');
    if (SUPPORTED_CHARACTER.test(text)) alphabet.set(text, [...(alphabet.get(text) ?? []), index + 1]);
  });
  return alphabet;
}

function findLikeliestCharacter(
  probabilities: Float32Array,
  alphabet: Alphabet,
): Pick<Character, 'text' | 'confidence'> {
  let best = { text: '', confidence: 0 };
  for (const [text, classIndexes] of alphabet) {
    const confidence = classIndexes.reduce((sum, index) => sum + (probabilities[index] ?? 0), 0);
    if (confidence > best.confidence) best = { text, confidence };
  }
  return best;
}

/** Greedy CTC decoding. paddleocr's own decoder returns only a mean confidence, which hides one doubtful digit. */
function decodeCharacters(output: Tensor, alphabet: Alphabet, widthRatio: number): Character[] {
  const [, stepCount = 0, classCount = 0] = output.dims;
  const characters: Character[] = [];
  let current: Character | undefined;
  let spaceProbability = 0;
  for (let step = 0; step < stepCount; step++) {
    const probabilities = (output.data as Float32Array).subarray(step * classCount, (step + 1) * classCount);
    const { text, confidence } = findLikeliestCharacter(probabilities, alphabet);
    // The last class is the space.
    spaceProbability = Math.max(spaceProbability, probabilities.at(-1) ?? 0);
    if (text === current?.text) {
      current.confidence = Math.max(current.confidence, confidence);
      continue;
    }
    current = { text, confidence, x: ((step + 0.5) / stepCount) * widthRatio, spaceProbability };
    if (text.trim() === '') continue;
    characters.push(current);
    spaceProbability = 0;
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
    return Object.values(outputs).flatMap((output) => decodeCharacters(output, alphabet, inputWidth / textWidth));
  };
}
