import type { ReactElement } from 'react';
import { ProjectRoute } from '@/components/projects/ProjectRoute';
import { ProjectScreen } from '@/components/projects/ProjectScreen';

export default function ProjectDetailRoute(): ReactElement {
  return <ProjectRoute screen={ProjectScreen} />;
}
