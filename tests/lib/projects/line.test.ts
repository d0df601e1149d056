import { getProfile } from '@/lib/profiles';
import { createLineDefaults, lineInputSchema } from '@/lib/projects';
import { createLineInput } from '../../support/projects';

function createEndCuts(startDeg, endDeg) {
  return [
    { angleDeg: startDeg, side: 'h' },
    { angleDeg: endDeg, side: 'h' },
  ];
}

test.each([
  { lengthMm: 1 },
  { lengthMm: 24_000 },
  { quantity: 9999 },
  { lengthMm: 400, endCuts: createEndCuts(45, 45) },
  { lengthMm: 250, endCuts: createEndCuts(45, -45) },
])('accepts %j', (overrides) => {
  expect(lineInputSchema.safeParse(createLineInput(overrides)).success).toBe(true);
});

test.each([
  { lengthMm: 0.5 },
  { lengthMm: 24_001 },
  { lengthMm: NaN },
  { quantity: 0 },
  { quantity: 1.5 },
  { quantity: 10_000 },
  { profileId: 'en-ipe-201' },
  { gradeCode: 'S235' },
  { endCuts: createEndCuts(90, 0) },
  { lengthMm: 399, endCuts: createEndCuts(45, 45) },
])('refuses %j', (overrides) => {
  expect(lineInputSchema.safeParse(createLineInput(overrides)).success).toBe(false);
});

test.each([
  ['en-hea-200', 'S355J2'],
  ['en-shs-40x40x3-cf', 'S235JRH'],
])('after an S355J2 beam, a new %s line starts as %s', (profileId, gradeCode) => {
  expect(createLineDefaults(getProfile(profileId), createLineInput({ gradeCode: 'S355J2' }), 'metric').gradeCode).toBe(
    gradeCode,
  );
});
