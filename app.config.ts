import type { ExpoConfig } from 'expo/config';

const GRAPHITE = '#24282C';
const APPLICATION_ID = 'app.stalo';

const config: ExpoConfig = {
  name: 'Stalo',
  slug: 'stalo',
  scheme: 'stalo',
  version: '1.0.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: GRAPHITE,
    },
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-sqlite',
    'expo-font',
    'expo-asset',
    'expo-localization',
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: GRAPHITE }],
  ],
};

export default config;
