export { ScanJobScreen as default } from '@/components/scan/ScanJobScreen';
