import type { ReactNode } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { isListOutdated, type SupplierRequest } from '@/lib/requests';
import { Banner } from '../ui';

/** Renders nothing while the request's items are still those of its project or plate. */
export function OutdatedListBanner({
  request,
  children,
}: {
  request: SupplierRequest;
  children?: ReactNode;
}): ReactNode {
  const { translate } = useLocale();
  const query = useStoreQuery(['isListOutdated', request.id, request.listChecksum], (store) =>
    isListOutdated(store, request),
  );
  if (!query.data) return null;
  const messageKey = request.listChecksum === null ? 'requests.plateEdited' : 'requests.projectEdited';
  return (
    <Banner tone="warning" message={translate(messageKey, { reference: request.reference })}>
      {children}
    </Banner>
  );
}
