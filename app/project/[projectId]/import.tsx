import type { ReactElement } from 'react';
import { ImportScreen } from '@/components/lists/ImportScreen';
import { ProjectRoute } from '@/components/projects/ProjectRoute';

export default function ProjectImportRoute(): ReactElement {
  return <ProjectRoute screen={ImportScreen} />;
}
