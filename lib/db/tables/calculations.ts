import type { ToolId } from '../../tools/toolIds';

export type SavedCalculationRow = { id: string; toolId: ToolId; name: string; valuesJson: string; savedAtMs: number };

export type CalculationTables = { savedCalculation: SavedCalculationRow };
