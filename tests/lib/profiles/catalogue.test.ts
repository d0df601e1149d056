import { createHash } from 'node:crypto';
import { drawSection, findAdjacentSizes, findProfile, getProfile, GRADES, searchProfiles } from '@/lib/profiles';
import { computeSectionProperties } from '@/lib/profiles/sectionProperties';
import { createFormatter } from '@/lib/units';
import { listLabelFaults } from '../../support/drawing';

const ALL_PROFILES = searchProfiles('');

/** AISC tabulates A, I and W for the design wall, with corner radii of 2t and t. */
function computeAsTabulated({ section }) {
  const wallMm = section.designThicknessMm;
  return computeSectionProperties(
    wallMm ? { ...section, thicknessMm: wallMm, outerRadiusMm: 2 * wallMm, innerRadiusMm: wallMm } : section,
  );
}

function listOutliers(profiles, property, tolerancePct) {
  return profiles.flatMap((profile) => {
    const errorPct = Math.abs(computeAsTabulated(profile)[property] / profile[property] - 1) * 100;
    // The tolerances are stated to one decimal.
    return errorPct < tolerancePct + 0.05 ? [] : [`${profile.id}: ${errorPct.toFixed(2)}%`];
  });
}

// Tolerances from docs/data.md.
const AREA_TOLERANCES_PCT = { IPN: 0.3, UNP: 0.4, T: 0.3, S: 0.8, C: 0.6, PIPE: 3.5 };

test('the catalogue has 3,987 profiles with unique ids, and 21 grades', () => {
  expect(new Set(ALL_PROFILES.map(({ id }) => id)).size).toBe(3987);
  expect(GRADES).toHaveLength(21);
});

test('no released profile id has changed', () => {
  // Users' data refers to these ids. Update the digest only after adding profiles.
  const ids = ALL_PROFILES.map(({ id }) => id)
    .sort()
    .join('\n');
  expect(createHash('sha256').update(ids).digest('hex')).toBe(
    'ab33fdbea8a1a1de63f42b6c626b0da1ccbee76729ce0e4b9ed882f5452b2c23',
  );
});

test.each([...new Set(ALL_PROFILES.map(({ family }) => family))])(
  'every %s outline reproduces its tabulated area',
  (family) => {
    const profiles = ALL_PROFILES.filter((profile) => profile.family === family);
    expect(listOutliers(profiles, 'areaCm2', AREA_TOLERANCES_PCT[family] ?? 1)).toEqual([]);
  },
);

test('only the 11 known pipe areas differ from their outline by more than 1%', () => {
  expect(listOutliers(ALL_PROFILES, 'areaCm2', 1)).toHaveLength(11);
});

test.each(['iyCm4', 'izCm4', 'wyCm3', 'wzCm3'])('every outline reproduces its tabulated %s', (property) => {
  expect(listOutliers(ALL_PROFILES, property, 3.5)).toEqual([]);
});

test.each(['metric', 'imperial'])(
  'no %s section drawing has a clipped or overlapping label on a small phone',
  (units) => {
    const formatter = createFormatter('en', units);
    const faults = ALL_PROFILES.flatMap(({ id, section }) =>
      listLabelFaults(drawSection(section, { widthPx: 286, heightPx: 270 }, formatter)).map(
        (fault) => `${id}: ${fault}`,
      ),
    );
    expect(faults).toEqual([]);
  },
);

test('the next size of a hot-finished tube is hot-finished', () => {
  expect(findAdjacentSizes(getProfile('en-chs-42.4x2.6-hf')).next.id).toBe('en-chs-42.4x3.2-hf');
});

test('a computed size steps to the catalogue sizes around it', () => {
  const { previous, next } = findAdjacentSizes(getProfile('custom-chs-60.3x2.9'));
  expect([previous.designation, next.designation]).toEqual(['CHS 60.3x2.5', 'CHS 60.3x3']);
});

test.each(['custom-chs-10x5', 'custom-hea-200', 'custom-flat-5x50', 'custom-round-1.2.3', ''])(
  '"%s" is not a profile id',
  (id) => {
    expect(findProfile(id)).toBeUndefined();
  },
);
