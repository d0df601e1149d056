export { ScanQueueScreen as default } from '@/components/scan/ScanQueueScreen';
