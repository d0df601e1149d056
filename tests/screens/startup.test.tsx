import { fireEvent, screen } from 'expo-router/testing-library';
import { createTestStorage } from '../support/database';
import { renderApp } from './renderApp';

afterEach(() => jest.restoreAllMocks());

test('the first screen is in the first device language that the app has', async () => {
  await renderApp('/settings', { deviceLocale: { languageCodes: ['pl', 'nl'], regionCode: 'BE' } });
  expect(screen.getByRole('heading', { name: 'Instellingen' })).toBeVisible();
});

test('the about page shows the version', async () => {
  await renderApp('/about');
  expect(screen.getByText('Version 1.2.3')).toBeVisible();
});

test('a database from a newer version gives a message instead of the app', async () => {
  const database = createTestStorage();
  database.sqlite.exec('pragma user_version = 999');
  await renderApp('/', { database });
  expect(screen.getByText(/newer version of Stalo/)).toBeVisible();
});

test('"Try again" starts the app once the storage is free', async () => {
  const connect = jest.fn(createTestStorage().connect).mockRejectedValueOnce(new Error('locked'));
  await renderApp('/', { database: { connect } });
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByRole('heading', { name: 'Library' })).toBeVisible();
});

test('a screen that fails to render offers a way on', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const unprintableVersion = Object.create(null);
  await renderApp('/about', { appVersion: unprintableVersion });
  fireEvent.press(screen.getByRole('button', { name: 'Go to the library' }));
  expect(await screen.findByRole('heading', { name: 'Library' })).toBeVisible();
});
