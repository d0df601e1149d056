export { CompanyScreen as default } from '@/components/suppliers/CompanyScreen';
