export { RootNavigator as default } from '@/components/app/RootNavigator';

// A link to an inner screen still has the tabs to go back to.
export const unstable_settings = { anchor: '(tabs)' };
