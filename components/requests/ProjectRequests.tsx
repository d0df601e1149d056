import type { ReactNode } from 'react';

export function ProjectRequests(props: { projectId: string }): ReactNode {
  return null;
}
