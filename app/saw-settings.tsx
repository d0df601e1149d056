export { SawSettingsScreen as default } from '@/components/cutting/SawSettingsScreen';
