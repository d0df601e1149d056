import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { AppProviders } from '@/components/app/AppProviders';
import { AppRoutes } from '@/components/app/AppRoutes';
import { createCoreServices } from '@/lib/adapters/core';
import type { Services } from '@/lib/services';

const services: Services = { ...createCoreServices() };

registerRootComponent(() => createElement(AppProviders, { services }, createElement(AppRoutes)));
