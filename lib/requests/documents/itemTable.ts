import type { TableBlock, TableCell } from '../../documents';
import type { MessageKey } from '../../i18n';
import type { DocumentLocale } from './documentLocale';

export type ItemColumn<Item> = {
  heading: MessageKey;
  isNumeric?: boolean;
  createCell: (item: Item, itemNumber: number) => TableCell;
};

type ItemTable<Item> = {
  items: Item[];
  firstItemNumber: number;
  columns: ItemColumn<Item>[];
  computeMassKg: (item: Item) => number;
};

/** Puts the item number before `columns`, and the quantity and mass, with their totals, after them. */
export function createItemTable<Item extends { quantity: number }>(
  { items, firstItemNumber, columns, computeMassKg }: ItemTable<Item>,
  { translate, formatter }: DocumentLocale,
): TableBlock {
  const allColumns: ItemColumn<Item>[] = [
    { heading: 'requestDocument.itemNumber', createCell: (_, itemNumber) => String(itemNumber) },
    ...columns,
    { heading: 'requestDocument.quantity', isNumeric: true, createCell: ({ quantity }) => String(quantity) },
    {
      heading: 'common.weight',
      isNumeric: true,
      createCell: (item) => formatter.formatQuantity(computeMassKg(item), 'kg'),
    },
  ];
  const pieceCount = items.reduce((count, { quantity }) => count + quantity, 0);
  const massKg = items.reduce((sumKg, item) => sumKg + computeMassKg(item), 0);
  return {
    kind: 'table',
    columns: allColumns.map(({ heading, isNumeric }) => ({ heading: translate(heading), isNumeric })),
    rows: items.map((item, index) => allColumns.map(({ createCell }) => createCell(item, firstItemNumber + index))),
    totals: [
      '',
      ...columns.map((_, index) => (index === 0 ? translate('requestDocument.total') : '')),
      String(pieceCount),
      formatter.formatQuantity(massKg, 'kg'),
    ],
  };
}
