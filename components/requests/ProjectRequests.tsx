import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useRequests } from '@/hooks/requests/useRequests';
import { RequestCountsRow } from './RequestCountsRow';

export function ProjectRequests({ projectId }: { projectId: string }): ReactNode {
  const requests = useRequests(projectId).data ?? [];
  if (requests.length === 0) return null;
  return <RequestCountsRow requests={requests} onPress={() => router.navigate(`/project/${projectId}/requests`)} />;
}
