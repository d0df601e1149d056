import { countPages, type Fishmouth, TILE_MARGIN_MM, TILE_OVERLAP_MM } from '../../calc';
import { PAGE_DIMENSIONS, type PageSize } from '../../documents/page';
import type { Point } from '../../geometry';
import type { PageDimensions } from '../../services';
import { MM_PER_INCH, type UnitSystem } from '../../units';

export type TemplateLayout = {
  /** From the long point to the template's straight edge: a round number that a tape can set out. */
  referenceMm: number;
  isLandscape: boolean;
  /** The page as it is read. */
  sheet: PageDimensions;
  /** The part of the page that shows the template, from the lower left margin. */
  tile: PageDimensions;
  columnCount: number;
  rowCount: number;
};

/** Above the tile: the title, the instructions and the level ruler. */
const HEADER_HEIGHT_MM = 40;
/** Paper between the deepest point of the cut and the straight edge. */
const MIN_COLLAR_MM = 20;
const REFERENCE_STEPS_MM: Record<UnitSystem, number> = { metric: 10, imperial: MM_PER_INCH / 2 };
/** Space for the labels above and below the template. */
const LABEL_SPACE_MM = 16;

/** Portrait, unless landscape takes fewer pages. The template is never scaled. */
export function layOutTemplate({ wrapMm, depthMm }: Fishmouth, pageSize: PageSize, units: UnitSystem): TemplateLayout {
  const referenceMm = Math.ceil((depthMm + MIN_COLLAR_MM) / REFERENCE_STEPS_MM[units]) * REFERENCE_STEPS_MM[units];
  const layOutOn = (sheet: PageDimensions): TemplateLayout => ({
    referenceMm,
    isLandscape: sheet.widthMm > sheet.heightMm,
    sheet,
    tile: {
      widthMm: sheet.widthMm - 2 * TILE_MARGIN_MM,
      heightMm: sheet.heightMm - 2 * TILE_MARGIN_MM - HEADER_HEIGHT_MM,
    },
    columnCount: countPages(wrapMm, sheet.widthMm),
    rowCount: countPages(referenceMm + LABEL_SPACE_MM, sheet.heightMm - HEADER_HEIGHT_MM),
  });
  const { widthMm, heightMm } = PAGE_DIMENSIONS[pageSize];
  const portrait = layOutOn({ widthMm, heightMm });
  const landscape = layOutOn({ widthMm: heightMm, heightMm: widthMm });
  return countTemplatePages(landscape) < countTemplatePages(portrait) ? landscape : portrait;
}

export function countTemplatePages({ columnCount, rowCount }: TemplateLayout): number {
  return columnCount * rowCount;
}

/** Where the template's origin lies on the page at `pageIndex`. Pages run left to right, then top to bottom. */
export function locateTemplateOrigin(layout: TemplateLayout, wrapMm: number, pageIndex: number): Point {
  const { tile, columnCount, referenceMm } = layout;
  const [columnStepMm, rowStepMm] = [tile.widthMm - TILE_OVERLAP_MM, tile.heightMm - TILE_OVERLAP_MM];
  const spareWidthMm = columnCount * columnStepMm + TILE_OVERLAP_MM - wrapMm;
  return {
    xMm: TILE_MARGIN_MM + spareWidthMm / 2 - (pageIndex % columnCount) * columnStepMm,
    yMm:
      TILE_MARGIN_MM +
      tile.heightMm -
      LABEL_SPACE_MM / 2 -
      referenceMm +
      Math.floor(pageIndex / columnCount) * rowStepMm,
  };
}
