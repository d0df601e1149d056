/** Permanent: saved calculations refer to these. Each is also a route and a message group. */
export const TOOL_IDS = ['mitre', 'compound', 'spacing', 'bending', 'tube'] as const;
export type ToolId = (typeof TOOL_IDS)[number];

export function isBetaTool(toolId: ToolId): boolean {
  return toolId !== 'mitre';
}
