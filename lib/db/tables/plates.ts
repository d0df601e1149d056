export type PlateRow = {
  id: string;
  projectId: string | null;
  position: number;
  name: string;
  gradeCode: string;
  quantity: number;
  geometryJson: string;
  widthMm: number;
  heightMm: number;
  netAreaMm2: number;
  cutLengthMm: number;
  updatedAtMs: number;
};

export type PlateTables = { plate: PlateRow };
