import * as z from 'zod/mini';
import { balusterSpacing, type Spacing, type SpacingInput } from '../../calc';
import { getResult, renameIssueFields } from '../fields';
import { createPiece, listMemberProfiles } from '../member';
import { addSlopeWorking } from '../slope';
import type { Evaluation, Report, Tool, ToolLocale } from '../tool';
import { drawCurvedRailing } from './drawCurvedRailing';
import { drawRailing } from './drawRailing';
import { listSpacingSections } from './spacingSections';
import { createSpacingDefaults, type SpacingValues, spacingValuesSchema, toSpacingInput } from './spacingValues';

function createSpacingReport(
  { baluster }: SpacingValues,
  input: SpacingInput,
  spacing: Spacing,
  locale: ToolLocale,
): Report {
  const { count, balusterOverallMm = 0, endCutDeg = 0 } = spacing;
  return {
    drawOverview: (context) =>
      input.kind === 'curved' ? drawCurvedRailing(input, spacing, context) : drawRailing(input, spacing, context),
    sections: listSpacingSections(input, spacing, locale),
    profiles: listMemberProfiles([baluster]),
    // Opposite signs make the two cuts parallel.
    pieces: count > 0 ? [createPiece(baluster, balusterOverallMm, count, [endCutDeg, -endCutDeg])] : [],
  };
}

function evaluateSpacing(values: SpacingValues, locale: ToolLocale): Evaluation<Spacing> {
  const input = toSpacingInput(values);
  const calculation = renameIssueFields(balusterSpacing(input), { slopeDeg: 'slope', balusterWidthMm: 'baluster' });
  const spacing = getResult(calculation);
  return {
    calculation: addSlopeWorking(calculation, { s: values.slope }),
    headline: [
      { label: 'spacing.gap', value: spacing && locale.formatter.formatLength(spacing.gapMm) },
      { label: 'spacing.balusters', value: spacing && String(spacing.count) },
    ],
    report: spacing && createSpacingReport(values, input, spacing, locale),
  };
}

export const SPACING_TOOL: Tool<SpacingValues, Spacing> = {
  id: 'spacing',
  storageSchema: z.partial(spacingValuesSchema),
  fieldLabels: {
    kind: 'spacing.kind',
    openingMm: 'spacing.opening',
    openingMeasured: 'spacing.openingMeasured',
    slope: 'tools.slope',
    curveEntry: 'spacing.curveEntry',
    radiusMm: 'spacing.radius',
    angleDeg: 'spacing.arcAngle',
    chordMm: 'spacing.chord',
    riseMm: 'spacing.arcRise',
    measuredAt: 'tools.measuredAt',
    railWidthMm: 'spacing.railWidth',
    baluster: 'spacing.balusterWidth',
    maxGapMm: 'spacing.maxGap',
    heightMm: 'spacing.height',
    heightMeasured: 'spacing.heightMeasured',
    railDepthsSumMm: 'spacing.railDepths',
  },
  createDefaults: createSpacingDefaults,
  evaluate: evaluateSpacing,
};
