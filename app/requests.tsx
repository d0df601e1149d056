export { RequestListScreen as default } from '@/components/requests/RequestListScreen';
