import type { ReactElement } from 'react';
import { RequestRoute } from '@/components/requests/RequestRoute';
import { RequestScreen } from '@/components/requests/RequestScreen';

export default function RequestDetailRoute(): ReactElement {
  return <RequestRoute screen={RequestScreen} />;
}
