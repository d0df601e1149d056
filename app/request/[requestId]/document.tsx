import type { ReactElement } from 'react';
import { RequestRoute } from '@/components/requests/RequestRoute';
import { RequestDocumentScreen } from '@/components/requests/RequestDocumentScreen';

export default function RequestDocumentRoute(): ReactElement {
  return <RequestRoute screen={RequestDocumentScreen} />;
}
