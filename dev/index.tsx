import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { AppProviders } from '@/components/app/AppProviders';
import { AppRoutes } from '@/components/app/AppRoutes';
import { createCoreServices } from '@/lib/adapters/core';
import { createDeviceServices } from '@/lib/adapters/device';
import type { Services } from '@/lib/services';
import { createDevBillingServices } from './billing/services';
import { browserDevice } from './browser/device';
import { getDevTimeMs } from './clock';
import { DevPanel } from './panel/DevPanel';
import { createDevScanServices } from './scan/services';

const services: Services = {
  ...createCoreServices(),
  ...createDeviceServices('reports@stalo.example'),
  ...(Platform.OS === 'web' ? browserDevice : {}),
  ...createDevBillingServices(),
  ...createDevScanServices(),
  getTimeMs: getDevTimeMs,
};

function DevApp(): ReactElement {
  return (
    <AppProviders services={services}>
      <DevPanel />
      <AppRoutes />
    </AppProviders>
  );
}

registerRootComponent(DevApp);
