import type { ReactElement } from 'react';
import { ProjectDeliveriesScreen } from '@/components/deliveries/ProjectDeliveriesScreen';
import { ProjectRoute } from '@/components/projects/ProjectRoute';

export default function ProjectDeliveriesRoute(): ReactElement {
  return <ProjectRoute screen={ProjectDeliveriesScreen} />;
}
