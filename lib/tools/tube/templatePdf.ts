import { PDFDocument, PrintScaling, StandardFonts } from '@cantoo/pdf-lib';
import { type Fishmouth, TILE_MARGIN_MM, TILE_OVERLAP_MM } from '../../calc';
import { createFileName, PAGE_DIMENSIONS, PDF_MIME_TYPE, POINTS_PER_MM } from '../../documents';
import type { Point } from '../../geometry';
import { UserError } from '../../i18n';
import type { OutgoingFile } from '../../services';
import { MM_PER_INCH } from '../../units';
import { formatAngle } from '../formatFigures';
import { createPoint, movePoint } from '../sketch';
import type { ToolLocale } from '../tool';
import { QUARTER_LINES_DEG, unwrapCutLine } from './drawUnwrappedTube';
import { type LineStyle, PdfCanvas } from './pdfCanvas';
import { countTemplatePages, layOutTemplate, locateTemplateOrigin, type TemplateLayout } from './templateLayout';
import type { TubeValues } from './tubeValues';

type Template = ToolLocale & { values: TubeValues; cut: Fishmouth; layout: TemplateLayout };
type Ruler = { label: string; stepMm: number; stepCount: number };

const MAX_PAGE_COUNT = 100;
const CUT_LINE: LineStyle = { widthMm: 0.5 };
const THIN_LINE: LineStyle = { widthMm: 0.2 };
const CENTRE_LINE: LineStyle = { widthMm: 0.2, dashMm: [6, 1.5, 1, 1.5] };
const TRIM_LINE: LineStyle = { widthMm: 0.1, dashMm: [0.5, 1.5] };
const TEXT_SIZE_MM = 3;
const METRIC_RULER: Ruler = { label: '100 mm', stepMm: 10, stepCount: 10 };
const INCH_RULER: Ruler = { label: '4 in', stepMm: MM_PER_INCH / 2, stepCount: 8 };
const RULER_TICK_MM = 2;
const MATCH_MARK_RADIUS_MM = 2;

/** Its ticks are on the left, looking in `directionDeg`. */
function drawRuler(canvas: PdfCanvas, start: Point, directionDeg: number, { stepMm, stepCount }: Ruler): void {
  canvas.drawLine([start, movePoint(start, stepCount * stepMm, directionDeg)], THIN_LINE);
  for (let step = 0; step <= stepCount; step++) {
    const root = movePoint(start, step * stepMm, directionDeg);
    canvas.drawLine([root, movePoint(root, RULER_TICK_MM, directionDeg + 90)], THIN_LINE);
  }
}

/** A printer can scale the two directions differently, so there is a ruler for each. The upright one is in the margin. */
function drawRulers(canvas: PdfCanvas, { layout, formatter }: Template): void {
  const tileTopMm = TILE_MARGIN_MM + layout.tile.heightMm;
  const drawPair = (ruler: Ruler, levelYMm: number, uprightXMm: number): void => {
    const lengthMm = ruler.stepCount * ruler.stepMm;
    drawRuler(canvas, createPoint(TILE_MARGIN_MM, levelYMm), 0, ruler);
    drawRuler(canvas, createPoint(uprightXMm, tileTopMm - lengthMm), 90, ruler);
    canvas.drawText(createPoint(TILE_MARGIN_MM + lengthMm + 2, levelYMm), ruler.label, { sizeMm: TEXT_SIZE_MM });
  };
  drawPair(METRIC_RULER, tileTopMm + 3, TILE_MARGIN_MM - 1.5);
  if (formatter.units === 'imperial')
    drawPair(INCH_RULER, tileTopMm + 8, layout.sheet.widthMm - TILE_MARGIN_MM + 1.5 + RULER_TICK_MM);
}

function describeJoint({ values, cut, translate, formatter }: Template): string {
  const formatSize = (sizeMm: number): string => formatter.formatQuantity(sizeMm, 'mm');
  return [
    `${translate('tube.branch')} Ø${formatter.formatValue(values.branchOdMm, 'mm')} × ${formatSize(values.wallMm)}`,
    `${translate('tube.main')} Ø${formatSize(values.mainOdMm)}`,
    formatAngle(values.angleDeg, formatter),
    `${translate('tube.offset')} ${formatSize(values.offsetMm)}`,
    `${translate('tube.wrap')} ${formatSize(cut.wrapMm)}`,
  ].join(' · ');
}

function drawHeader(canvas: PdfCanvas, template: Template, pageIndex: number): void {
  const { layout, values, translate } = template;
  const titleYMm = layout.sheet.heightMm - TILE_MARGIN_MM - 4;
  const rightMm = layout.sheet.widthMm - TILE_MARGIN_MM;
  const pageNumber = translate('tube.pageNumber', {
    page: pageIndex + 1,
    total: countTemplatePages(layout),
    row: Math.floor(pageIndex / layout.columnCount) + 1,
    column: (pageIndex % layout.columnCount) + 1,
  });
  const instructions = [
    translate('tube.printInstruction'),
    ...(countTemplatePages(layout) > 1 ? [translate('tube.joinInstruction')] : []),
    translate('tube.wrapInstruction'),
    ...(values.offsetMm === 0
      ? []
      : [translate('tube.offsetInstruction', { station: values.offsetMm > 0 ? '90°' : '270°' })]),
    `${translate(`tube.${values.contact}`)}.`,
    translate('beta.warning'),
  ];
  canvas.drawText(createPoint(TILE_MARGIN_MM, titleYMm), `${translate('tube.title')} 1:1`, { sizeMm: 5 });
  canvas.drawText(createPoint(rightMm, titleYMm), pageNumber, { sizeMm: TEXT_SIZE_MM, align: 'right' });
  canvas.drawText(createPoint(TILE_MARGIN_MM, titleYMm - 6), describeJoint(template), { sizeMm: TEXT_SIZE_MM });
  canvas.drawText(createPoint(TILE_MARGIN_MM, titleYMm - 11), instructions.join(' '), {
    sizeMm: 2.7,
    maxWidthMm: layout.tile.widthMm,
  });
  canvas.drawText(createPoint(rightMm, TILE_MARGIN_MM - 3), translate('sharing.madeWith'), {
    sizeMm: 2.5,
    align: 'right',
  });
}

/** In the middle of each overlap, so a mark falls on the same point of the template on both pages. */
function drawMatchMarks(canvas: PdfCanvas, { tile }: TemplateLayout): void {
  const insetMm = TILE_MARGIN_MM + TILE_OVERLAP_MM / 2;
  const [rightMm, topMm] = [insetMm + tile.widthMm - TILE_OVERLAP_MM, insetMm + tile.heightMm - TILE_OVERLAP_MM];
  for (const centre of [insetMm, rightMm].flatMap((xMm) => [createPoint(xMm, insetMm), createPoint(xMm, topMm)])) {
    canvas.drawLine(
      Array.from({ length: 25 }, (_, step) => movePoint(centre, MATCH_MARK_RADIUS_MM, 15 * step)),
      THIN_LINE,
    );
    for (const directionDeg of [0, 90]) {
      canvas.drawLine(
        [-2, 2].map((factor) => movePoint(centre, factor * MATCH_MARK_RADIUS_MM, directionDeg)),
        THIN_LINE,
      );
    }
  }
}

function drawTrimLine(canvas: PdfCanvas, { tile }: TemplateLayout): void {
  const [rightMm, topMm] = [TILE_MARGIN_MM + tile.widthMm, TILE_MARGIN_MM + tile.heightMm];
  const start = createPoint(TILE_MARGIN_MM, TILE_MARGIN_MM);
  canvas.drawLine(
    [start, createPoint(rightMm, start.yMm), createPoint(rightMm, topMm), createPoint(start.xMm, topMm), start],
    TRIM_LINE,
  );
}

function drawPattern(canvas: PdfCanvas, { cut, layout, translate, formatter }: Template): void {
  const { wrapMm } = cut;
  const { referenceMm } = layout;
  canvas.drawLine(unwrapCutLine(cut), CUT_LINE);
  canvas.drawLine([createPoint(0, referenceMm), createPoint(wrapMm, referenceMm)], THIN_LINE);
  const seamAlignments: Record<number, 'left' | 'right'> = { 0: 'left', 360: 'right' };
  for (const stationDeg of QUARTER_LINES_DEG) {
    const xMm = (wrapMm * stationDeg) / 360;
    const isSeam = stationDeg in seamAlignments;
    canvas.drawLine([createPoint(xMm, 0), createPoint(xMm, referenceMm)], isSeam ? THIN_LINE : CENTRE_LINE);
    const align = seamAlignments[stationDeg] ?? 'left';
    const labelAt = createPoint(align === 'left' ? xMm + 1 : xMm - 1, referenceMm - 5);
    canvas.drawText(labelAt, formatAngle(stationDeg, formatter), { sizeMm: TEXT_SIZE_MM, align });
  }
  const referenceText = translate('tube.referenceLine', { distance: formatter.formatLength(referenceMm) });
  canvas.drawText(createPoint(wrapMm / 2, referenceMm + 2), referenceText, { sizeMm: TEXT_SIZE_MM, align: 'centre' });
  canvas.drawText(createPoint(wrapMm / 2, -5), translate('tube.waste'), { sizeMm: TEXT_SIZE_MM, align: 'centre' });
}

/** The unwrapped cut as a vector PDF at exactly 1:1. This module loads pdf-lib, so import it on demand. */
export async function createTemplatePdf(values: TubeValues, cut: Fishmouth, locale: ToolLocale): Promise<OutgoingFile> {
  const { translate, formatter } = locale;
  const layout = layOutTemplate(cut, values.pageSize, formatter.units);
  const pageCount = countTemplatePages(layout);
  if (pageCount > MAX_PAGE_COUNT) throw new UserError('tube.tooManyPages', { pages: pageCount, max: MAX_PAGE_COUNT });

  const template = { values, cut, layout, ...locale };
  const document = await PDFDocument.create();
  document.setTitle(translate('tube.template'));
  document.setCreator('Stalo');
  document.catalog.getOrCreateViewerPreferences().setPrintScaling(PrintScaling.None);
  const font = await document.embedFont(StandardFonts.Helvetica);
  const paper = PAGE_DIMENSIONS[values.pageSize];
  const tileWindow = { xMm: TILE_MARGIN_MM, yMm: TILE_MARGIN_MM, ...layout.tile };
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const page = document.addPage([paper.widthMm * POINTS_PER_MM, paper.heightMm * POINTS_PER_MM]);
    const canvas = new PdfCanvas(page, font, layout.isLandscape);
    drawHeader(canvas, template, pageIndex);
    drawRulers(canvas, template);
    drawMatchMarks(canvas, layout);
    if (pageCount > 1) drawTrimLine(canvas, layout);
    canvas.drawClipped(tileWindow, locateTemplateOrigin(layout, cut.wrapMm, pageIndex), () =>
      drawPattern(canvas, template),
    );
  }
  const sizes = [values.branchOdMm, values.mainOdMm].map((sizeMm) => formatter.formatValue(sizeMm, 'mm'));
  const name = createFileName(
    [translate('tube.template'), ...sizes, formatter.formatValue(values.angleDeg, 'deg')],
    'pdf',
  );
  return { name, mimeType: PDF_MIME_TYPE, bytes: new Uint8Array(await document.save()) };
}
