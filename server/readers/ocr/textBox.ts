import type { Span } from './spans';

export type Character = {
  text: string;
  /** Of the character's centre. */
  x: number;
  confidence: number;
  /** That a space precedes the character. */
  spaceProbability: number;
};

/** In pixels of the upright page. `y` is the vertical centre. */
export type Bounds = Span & { y: number; height: number };

/** One run of text, as the detector found it. It can be part of a cell, or span several. */
export type TextBox = Bounds & { characters: Character[] };
