import fc from 'fast-check';
import { resetDatabase } from '@/dev/resetDatabase';
import { createCustomer } from './customer';

test.each([
  { moment: 'at first launch', day: 1, offsetMs: 0, status: 'trial', trialDaysLeft: 30 },
  { moment: 'on day 2', day: 2, offsetMs: 0, status: 'trial', trialDaysLeft: 29 },
  { moment: 'at the start of day 30', day: 30, offsetMs: 0, status: 'trial', trialDaysLeft: 1 },
  { moment: 'in the last millisecond of day 30', day: 31, offsetMs: -1, status: 'trial', trialDaysLeft: 1 },
  { moment: 'at the start of day 31', day: 31, offsetMs: 0, status: 'locked', trialDaysLeft: 0 },
  { moment: 'after a year', day: 366, offsetMs: 0, status: 'locked', trialDaysLeft: 0 },
])('$moment the status is $status with $trialDaysLeft days left', async ({ day, offsetMs, status, trialDaysLeft }) => {
  const { launchOnDay } = await createCustomer();
  expect(await launchOnDay(day, offsetMs)).toMatchObject({ status, trialDaysLeft });
});

test('setting the clock back does not reopen an ended trial', async () => {
  const { launchOnDay } = await createCustomer();
  await launchOnDay(31);
  expect((await launchOnDay(2)).status).toBe('locked');
});

test.each([5, -365])('the trial keeps running after the clock is set back from day 26 to day %d', async (day) => {
  const { launchOnDay } = await createCustomer();
  await launchOnDay(26);
  expect((await launchOnDay(day)).trialDaysLeft).toBe(5);
  expect((await launchOnDay(day + 5)).status).toBe('locked');
});

test('a clock that was reset to 1970 and then corrected costs no trial days', async () => {
  const { launchOnDay } = await createCustomer();
  await launchOnDay(10);
  await launchOnDay(-20_000);
  expect((await launchOnDay(11)).trialDaysLeft).toBe(20);
});

test('no sequence of clock changes increases the days left', async () => {
  const property = fc.asyncProperty(fc.array(fc.integer({ min: -20, max: 20 }), { maxLength: 8 }), async (days) => {
    const { launchOnDay } = await createCustomer();
    let previousDaysLeft = 30;
    for (const day of days) {
      const { trialDaysLeft } = await launchOnDay(day);
      expect(trialDaysLeft).toBeLessThanOrEqual(previousDaysLeft);
      previousDaysLeft = trialDaysLeft;
    }
  });
  await fc.assert(property, { seed: 30, numRuns: 30 });
});

test('an emptied database starts a new trial with ten free scans', async () => {
  const { store, launchOnDay, loadEntitlement } = await createCustomer();
  await launchOnDay(40);
  await resetDatabase(store);
  const [entitlement] = await Promise.all([loadEntitlement(), loadEntitlement()]);
  expect(entitlement).toMatchObject({ status: 'trial', trialDaysLeft: 30, scansLeft: 10 });
});
