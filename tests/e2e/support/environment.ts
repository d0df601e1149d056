export const APP_PORT = Number(process.env.E2E_PORT ?? 8090);
export const APP_URL = `http://127.0.0.1:${APP_PORT}`;
export const DEV_PANEL_HEIGHT = 24;

export const PHONE_CONTEXT = {
  baseURL: APP_URL,
  viewport: { width: 390, height: 844 + DEV_PANEL_HEIGHT },
  locale: 'en-GB',
  hasTouch: true,
};
