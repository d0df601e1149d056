export type OffcutRow = {
  id: string;
  profileId: string;
  gradeCode: string;
  lengthMm: number;
  /** How many are free. A row stays at 0 while a plan refers to it, so that the plan can return what it took. */
  quantity: number;
  note: string;
  createdAtMs: number;
};

/** `count` identical bars of a saved plan. */
export type PlanBarRow = {
  id: string;
  projectId: string;
  position: number;
  profileId: string;
  gradeCode: string;
  stockMm: number;
  trimMm: number;
  leftoverMm: number;
  count: number;
  piecesJson: string;
  ticksJson: string;
  sourceOffcutId: string | null;
  leftoverOffcutId: string | null;
};

export type CuttingTables = {
  offcut: OffcutRow;
  cuttingPlan: { projectId: string; settingsJson: string; profilesJson: string; linesKey: string; savedAtMs: number };
  planBar: PlanBarRow;
};
