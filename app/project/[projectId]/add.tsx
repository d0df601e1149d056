import type { ReactElement } from 'react';
import { AddLinesScreen } from '@/components/projects/AddLinesScreen';
import { ProjectRoute } from '@/components/projects/ProjectRoute';

export default function AddLinesRoute(): ReactElement {
  return <ProjectRoute screen={AddLinesScreen} />;
}
