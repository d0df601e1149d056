import fc from 'fast-check';
import { paginateBlocks } from '@/lib/documents/paginate';

const HEADING = { kind: 'heading', text: 'Plates' };

function createTable(rowCount) {
  const rows = Array.from({ length: rowCount }, (_, index) => [`P${index}`, '6000 mm']);
  return {
    kind: 'table',
    columns: [{ heading: 'Mark' }, { heading: 'Length', isNumeric: true }],
    rows,
    totals: ['Total', ''],
  };
}

function createPages(blocks) {
  return paginateBlocks({ language: 'en', pageSize: 'A4', title: 'Order', blocks });
}

test('a short document is one page', () => {
  const blocks = [HEADING, createTable(5)];
  expect(createPages(blocks)).toEqual([blocks]);
});

test('a long table keeps every row, in order', () => {
  const table = createTable(200);
  expect(createPages([table]).flatMap(([part]) => part.rows)).toEqual(table.rows);
});

test('only the last part of a table has the totals', () => {
  const totalsByPage = createPages([createTable(40)]).map(([part]) => part.totals);
  expect(totalsByPage).toEqual([undefined, ['Total', '']]);
});

test('no page is empty or ends with a heading', () => {
  const drawing = fc.integer({ min: 10, max: 1200 }).map((heightPx) => ({ kind: 'drawing', drawing: { heightPx } }));
  const contents = fc.array(fc.oneof(fc.integer({ min: 1, max: 70 }).map(createTable), drawing), { minLength: 1 });
  const property = fc.property(contents, (blocks) => {
    for (const page of createPages(blocks.flatMap((block) => [{ ...HEADING }, block]))) {
      expect(['table', 'drawing']).toContain(page.at(-1)?.kind);
    }
  });
  fc.assert(property, { seed: 17205, numRuns: 100 });
});

test('a block object that is used twice is printed twice', () => {
  const note = { kind: 'note', text: 'Check before cutting.' };
  expect(createPages([note, note])).toEqual([[note, note]]);
});
