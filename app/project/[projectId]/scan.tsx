import type { ReactElement } from 'react';
import { ProjectRoute } from '@/components/projects/ProjectRoute';
import { ScanDrawingScreen } from '@/components/scan/CaptureScreen';

export default function ScanDrawingRoute(): ReactElement {
  return <ProjectRoute screen={ScanDrawingScreen} />;
}
