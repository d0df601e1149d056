import {
  clip,
  concatTransformationMatrix,
  endPath,
  lineTo,
  moveTo,
  type PDFFont,
  type PDFPage,
  popGraphicsState,
  pushGraphicsState,
  rectangle,
  setDashPattern,
  setLineWidth,
  stroke,
} from '@cantoo/pdf-lib';
import { POINTS_PER_MM } from '../../documents/page';
import type { Point } from '../../geometry';
import type { PageDimensions } from '../../services';

export type LineStyle = { widthMm: number; dashMm?: number[] };
type TextStyle = { sizeMm: number; align?: 'left' | 'centre' | 'right'; maxWidthMm?: number };

const ALIGN_FRACTIONS = { left: 0, centre: 0.5, right: 1 };
const LINE_SPACING = 1.3;

/** Draws on a PDF page in millimetres, with the y axis up. */
export class PdfCanvas {
  private readonly page: PDFPage;
  private readonly font: PDFFont;

  /** Landscape content is turned on a portrait page: a print dialog opens in portrait and may shrink any other page. */
  constructor(page: PDFPage, font: PDFFont, isLandscape: boolean) {
    this.page = page;
    this.font = font;
    page.setFont(font);
    page.pushOperators(
      isLandscape
        ? concatTransformationMatrix(0, POINTS_PER_MM, -POINTS_PER_MM, 0, page.getWidth(), 0)
        : concatTransformationMatrix(POINTS_PER_MM, 0, 0, POINTS_PER_MM, 0, 0),
    );
  }

  drawLine(points: Point[], { widthMm, dashMm = [] }: LineStyle): void {
    const path = points.map(({ xMm, yMm }, index) =>
      (index === 0 ? moveTo : lineTo)(Number(xMm.toFixed(3)), Number(yMm.toFixed(3))),
    );
    this.page.pushOperators(setLineWidth(widthMm), setDashPattern(dashMm, 0), ...path, stroke());
  }

  /** `at` is on the baseline of the first line. The font holds Windows-1252 characters only. */
  drawText(at: Point, text: string, { sizeMm, align = 'left', maxWidthMm }: TextStyle): void {
    const x = at.xMm - ALIGN_FRACTIONS[align] * this.font.widthOfTextAtSize(text, sizeMm);
    this.page.drawText(text, { x, y: at.yMm, size: sizeMm, maxWidth: maxWidthMm, lineHeight: LINE_SPACING * sizeMm });
  }

  /** Runs `draw` with the origin moved to `origin`, and shows only what falls in the rectangle `window`. */
  drawClipped(window: Point & PageDimensions, origin: Point, draw: () => void): void {
    this.page.pushOperators(
      pushGraphicsState(),
      rectangle(window.xMm, window.yMm, window.widthMm, window.heightMm),
      clip(),
      endPath(),
      concatTransformationMatrix(1, 0, 0, 1, origin.xMm, origin.yMm),
    );
    draw();
    this.page.pushOperators(popGraphicsState());
  }
}
