import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

const routes = require.context('../../app', true, /\.tsx$/);

export function AppRoutes(): ReactElement {
  return <ExpoRoot context={routes} />;
}
