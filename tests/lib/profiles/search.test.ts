import * as fc from 'fast-check';
import { getTranslator, LANGUAGES } from '@/lib/i18n';
import { findProfile, formatFullProfileName, readProfileName, searchProfiles } from '@/lib/profiles';
import typedNames from '../../fixtures/typedNames.json';

describe('searchProfiles', () => {
  test.each(typedNames)('"$typed" finds $designation first', ({ typed, designation }) => {
    expect(searchProfiles(typed)[0]?.designation).toBe(designation);
  });

  test.each(['EN', 'US'])('a clear name wins over the %s toggle', (sizing) => {
    const misses = typedNames.filter(
      ({ typed, designation }) => searchProfiles(typed, { sizing })[0]?.designation !== designation,
    );
    expect(misses).toEqual([]);
  });

  test.each([
    ['Quadratrohr 60 x 60 x 3 (EN 10219-2)', 'SHS 60x60x3'],
    ['Winkelprofil 80x80x8x6000', 'L 80x80x8'],
    ['Cornière 40×40×4 (6 m)', 'L 40x40x4'],
    ['3 x IPE 200', 'IPE 200'],
    ['Rechteckrohr 40 x 40 x 2, L = 1500 mm', 'SHS 40x40x2'],
  ])('the other numbers in "%s" do not hide %s', (text, designation) => {
    expect(searchProfiles(text)[0]?.designation).toBe(designation);
  });

  test('a clear name wins over the family chip', () => {
    expect(searchProfiles('HEB 300', { family: 'IPE' })[0].designation).toBe('HEB 300');
  });

  test('a bare dimension lists everyday sections first', () => {
    const designations = searchProfiles('200').map(({ designation }) => designation);
    expect(designations.slice(0, 4)).toEqual(['IPE 200', 'HEA 200', 'HEB 200', 'UNP 200']);
  });

  test('a measured height finds the profile with another nominal size', () => {
    expect(searchProfiles('190x200')[0].designation).toBe('HEA 200');
  });

  test('a half-typed size lists the sizes that start with it', () => {
    expect(searchProfiles('heb 3').map(({ designation }) => designation)).toEqual([
      'HEB 300',
      'HEB 320',
      'HEB 340',
      'HEB 360',
    ]);
  });

  test('a half-typed word lists its family', () => {
    expect(searchProfiles('hoekl')[0].family).toBe('L');
  });

  test('cold-formed comes before hot-finished', () => {
    expect(searchProfiles('SHS 100x100x5').map(({ process }) => process)).toEqual(['coldFormed', 'hotFinished']);
  });

  test.each([
    ['EN', 'Round 5'],
    ['US', 'Round 5 in'],
  ])('with %s sizing, "round 5" is %s', (sizing, designation) => {
    expect(searchProfiles('round 5', { sizing })[0].designation).toBe(designation);
  });

  test('a missing tube size is computed', () => {
    const [profile] = searchProfiles('buis 60,3x2,9');
    // EN 10220 lists 4.11 kg/m.
    expect(profile).toMatchObject({ designation: 'CHS 60.3x2.9', isCustom: true, massKgPerM: expect.closeTo(4.11, 2) });
  });

  test.each(['banana', 'IPE 201', 'CHS 20x10', 'koker 40x40x30'])('"%s" finds nothing', (text) => {
    expect(searchProfiles(text)).toEqual([]);
  });

  test('every result of arbitrary input has a positive mass and an id that resolves', () => {
    const fragment = fc.constantFrom(
      'tube ',
      'L',
      'flat ',
      'rond ',
      'Z-tube ',
      'hss',
      'x',
      '.',
      ',',
      '/',
      '-',
      '"',
      ' ',
      '0',
      '1',
      '2',
      '8',
      '40',
    );
    const property = fc.property(fc.array(fragment, { maxLength: 9 }), (fragments) => {
      for (const profile of searchProfiles(fragments.join('')).slice(0, 3)) {
        expect(findProfile(profile.id)?.massKgPerM).toBeGreaterThan(0);
      }
    });
    fc.assert(property, { seed: 10365, numRuns: 2000 });
  });
});

describe('readProfileName', () => {
  test('reads every typed name as one profile', () => {
    const misses = typedNames.filter(
      ({ typed, designation }) => readProfileName(typed).profile?.designation !== designation,
    );
    expect(misses).toEqual([]);
  });

  describe.each(['EN', 'US'])('with %s sizing', (sizing) => {
    test.each(LANGUAGES)('reads back the full %s name of every profile', (language) => {
      const customIds = [
        'custom-chs-60.3x2.9-hf',
        'custom-us_flat-0.125x7',
        'custom-z_tube-50x50x2',
        'custom-hss-5x1x0.1',
      ];
      const profiles = [...searchProfiles(''), ...customIds.map(findProfile)];
      const names = profiles.map((profile) => formatFullProfileName(profile, getTranslator(language)));
      expect(names.filter((name, index) => readProfileName(name, sizing).profile?.id !== profiles[index].id)).toEqual(
        [],
      );
    });
  });

  test.each(['40x40x3', 'HE 200', 'balk 200', '2" pipe'])('"%s" is ambiguous', (text) => {
    expect(readProfileName(text).status).toBe('ambiguous');
  });

  test.each([
    'IPE 200 A',
    'HE 200 AA',
    'HEA 20',
    'koker 40x40',
    'tube 60x20',
    'UAP 200',
    '12" sch 40 pipe',
    'flat 2" x 6mm',
    '',
  ])('"%s" is not replaced by a nearby size', (text) => {
    expect(readProfileName(text).status).toBe('unknown');
  });
});
