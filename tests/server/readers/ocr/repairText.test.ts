import { repairHeaderText, repairValueText } from '../../../../server/readers/ocr/repairText';
import { readProfileName } from '../../../../lib/profiles';
import typedNames from '../../../fixtures/typedNames.json';

test.each([
  ['5355]2', 'S355J2'],
  ['S275JOH', 'S275J0H'],
  ['S3552H', 'S355J2H'],
  ['HEB160S235JR', 'HEB160 S235JR'],
  ['W8X21A992', 'W8X21 A992'],
  ['Rond 012', 'Rond Ø12'],
  ['R0 76,1x4', 'RO 76,1x4'],
  ['1PE 200', 'IPE 200'],
  ['Hoekljn 50x50x5', 'Hoeklijn 50x50x5'],
  ['Koker 70x 70 x3 ,6', 'Koker 70x70x3,6'],
  [`28'-111/8"`, `28'-11 1/8"`],
  ['28-10 1/2°', `28'-10 1/2"`],
  ['PFC125x65x15-1677-320ff', 'PFC125x65x15 - 1677 - 32 off'],
  ['2xW14X30L=2000', '2x W14X30 L=2000'],
])('the value %s is repaired to %s', (misread, expected) => {
  expect(repairValueText(misread)).toBe(expected);
});

test.each(['5235', '52350', '535512', '6,05 m', '0,85 m', 'IPE 200: 2x 300', 'S355 2 st', '10-1/2"', 'HSS3X1-1/2X1/8'])(
  'the value %s is left as it is',
  (text) => {
    expect(repairValueText(text)).toBe(text);
  },
);

test('repair changes the meaning of no correctly read profile name', () => {
  const names = typedNames.map(({ typed }) => typed).filter((name) => readProfileName(name).status === 'found');
  const changedNames = names.filter(
    (name) => readProfileName(repairValueText(name)).profile?.id !== readProfileName(name).profile.id,
  );
  expect(changedNames).toEqual([]);
});

test.each([
  ['Stick', 'Stuck'],
  ['Descripci6n', 'Descripcion'],
  ['QTV', 'QTY'],
])('the title %s is repaired to %s', (misread, expected) => {
  expect(repairHeaderText(misread)).toBe(expected);
});
