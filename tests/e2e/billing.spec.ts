import { PAYWALL_TITLE, pressPack, setDay, setStoreAnswer, triggerStoreEvent, UNLOCK_BUTTON } from './support/billing';
import { takeOutboxEntry } from './support/outbox';
import { expect, test } from './support/test';

/** From a tab. */
async function submitNewProject(app, name) {
  await app.openTab('Projects');
  await app.press('Create project');
  await app.fillFields({ 'Project name': name });
  await app.press('Create');
}

test('check 10: on day 31 adding a line opens the paywall, and the project stays viewable', async ({ app }) => {
  await app.open();
  await app.createProject('Gate');
  await app.addLines('IPE 200', [{ length: '6000', quantity: '3' }]);
  await setDay(app, 31);
  await app.page.reload();
  // 3 × 6 m × 22.4 kg/m (EN 10365).
  await expect(app.getByTestId('total-mass')).toHaveText('403.2 kg');

  await app.press('Add line');
  await app.pickProfile('IPE 200');
  await app.fillFields({ Length: '1000', Quantity: '2' });
  await app.press('Add');
  await expect(app.getText(PAYWALL_TITLE)).toBeVisible();
  await app.answerDialog('Not now');
  await expect(app.getButton('Add')).toHaveAttribute('aria-busy', 'false');
  await expect(app.getText('Gate · 3 pieces · 403.2 kg')).toBeVisible();

  await test.step('a purchase adds the line with nothing retyped', async () => {
    await app.press('Add');
    await app.answerDialog(UNLOCK_BUTTON);
    await expect(app.getText('Gate · 5 pieces · 448.0 kg')).toBeVisible();
  });
});

test('the first launch announces the trial until the notice is dismissed', async ({ app }) => {
  await app.open();
  await expect(app.getByTestId('trial-notice')).toContainText('Free for 30 days');
  await app.press('Hide the trial notice');
  await expect(app.getByTestId('trial-notice')).toBeHidden();

  await app.open('/settings');
  await expect(app.getByTestId('purchase-settings')).toContainText('30 days left');
  await app.openTab('Library');
  await expect(app.getByTestId('profile-row').first()).toBeVisible();
  await expect(app.getByTestId('trial-notice')).toBeHidden();
});

test('day 30 is the last trial day, and setting the clock back does not reopen the trial', async ({ app }) => {
  await app.open('/settings');
  await setDay(app, 30);
  await expect(app.getByTestId('purchase-settings')).toContainText('1 day left');
  await setDay(app, 31);
  await expect(app.getByTestId('purchase-settings')).toContainText('Read-only');
  await setDay(app, 2);
  await app.page.reload();
  await expect(app.getByTestId('purchase-settings')).toContainText('Read-only');
});

test('the paywall explains each answer of the store and stays locked', async ({ app }) => {
  await app.open();
  await setDay(app, 31);
  await setStoreAnswer(app, 'unreachable');
  await submitNewProject(app, 'Gate');
  await expect(app.getByTestId('checkout-status')).toContainText('cannot be reached');
  await expect(app.getButton('Unlock Stalo')).toBeDisabled();
  await app.answerDialog('Not now');

  for (const [answer, expectedMessages] of [
    ['cancel', []],
    ['deny', [/declined/]],
    ['pending', [/waiting for your payment/]],
  ] as const) {
    await setStoreAnswer(app, answer);
    await app.press('Create');
    await app.press(UNLOCK_BUTTON);
    await expect(app.getButton(UNLOCK_BUTTON)).toHaveAttribute('aria-busy', 'false');
    await expect(app.getByTestId('checkout-status')).toHaveText(expectedMessages);
    await app.answerDialog('Not now');
  }
  await expect(app.getField('Project name')).toHaveValue('Gate');
});

test('an approved payment unlocks, an outage keeps the unlock, and a refund ends it', async ({ app }) => {
  const status = app.getByTestId('entitlement-status');
  await app.open('/purchases');
  await setDay(app, 31);
  await setStoreAnswer(app, 'pending');
  await app.press(UNLOCK_BUTTON);
  await expect(app.getByTestId('checkout-status')).toContainText('waiting for your payment');
  await triggerStoreEvent(app, 'Approve pending');
  await expect(status).toHaveText('Unlocked');

  await setStoreAnswer(app, 'unreachable');
  await setDay(app, 400);
  await app.page.reload();
  await expect(app.getByTestId('checkout-status')).toContainText('cannot be reached');
  await expect(status).toHaveText('Unlocked');

  await setStoreAnswer(app, 'grant');
  await triggerStoreEvent(app, 'Refund');
  await expect(status).toHaveText('Read-only');
  await app.press('Try again');
  await expect(app.getButton(UNLOCK_BUTTON)).toBeEnabled();
});

test('after the trial a pack needs the unlock, and can then be bought, changed and managed', async ({ app }) => {
  const balance = app.getByTestId('pack-balance');
  await app.open('/purchases');
  await setDay(app, 31);
  await expect(app.getByTestId('pack-60')).toContainText('€6.99');
  await expect(app.getByTestId('pack-60').getByRole('button')).toHaveCount(0);

  await app.press(UNLOCK_BUTTON);
  await expect(app.getByTestId('checkout-status')).toContainText('Your purchase is active');
  await pressPack(app, 60);
  await expect(balance).toHaveText('60 of 60');
  await expect(app.getByTestId('scan-balance')).toHaveText('70');
  await expect(app.getByTestId('checkout-status')).toBeVisible();

  await pressPack(app, 20);
  await expect(app.getByTestId('pack-20')).toContainText('Your next pack');
  await triggerStoreEvent(app, 'Renew');
  await expect(balance).toHaveText('20 of 20');

  await app.press('Manage subscription');
  expect((await takeOutboxEntry(app)).recipient).toBe('https://apps.apple.com/account/subscriptions');
});
