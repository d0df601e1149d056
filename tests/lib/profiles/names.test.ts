import { extractGradeText, getProfile, readGrade, readProfileName, searchProfiles } from '@/lib/profiles';
import tradeNames from '../../fixtures/tradeNames.json';

test('each name of the second set finds its profile first', () => {
  expect(tradeNames.map(({ typed }) => ({ typed, designation: searchProfiles(typed)[0]?.designation }))).toEqual(
    tradeNames,
  );
});

test.each([
  ['Flachstahl S235 60 x 10 mm', 'Flat 60x10'],
  ['RVS304 koker 40x40x2', 'SHS 40x40x2'],
  ['Rundstahl C45 Ø 45', 'Round 45'],
])('search ignores the grade in %s', (text, designation) => {
  expect(searchProfiles(text)[0].designation).toBe(designation);
});

test.each(['S460x104', 'S 460 x 81.4'])('the beam %s is not taken for a grade', (text) => {
  expect(extractGradeText(text).gradeText).toBe('');
});

test.each([
  ['UNP 100x50', 'UNP 100'],
  ['150x75 PFC', 'PFC 150x75x18'],
])('depth and width identify %s', (text, designation) => {
  expect(readProfileName(text)).toMatchObject({ status: 'found', profile: { designation } });
});

test('depth and width do not identify a beam that comes in two masses', () => {
  expect(readProfileName('203x133 UB').status).toBe('unknown');
});

test.each([
  ['St 37', 'S235JR'],
  ['staal', 'S235JR'],
  ['S235JR+AR', 'S235JR'],
  ['V2A', '1.4301'],
  ['alu 6082', 'EN AW-6082 T6'],
  ['alu', undefined],
  ['RVS', undefined],
])('the grade %s is %s', (text, gradeCode) => {
  expect(readGrade(text, getProfile('en-ipe-200'))?.gradeCode).toBe(gradeCode);
});
