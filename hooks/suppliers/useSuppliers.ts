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

export function useLogoDataUri(issuedLogoPath?: string | null): string | undefined {
  const { files } = useServices();
  const query = useStoreQuery(['logo', { issuedLogoPath }], async (store) => ({
    dataUri: await loadLogoDataUri(store, files, issuedLogoPath),
  }));
  return query.data?.dataUri;
}
