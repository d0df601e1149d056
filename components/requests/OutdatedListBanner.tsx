import type { ReactNode } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { isListOutdated, type SupplierRequest } from '@/lib/requests';
import { Banner } from '../ui';

/** Renders nothing while the request's list is still that of its project. */
export function OutdatedListBanner({
  request,
  children,
}: {
  request: SupplierRequest;
  children?: ReactNode;
}): ReactNode {
  const { translate } = useLocale();
  const query = useStoreQuery(['isListOutdated', request.projectId, request.listChecksum], (store) =>
    isListOutdated(store, request),
  );
  if (!query.data) return null;
  return (
    <Banner tone="warning" message={translate('requests.projectEdited', { reference: request.reference })}>
      {children}
    </Banner>
  );
}
