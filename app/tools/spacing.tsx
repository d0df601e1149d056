import type { ReactElement } from 'react';
import { SpacingScreen } from '@/components/tools/SpacingScreen';
import { ToolRoute } from '@/components/tools/ToolRoute';
import { SPACING_TOOL } from '@/lib/tools';

export default function SpacingRoute(): ReactElement {
  return <ToolRoute tool={SPACING_TOOL} screen={SpacingScreen} />;
}
