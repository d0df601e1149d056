import type { ReactElement } from 'react';
import { MitreScreen } from '@/components/tools/MitreScreen';
import { ToolRoute } from '@/components/tools/ToolRoute';
import { MITRE_TOOL } from '@/lib/tools';

export default function MitreRoute(): ReactElement {
  return <ToolRoute tool={MITRE_TOOL} screen={MitreScreen} />;
}
