import { act, fireEvent, screen } from 'expo-router/testing-library';
import { createCustomer, UNLOCK } from '../lib/billing/customer';
import { renderApp } from './renderApp';

function renderForCustomer(url, { storage, store, billing }) {
  return renderApp(url, { database: storage, getTimeMs: store.getTimeMs, billing });
}

async function submitProjectForm(name) {
  await screen.findByText('No projects yet');
  fireEvent.press(screen.getByRole('button', { name: 'Create project' }));
  fireEvent.changeText(screen.getByLabelText('Project name'), name);
  fireEvent.press(screen.getByRole('button', { name: 'Create' }));
}

test('the Purchases screen shows the days left and the prices of the store', async () => {
  await renderApp('/purchases');
  expect(await screen.findByTestId('entitlement-status')).toHaveTextContent('30 days left');
  expect(await screen.findByRole('button', { name: 'Unlock for €39.99' })).toBeEnabled();
  expect(screen.getByTestId('pack-60')).toHaveTextContent('60 scans€6.99per month');
});

test('the library does not wait for a store that never answers', async () => {
  const customer = await createCustomer();
  customer.billing.entitlements = () => new Promise(() => undefined);
  await renderForCustomer('/', customer);
  expect(await screen.findAllByTestId('profile-row')).not.toHaveLength(0);
  expect(await screen.findByTestId('trial-notice')).toHaveTextContent(/Free for 30 days/);
});

test('a launch stores and acknowledges an unfinished purchase', async () => {
  const customer = await createCustomer();
  await customer.billing.purchase(UNLOCK);
  await renderForCustomer('/settings', customer);
  expect(await screen.findByText(/Unlocked/)).toBeVisible();
  expect(customer.billing.transactions.get()).toMatchObject([{ isAcknowledged: true }]);
});

test('a trial that ends while a screen is open locks the next action', async () => {
  const customer = await createCustomer();
  await renderForCustomer('/projects', customer);
  await act(() => customer.launchOnDay(31));
  await submitProjectForm('Gate');
  expect(await screen.findByRole('button', { name: 'Unlock for €39.99' })).toBeOnTheScreen();
  expect(customer.storage.dumpRows().project).toEqual([]);
});

test('an invalid form shows its error instead of the paywall', async () => {
  const customer = await createCustomer();
  await customer.launchOnDay(31);
  await renderForCustomer('/projects', customer);
  await submitProjectForm(' ');
  expect(await screen.findByText(/Type a name/)).toBeVisible();
  expect(screen.queryByText('Your free trial has ended')).toBeNull();
});

test('a pending payment stays explained although the store does not list it, as with Ask to Buy', async () => {
  const customer = await createCustomer();
  customer.billing.purchase = async () => ({ status: 'pending' });
  await renderForCustomer('/purchases', customer);
  fireEvent.press(await screen.findByRole('button', { name: 'Unlock for €39.99' }));
  await screen.findByTestId('checkout-status');
  // With nothing to approve, this only triggers a sync.
  await act(async () => customer.billing.approvePending());
  expect(customer.storage.dumpRows().entitlement).toMatchObject([{ pendingProductId: null }]);
  expect(screen.getByTestId('checkout-status')).toHaveTextContent(/waiting for your payment/);
});
