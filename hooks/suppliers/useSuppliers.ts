import type { UseQueryResult } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import { type Company, listSuppliers, loadCompany, loadLogoDataUri, type Supplier } from '@/lib/suppliers';
import { useStoreQuery } from '../useStoreQuery';

export function useSuppliers(): UseQueryResult<Supplier[]> {
  return useStoreQuery(['suppliers'], listSuppliers);
}

export function useCompany(): UseQueryResult<Company> {
  return useStoreQuery(['company'], loadCompany);
}

export function useLogoDataUri(): string | undefined {
  const { files } = useServices();
  const query = useStoreQuery(['companyLogo'], async (store) => ({ dataUri: await loadLogoDataUri(store, files) }));
  return query.data?.dataUri;
}
