import type { TextBox } from '../../../server/readers/ocr/textBox';

const CHARACTER_WIDTH_PX = 13;
const BOX_HEIGHT_PX = 28;
export const ROW_PITCH_PX = 30;

/**
 * Lays out `page` in a fixed-width font. Two spaces end a box, and a digit in `doubtfulText` has a low confidence.
 * `getYOffset` warps the page.
 */
export function createTextBoxes(page: string, { getYOffset = (_x: number, _y: number) => 0, doubtfulText = '' } = {}) {
  return page.split('\n').flatMap((line, rowIndex) =>
    Array.from(line.matchAll(/\S+(?: \S+)*/g), ({ 0: boxText, index: columnIndex }): TextBox => {
      const [left, right] = [columnIndex * CHARACTER_WIDTH_PX, (columnIndex + boxText.length) * CHARACTER_WIDTH_PX];
      const y = rowIndex * ROW_PITCH_PX;
      const characters = Array.from(boxText, (text, index) => ({
        text,
        x: left + (index + 0.5) * CHARACTER_WIDTH_PX,
        confidence: boxText === doubtfulText ? 0.7 : 1,
        spaceProbability: boxText[index - 1] === ' ' ? 1 : 0,
      }));
      return {
        left,
        right,
        y: y + getYOffset((left + right) / 2, y),
        height: BOX_HEIGHT_PX,
        characters: characters.filter(({ text }) => text !== ' '),
      };
    }),
  );
}
