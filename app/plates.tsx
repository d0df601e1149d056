export { PlateListScreen as default } from '@/components/plates/PlateListScreen';
