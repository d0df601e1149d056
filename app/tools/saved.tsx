export { SavedCalculationsScreen as default } from '@/components/tools/SavedCalculationsScreen';
