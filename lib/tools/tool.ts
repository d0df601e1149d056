import type * as z from 'zod/mini';
import type { Calculation } from '../calc';
import type { CanvasSize, Drawing } from '../drawing';
import type { MessageKey, Translate } from '../i18n';
import type { Profile } from '../profiles';
import type { EndCuts } from '../projects';
import type { Settings } from '../settings';
import type { Formatter } from '../units';
import type { ToolId } from './toolIds';

export type ToolLocale = { translate: Translate; formatter: Formatter };
export type ToolSettings = Pick<Settings, 'units' | 'sizing' | 'defaultKerfMm'>;

/** `activeField` is the form field in focus, whose dimension is highlighted. */
export type DrawingContext = ToolLocale & { size: CanvasSize; activeField?: string };
export type DrawFunction = (context: DrawingContext) => Drawing;

export type ResultFigure = { label: MessageKey; value: string };
/** Rows are formatted on demand, since a list can be far longer than what is shown. */
export type ResultTable = { headings: string[]; rowCount: number; formatRow: (index: number) => string[] };
export type ResultSection = {
  title: string;
  drawing?: { heightPx: number; draw: DrawFunction };
  figures?: ResultFigure[];
  table?: ResultTable;
  note?: string;
};

/** A line for the cut list. `profile` is undefined while the sizes were typed instead of picked. */
export type Piece = { profile: Profile | undefined; lengthMm: number; quantity: number; endCuts: EndCuts };

/** What the screen and the PDF sheet both show. */
export type Report = { drawOverview: DrawFunction; sections: ResultSection[]; profiles: Profile[]; pieces?: Piece[] };

/** `value` is undefined while the input is rejected. */
export type HeadlineFigure = { label: MessageKey; value: string | undefined };

export type Evaluation<Result> = {
  /** The issues of a validation failure name form fields. */
  calculation: Calculation<Result>;
  /** The answer, then its details. */
  headline: [HeadlineFigure, ...HeadlineFigure[]];
  report: Report | undefined;
};

export type Tool<Values, Result = unknown> = {
  id: ToolId;
  /** The stored form of any subset of the values. The calculator holds the rules for the numbers. */
  storageSchema: z.ZodMiniType<Partial<Values>>;
  /** The label of a list such as `legsMm` takes the placeholder `number`. */
  fieldLabels: Record<keyof Values, MessageKey>;
  createDefaults: (settings: ToolSettings) => Values;
  evaluate: (values: Values, locale: ToolLocale) => Evaluation<Result>;
};
