export { PlateComposer as default } from '@/components/requests/composer/PlateComposer';
