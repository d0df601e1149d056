import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { AppProviders } from '@/components/app/AppProviders';
import { AppRoutes } from '@/components/app/AppRoutes';
import { createBillingServices } from '@/lib/adapters/billing';
import { createCoreServices } from '@/lib/adapters/core';
import { createDeviceServices } from '@/lib/adapters/device';
import { createScanServices } from '@/lib/adapters/scan';
import type { Services } from '@/lib/services';

const services: Services = {
  ...createCoreServices(),
  ...createDeviceServices(process.env.EXPO_PUBLIC_REPORT_ADDRESS ?? ''),
  ...createBillingServices(),
  ...createScanServices(process.env.EXPO_PUBLIC_SCAN_URL ?? ''),
};

registerRootComponent(() => createElement(AppProviders, { services }, createElement(AppRoutes)));
