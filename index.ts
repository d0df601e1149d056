import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { AppProviders } from '@/components/app/AppProviders';
import { AppRoutes } from '@/components/app/AppRoutes';
import { createBillingServices } from '@/lib/adapters/billing';
import { createCoreServices } from '@/lib/adapters/core';
import { createDeviceServices } from '@/lib/adapters/device';
import { createScanServices } from '@/lib/adapters/scan';
import type { Services } from '@/lib/services';

// Set and checked by app.config.ts.
const { scanUrl, reportAddress } = Constants.expoConfig?.extra as { scanUrl: string; reportAddress: string };

const services: Services = {
  ...createCoreServices(),
  ...createDeviceServices(reportAddress),
  ...createBillingServices(),
  ...createScanServices(scanUrl),
};

registerRootComponent(() => createElement(AppProviders, { services }, createElement(AppRoutes)));
