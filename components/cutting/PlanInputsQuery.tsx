import type { ReactElement, ReactNode } from 'react';
import { usePlanInputs } from '@/hooks/cutting/useCuttingQueries';
import type { PlanInputs } from '@/lib/cutting';
import { QueryScreen } from '../ui';

type PlanInputsQueryProps = { title: string; projectId: string; children: (inputs: PlanInputs) => ReactNode };

export function PlanInputsQuery({ title, projectId, children }: PlanInputsQueryProps): ReactElement {
  return (
    <QueryScreen title={title} query={usePlanInputs(projectId)}>
      {children}
    </QueryScreen>
  );
}
