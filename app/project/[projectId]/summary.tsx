import type { ReactElement } from 'react';
import { ProjectRoute } from '@/components/projects/ProjectRoute';
import { ProjectSummaryScreen } from '@/components/projects/ProjectSummaryScreen';

export default function ProjectSummaryRoute(): ReactElement {
  return <ProjectRoute screen={ProjectSummaryScreen} />;
}
