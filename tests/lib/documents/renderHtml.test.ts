import { createFileName, renderDocumentHtml } from '@/lib/documents';

function createDocumentWithText(text) {
  const label = { kind: 'label', at: { xPx: 0, yPx: 0 }, text, anchor: 'start', rotationDeg: 0 };
  return {
    language: 'en',
    pageSize: 'A4',
    title: text,
    subtitle: text,
    pageLabel: text,
    blocks: [
      ...['heading', 'paragraph', 'note', 'warning'].map((kind) => ({ kind, text })),
      { kind: 'facts', facts: [{ label: text, value: text }] },
      { kind: 'parties', parties: [{ heading: text, name: text, lines: [text] }] },
      { kind: 'drawing', caption: text, drawing: { widthPx: 10, heightPx: 10, shapes: [label] } },
      { kind: 'table', columns: [{ heading: text }], rows: [[text], [{ text, note: text }]], totals: [text] },
    ],
  };
}

function listTagNames(html) {
  return html.match(/<\/?\w+/g);
}

test.each(['<b>Müller & Söhne</b>', '"; } </style> <i>'])('the text %j adds no markup in any position', (text) => {
  const [plainHtml, html] = ['plain', text].map((value) => renderDocumentHtml(createDocumentWithText(value)));
  expect(listTagNames(html)).toEqual(listTagNames(plainHtml));
});

test('the page label is escaped as a CSS string', () => {
  expect(renderDocumentHtml(createDocumentWithText('a"ü\\'))).toContain('content: "a\\22 ü\\5c "');
});

test('each explicit page after the first starts with its label and number', () => {
  const html = renderDocumentHtml(createDocumentWithText('<Q>'), [[], [], []]);
  expect(html.match(/&lt;Q&gt;<\/span>\d \/ \d/g)).toEqual(['&lt;Q&gt;</span>2 / 3', '&lt;Q&gt;</span>3 / 3']);
});

test.each([
  [['Q-2027-0001', '<b>Müller & Söhne</b>'], 'Q-2027-0001_b-Müller-&-Söhne-b.pdf'],
  [['../../gate'], 'gate.pdf'],
  [['50% #2'], '50-2.pdf'],
  [['', '???'], 'Stalo.pdf'],
])('the name parts %j give %s', (parts, expected) => {
  expect(createFileName(parts, 'pdf')).toBe(expected);
});
