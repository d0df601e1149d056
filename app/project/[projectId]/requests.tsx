import type { ReactElement } from 'react';
import { ProjectRoute } from '@/components/projects/ProjectRoute';
import { RequestListScreen } from '@/components/requests/RequestListScreen';

export default function ProjectRequestsRoute(): ReactElement {
  return <ProjectRoute screen={RequestListScreen} />;
}
