import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { useRequest } from '@/hooks/requests/useRequests';
import type { SupplierRequest } from '@/lib/requests';
import { QueryScreen } from '../ui';

/** Loads the request that the route's `requestId` names, and shows `screen` for it. */
export function RequestRoute({
  screen: RequestView,
}: {
  screen: ComponentType<{ request: SupplierRequest }>;
}): ReactElement {
  const { requestId = '' } = useLocalSearchParams<{ requestId?: string }>();
  const { translate } = useLocale();
  const query = useRequest(requestId);
  return (
    <QueryScreen title={translate('requests.title')} query={query}>
      {(request) => <RequestView request={request} />}
    </QueryScreen>
  );
}
