import type { StoreAnswer } from '../../../dev/billing/fakeBilling';
import type { AppDriver } from './appDriver';

export const PAYWALL_TITLE = 'Your free trial has ended';
export const UNLOCK_BUTTON = 'Unlock for €39.99';

/** Sets the app's clock. The first launch is on day 1, and the trial ends with day 30. */
export function setDay(app: AppDriver, day: number) {
  return app.withDevPanel(async (panel) => {
    await panel.getByRole('textbox', { name: /^Day/ }).fill(String(day));
    await app.press('Set day');
    await panel.getByText(`Billing: day ${day}`, { exact: true }).waitFor();
    await panel.locator('[aria-label="Set day"][aria-busy=false]').waitFor();
  });
}

export function setStoreAnswer(app: AppDriver, answer: StoreAnswer) {
  return app.withDevPanel(() => app.pickRadio(`Store: ${answer}`));
}

export function triggerStoreEvent(
  app: AppDriver,
  event: 'Approve pending' | 'Refund' | 'Renew' | 'Buy on other device',
) {
  return app.withDevPanel(() => app.press(event));
}

/** In the pack offer or on the Purchases screen. */
export function pressPack(app: AppDriver, tier: 20 | 60 | 150) {
  return app.getByTestId(`pack-${tier}`).getByRole('button').click();
}
