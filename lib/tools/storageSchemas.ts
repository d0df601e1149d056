import type * as z from 'zod/mini';
import { BENDING_TOOL } from './bending/bendingTool';
import { COMPOUND_TOOL } from './compound/compoundTool';
import { MITRE_TOOL } from './mitre/mitreTool';
import { SPACING_TOOL } from './spacing/spacingTool';
import type { ToolId } from './toolIds';
import { TUBE_TOOL } from './tube/tubeTool';

/** What the `valuesJson` of a saved calculation holds. */
export const TOOL_STORAGE_SCHEMAS: Record<ToolId, z.ZodMiniType> = {
  mitre: MITRE_TOOL.storageSchema,
  compound: COMPOUND_TOOL.storageSchema,
  spacing: SPACING_TOOL.storageSchema,
  bending: BENDING_TOOL.storageSchema,
  tube: TUBE_TOOL.storageSchema,
};
