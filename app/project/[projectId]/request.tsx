import type { ReactElement } from 'react';
import { ProjectRoute } from '@/components/projects/ProjectRoute';
import { ProjectComposer } from '@/components/requests/composer/ProjectComposer';

export default function ProjectComposerRoute(): ReactElement {
  return <ProjectRoute screen={ProjectComposer} />;
}
