import { renderRouter, screen } from 'expo-router/testing-library';
import { AppProviders } from '@/components/app/AppProviders';
import type { Services } from '@/lib/services';
import { createTestServices } from '../support/services';

/** Renders the real routes on real SQLite, and waits for the first screen. */
export async function renderApp(initialUrl: string, overrides: Partial<Services> = {}) {
  const services = createTestServices(overrides);
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await screen.findAllByRole('heading');
  return services;
}
