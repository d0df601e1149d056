import type { ReactElement } from 'react';
import { BendingScreen } from '@/components/tools/BendingScreen';
import { ToolRoute } from '@/components/tools/ToolRoute';
import { BENDING_TOOL } from '@/lib/tools';

export default function BendingRoute(): ReactElement {
  return <ToolRoute tool={BENDING_TOOL} screen={BendingScreen} />;
}
