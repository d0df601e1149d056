import type { ReactElement } from 'react';
import { SawListScreen } from '@/components/cutting/SawListScreen';
import { ProjectRoute } from '@/components/projects/ProjectRoute';

export default function SawListRoute(): ReactElement {
  return <ProjectRoute screen={SawListScreen} />;
}
