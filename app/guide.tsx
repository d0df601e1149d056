export { GuideScreen as default } from '@/components/suppliers/GuideScreen';
