import { type Block, DOCUMENT_DRAWING_WIDTH_PX, type TableBlock } from '../../documents';
import { computePlateMassKg, createPlateDxfFile, drawPlate, formatPlateSize } from '../../plates';
import type { OutgoingFile } from '../../services';
import type { RequestItems } from '../items';
import type { DocumentLocale } from './documentLocale';
import { createItemTable } from './itemTable';

const DRAWING_SIZE = { widthPx: DOCUMENT_DRAWING_WIDTH_PX * 0.7, heightPx: 280 };

/** Plates are numbered after the lines. */
function getItemNumber({ lines }: RequestItems, plateIndex: number): number {
  return lines.length + plateIndex + 1;
}

export function createPlateTable(items: RequestItems, locale: DocumentLocale): TableBlock {
  return createItemTable(
    {
      items: items.plates,
      firstItemNumber: getItemNumber(items, 0),
      computeMassKg: computePlateMassKg,
      columns: [
        { heading: 'requestDocument.plateName', createCell: ({ name }) => name },
        { heading: 'requestDocument.plateSize', createCell: (plate) => formatPlateSize(plate, locale.formatter) },
        { heading: 'requestDocument.grade', createCell: ({ gradeCode }) => gradeCode },
      ],
    },
    locale,
  );
}

export function createPlateDrawings(items: RequestItems, { translate, formatter }: DocumentLocale): Block[] {
  return items.plates.map((plate, index) => ({
    kind: 'drawing',
    drawing: drawPlate(plate.geometry, DRAWING_SIZE, formatter),
    caption: [
      `${translate('requestDocument.itemNumber')} ${getItemNumber(items, index)}`,
      plate.name,
      formatPlateSize(plate, formatter),
      plate.gradeCode,
      translate('common.pieces', { count: plate.quantity }),
    ].join(' · '),
  }));
}

/** Each file name starts with the reference and the item number, since two plates can share a name. */
export function createPlateAttachments(request: RequestItems & { reference: string }): OutgoingFile[] {
  return request.plates.map((plate, index) =>
    createPlateDxfFile(plate, `${request.reference}-${getItemNumber(request, index)}`),
  );
}
