import type { ReactElement } from 'react';
import { PlanScreen } from '@/components/cutting/PlanScreen';
import { ProjectRoute } from '@/components/projects/ProjectRoute';

export default function PlanRoute(): ReactElement {
  return <ProjectRoute screen={PlanScreen} />;
}
