import type { ReactElement } from 'react';
import { CompoundScreen } from '@/components/tools/CompoundScreen';
import { ToolRoute } from '@/components/tools/ToolRoute';
import { COMPOUND_TOOL } from '@/lib/tools';

export default function CompoundRoute(): ReactElement {
  return <ToolRoute tool={COMPOUND_TOOL} screen={CompoundScreen} />;
}
