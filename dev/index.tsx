import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { AppProviders } from '@/components/app/AppProviders';
import { AppRoutes } from '@/components/app/AppRoutes';
import { createCoreServices } from '@/lib/adapters/core';
import type { Services } from '@/lib/services';
import { DevPanel } from './panel/DevPanel';

const services: Services = { ...createCoreServices() };

function DevApp(): ReactElement {
  return (
    <AppProviders services={services}>
      <DevPanel />
      <AppRoutes />
    </AppProviders>
  );
}

registerRootComponent(DevApp);
