import { getProfile, PLATE_GRADES, readGrade } from '@/lib/profiles';

test.each([
  ['s235 jr', 'en-ipe-200', 'S235JR', false],
  ['AISI 316L', 'en-ipe-200', '1.4404', false],
  ['ASTM A500 Gr. B', 'us-hss4x4x1_4', 'A500-B', false],
  ['S235', 'en-ipe-200', 'S235JR', true],
  ['S355', 'en-shs-40x40x3-cf', 'S355J2H', true],
  ['', 'en-shs-40x40x3-cf', 'S235JRH', true],
  ['', 'us-w8x31', 'A992', true],
])('"%s" on %s is %s', (text, profileId, gradeCode, isAssumed) => {
  expect(readGrade(text, getProfile(profileId))).toEqual({ gradeCode, isAssumed });
});

test('a grade that is not in the catalogue is not guessed', () => {
  expect(readGrade('S460M', getProfile('en-ipe-200'))).toBeUndefined();
});

test.each([
  ['S235JR', true],
  ['A36', true],
  ['S235JRH', false],
  ['A500-C', false],
])('%s is a plate grade: %s', (gradeCode, expected) => {
  expect(PLATE_GRADES.some(({ code }) => code === gradeCode)).toBe(expected);
});
