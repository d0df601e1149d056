import type { ReactElement } from 'react';
import { TubeScreen } from '@/components/tools/TubeScreen';
import { ToolRoute } from '@/components/tools/ToolRoute';
import { TUBE_TOOL } from '@/lib/tools';

export default function TubeRoute(): ReactElement {
  return <ToolRoute tool={TUBE_TOOL} screen={TubeScreen} />;
}
