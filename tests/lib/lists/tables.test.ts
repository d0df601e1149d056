import { readCutList, readRows } from '@/lib/lists';
import { readPieces, readProblemCodes, readSkipReasons } from '../../support/lists';

const EXPECTED_PIECES = [
  [3, 'IPE 200', 6000],
  [12, 'CHS 42.4x2.6', 1250],
];

test.each(
  Object.entries({
    'an English header': 'Profile,Length,Qty\nIPE 200,6000,3\nCHS 42.4x2.6,1250,12',
    'a Dutch header': 'AANTAL;PROFIEL;LENGTE (M)\n3;IPE 200;6,00\n12;Buis 42,4x2,6;1,250',
    'a German header':
      'Pos.\tStück\tBenennung\tLänge\tGesamtlänge\n1\t3\tIPE 200\t6.000\t18.000\n2\t12\tRohr 42,4x2,6\t1.250\t15.000',
    'a French header':
      'Désignation;Longueur totale;Longueur;Nombre\nIPE 200;18 000;6 000;3\nTube 42,4x2,6;15 000;1 250;12',
    'a Spanish header': 'Nombre;Perfil;Longitud [cm];Cant.\nViga;IPE 200;600;3\nBarandilla;Tubo 42,4x2,6;125;12',
    'units in the cells': 'Profile;Length (mm);Qty\nIPE 200;6,00 m;3 st\nCHS 42,4x2,6;125 cm;12x',
    'units under the header': 'Profile;Length;Qty\n;[cm];[pcs]\nIPE 200;600;3\nCHS 42,4x2,6;125;12',
    'units in a column': 'Profile;Length;Unit;Qty\nIPE 200;6;m;3\nCHS 42,4x2,6;125;cm;12',
    'quoted decimal commas': 'Profile,Length (m),Qty\nIPE 200,"6,0",3\n"CHS 42,4x2,6","1,25",12',
    'type and size apart': 'Type;Size;Length;Qty\nIPE;200;6000;3\nCHS;42,4x2,6;1250;12',
    'profiles under "Material"': 'Material;Länge;Anzahl\nIPE 200;6000;3\nRohr 42,4x2,6;1250;12',
    'lengths in the description': 'Aantal;Omschrijving\n3;IPE 200 L=6000\n12;Buis 42,4x2,6 lg 1250',
    'the header below': '3;IPE 200;6000\n12;Rohr 42,4x2,6;1250\nStück;Benennung;Länge',
    'a second header in another order': 'Profile;Length;Qty\nIPE 200;6000;3\nQty;Length;Profile\n12;1250;CHS 42,4x2,6',
    'columns aligned with spaces': 'Profile        Length  Qty\nIPE 200          6000    3\nCHS 42.4x2.6     1250   12',
    pipes: '| Profile | Length | Qty |\n|---|---|---|\n| IPE 200 | 6000 | 3 |\n| CHS 42.4x2.6 | 1250 | 12 |',
    'no header': 'IPE 200,6000,3\nCHS 42.4x2.6,1250,12',
    'no header, with position and weight': '1;3;IPE 200;S235;6000;403,2\n2;12;Buis 42,4x2,6;S235;1250;38,3',
    'an unlabelled total': 'Profile;Length;Qty\nIPE 200;6000;3\nCHS 42,4x2,6;1250;12\n;7250;15',
    'unused numbered rows': 'Pos;Profile;Length;Qty\n1;IPE 200;6000;3\n2;CHS 42,4x2,6;1250;12\n3;;;\n4;;;',
  }),
)('a table with %s gives the same lines', (_, text) => {
  expect(readPieces(text)).toEqual(EXPECTED_PIECES);
  expect(readProblemCodes(text)).toEqual([]);
});

test.each([
  `Qty,Shape,Length\n4,W8x31,"12'-6 1/2"""`,
  `Qty\tShape\tLength\n4\tW8x31\t12'-6 1/2"`,
  'Qty,Shape,Ft,In\n4,W8x31,12,6 1/2',
  'Qty,Shape,Length (in)\n4,W8x31,150.5',
])('the imperial table %j has 150.5 in', (text) => {
  expect(readPieces(text)).toEqual([[4, 'W8X31', 3822.7]]);
});

test('the title, header and total stay as skipped rows', () => {
  const text = 'Frame HEA 200;;\nDatum;12.03.2027;\n;;\nProfiel;Lengte;Aantal\nIPE 200;6000;3\n\nTotaal;18000;3';
  expect(readSkipReasons(text)).toEqual(['text', 'text', 'header', null, 'total']);
});

test('row numbers count empty rows', () => {
  expect(readCutList('Profile;Length;Qty\n\nIPE 205;6000;3').problems).toMatchObject([{ rowNumber: 3 }]);
});

test.each([
  ['IPE 200,6000,,S235', 'missingQuantity'],
  ['IPE 200,6000,403 kg,S235', 'invalidQuantity'],
  ['IPE 200,6000,3.000,S235', 'invalidQuantity'],
  ['IPE 200,#REF!,3,S235', 'invalidLength'],
  [',6000,3,S235', 'missingProfile'],
  ['IPE 200x150,6000,3,S235', 'unknownProfile'],
  ['IPE 200,6000,3,Hardox', 'unknownGrade'],
  ['IPE 200,1200,5,3,S235', 'unreadText'],
])('the row %s has the problem %s', (row, expectedCode) => {
  expect(readProblemCodes(`Profile,Length,Qty,Grade\n${row}`)).toContain(expectedCode);
});

test('a blank profile offers the one above', () => {
  const { rows } = readCutList('Profile;Length;Qty\nIPE 200;6000;3\n;500;2');
  expect(rows[2]).toMatchObject({ profile: null, candidates: [{ designation: 'IPE 200' }] });
});

test('a ditto mark repeats the profile and does not swallow the rows after it', () => {
  expect(readPieces('Profile;Length;Qty\nIPE 200;6000;3\n";500;2\nHEA 100;900;1')).toEqual([
    [3, 'IPE 200', 6000],
    [2, 'IPE 200', 500],
    [1, 'HEA 100', 900],
  ]);
});

test.each(['IPE 200;150;120', '101;IPE 200;6,5;3', 'Profile;Length;Phase\nIPE 200;6000;2'])(
  'the columns of %j need confirming',
  (text) => {
    expect(readProblemCodes(text)).toEqual(['ambiguousNumbers']);
  },
);

test('numberColumns overrides the inferred columns', () => {
  expect(readPieces('IPE 200;150;120', { numberColumns: { length: 2, quantity: 1 } })).toEqual([[150, 'IPE 200', 120]]);
});

test.each([
  ['45;45', [45, 45]],
  [';-22,5° b', [0, -22.5]],
  ['90;45', [0, 45]],
])('the mitre cells %s are the saw angles %j', (cells, expectedDeg) => {
  const [line] = readCutList(`Profil;Länge;Stück;Gehrung links;Gehrung rechts\nIPE 200;6000;3;${cells}`).lines;
  expect(line.endCuts.map(({ angleDeg }) => angleDeg)).toEqual(expectedDeg);
});

test.each([
  ['ordered', 5],
  ['delivered', 3],
] as const)('quantityKind %s reads its own column', (quantityKind, quantity) => {
  const rows = [
    ['Omschrijving', 'Lengte', 'Aantal besteld', 'Aantal geleverd'],
    ['IPE 200', '6000', '5', '3'],
  ];
  expect(readRows(rows, { quantityKind })[1].quantity).toBe(quantity);
});
