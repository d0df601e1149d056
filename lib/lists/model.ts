import type { Profile, ProfileReading, Sizing } from '../profiles';
import type { EndCuts } from '../projects';
import type { LengthUnit } from '../units';

/** `heading` names the profile of the rows below it. `excluded` is the user's choice in the review. */
export type SkipReason = 'header' | 'total' | 'text' | 'heading' | 'plate' | 'excluded';

export type ProblemCode =
  | 'missingProfile'
  | 'unknownProfile'
  | 'ambiguousProfile'
  | 'missingLength'
  | 'invalidLength'
  | 'ambiguousLength'
  | 'lengthOutOfRange'
  | 'implausibleLength'
  | 'missingQuantity'
  | 'invalidQuantity'
  | 'ambiguousNumbers'
  | 'positionOrQuantity'
  | 'unknownGrade'
  | 'markTooLong'
  | 'invalidEndCuts'
  | 'endCutsCross'
  | 'unreadText'
  | 'uncertain';

/** `text` is the part of the source that caused the problem. */
export type Problem = { code: ProblemCode; text: string };

/** The text of each field of a line. An empty string is a field that was left blank. */
export type LineFields = {
  designation: string;
  nameReading: ProfileReading;
  lengthText: string;
  /** The unit that the column header, or a remark above the row, states. */
  headerUnit: LengthUnit | null;
  /** Null if the source has no field for it, which means one piece. */
  quantityText: string | null;
  gradeText: string;
  mark: string;
  endCutsText: string;
  /** Problems that were found while the row was split into fields. */
  splitProblems: Problem[];
};

/** A non-empty source row, split into fields. A note with several lengths gives one for each. */
export type SourceRow = {
  /** One-based, counting empty rows. */
  rowNumber: number;
  sourceText: string;
  skipReason: SkipReason | null;
  fields: LineFields;
};

/** A source row with its values. One that is not skipped and has no problems is a valid line. */
export type RowReading = SourceRow & {
  profile: Profile | null;
  candidates: Profile[];
  lengthMm: number | null;
  /** Neither the cell nor the header states a unit. */
  hasBareLength: boolean;
  quantity: number | null;
  isQuantityAssumed: boolean;
  gradeCode: string | null;
  isGradeAssumed: boolean;
  mark: string;
  endCuts: EndCuts;
  problems: Problem[];
};

/** Zero-based column indexes; null for no column. */
export type NumberColumns = { length: number | null; quantity: number | null };

/** Length and quantity columns that were inferred from their values, because no header names them. */
export type ColumnInference = NumberColumns & {
  isAmbiguous: boolean;
  candidates: { index: number; samples: string[] }[];
};

export type ReadOptions = {
  /** The unit of a length that states none. The default is mm. */
  bareUnit?: LengthUnit;
  /** The sizing of a name that fits both. The default is EN. */
  sizing?: Sizing;
  /** Which column to read where a delivery note has both. The default is `ordered`. */
  quantityKind?: 'ordered' | 'delivered';
  /** Overrides the `ColumnInference`. */
  numberColumns?: NumberColumns;
};

export const EMPTY_FIELDS: LineFields = {
  designation: '',
  nameReading: { status: 'unknown', candidates: [] },
  lengthText: '',
  headerUnit: null,
  quantityText: null,
  gradeText: '',
  mark: '',
  endCutsText: '',
  splitProblems: [],
};
