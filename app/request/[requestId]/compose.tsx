import type { ReactElement } from 'react';
import { RequestRoute } from '@/components/requests/RequestRoute';
import { FollowUpComposer } from '@/components/requests/composer/FollowUpComposer';

export default function FollowUpComposerRoute(): ReactElement {
  return <RequestRoute screen={FollowUpComposer} />;
}
