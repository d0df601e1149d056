export { OffcutsScreen as default } from '@/components/cutting/OffcutsScreen';
