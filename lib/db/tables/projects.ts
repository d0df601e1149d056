import type { Generated } from 'kysely';

export type ProjectRow = {
  id: string;
  name: string;
  notes: string;
  pricePerKg: number | null;
  createdAtMs: number;
  updatedAtMs: number;
};

export type LineRow = {
  id: string;
  projectId: string;
  position: number;
  profileId: string;
  gradeCode: string;
  lengthMm: number;
  quantity: number;
  mark: string;
  startAngleDeg: number;
  startSide: 'h' | 'b';
  endAngleDeg: number;
  endSide: 'h' | 'b';
};

export type ProjectTables = {
  setting: { key: string; valueJson: string };
  formMemory: { formId: string; valuesJson: string };
  profileBookmark: { sequence: Generated<number>; kind: 'favourite' | 'recent'; profileId: string };
  project: ProjectRow;
  line: LineRow;
};
