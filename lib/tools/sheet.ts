import { formatIssue, type Solution } from '../calc';
import { type Block, createWorkingBlocks, DOCUMENT_DRAWING_WIDTH_PX, type Fact } from '../documents';
import { formatFullProfileName } from '../profiles';
import type { DrawFunction, HeadlineFigure, Report, ResultSection, ToolLocale } from './tool';
import { isBetaTool, type ToolId } from './toolIds';

export type SheetContent = { toolId: ToolId; solution: Solution<unknown>; headline: HeadlineFigure[]; report: Report };

const OVERVIEW_HEIGHT_PX = 280;

function createDrawingBlock(draw: DrawFunction, heightPx: number, locale: ToolLocale): Block {
  return { kind: 'drawing', drawing: draw({ ...locale, size: { widthPx: DOCUMENT_DRAWING_WIDTH_PX, heightPx } }) };
}

function listFacts(figures: HeadlineFigure[], { translate }: ToolLocale): Fact[] {
  return figures.map(({ label, value = '' }) => ({ label: translate(label), value }));
}

function listSectionBlocks({ title, drawing, figures, table, note }: ResultSection, locale: ToolLocale): Block[] {
  const blocks: Block[] = [{ kind: 'heading', text: title }];
  if (drawing) blocks.push(createDrawingBlock(drawing.draw, drawing.heightPx, locale));
  if (figures) blocks.push({ kind: 'facts', facts: listFacts(figures, locale) });
  if (table) {
    blocks.push({
      kind: 'table',
      columns: table.headings.map((heading, index) => ({ heading, isNumeric: index > 0 })),
      rows: Array.from({ length: table.rowCount }, (_, index) => table.formatRow(index)),
    });
  }
  if (note) blocks.push({ kind: 'note', text: note });
  return blocks;
}

/** The body of a calculation's PDF sheet: warnings, answer, drawings, tables and working. */
export function listSheetBlocks({ toolId, solution, headline, report }: SheetContent, locale: ToolLocale): Block[] {
  const { translate, formatter } = locale;
  const warnings = new Set([
    ...(isBetaTool(toolId) ? [translate('beta.warning')] : []),
    ...solution.warnings.map((warning) => formatIssue(warning, formatter, translate)),
  ]);
  const profileNames = new Set(report.profiles.map((profile) => formatFullProfileName(profile, translate)));
  const profileFacts = [...profileNames].map((value) => ({ label: translate('common.profile'), value }));
  return [
    ...[...warnings].map((text): Block => ({ kind: 'warning', text })),
    { kind: 'facts', facts: [...profileFacts, ...listFacts(headline, locale)] },
    createDrawingBlock(report.drawOverview, OVERVIEW_HEIGHT_PX, locale),
    ...report.sections.flatMap((section) => listSectionBlocks(section, locale)),
    ...createWorkingBlocks(solution, formatter, translate),
  ];
}
