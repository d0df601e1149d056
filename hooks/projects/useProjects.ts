import type { UseQueryResult } from '@tanstack/react-query';
import {
  type LineInput,
  listProjects,
  listProjectSummaries,
  loadLastEnteredLine,
  loadProjectContents,
  type Project,
  type ProjectContents,
  type ProjectSummary,
} from '@/lib/projects';
import { useStoreQuery } from '../useStoreQuery';

export function useProjects(): UseQueryResult<Project[]> {
  return useStoreQuery(['projects'], listProjects);
}

export function useProjectSummaries(): UseQueryResult<ProjectSummary[]> {
  return useStoreQuery(['projectSummaries'], listProjectSummaries);
}

export function getProjectContentsKey(projectId: string): string[] {
  return ['projectContents', projectId];
}

/** The data is null if the project does not exist. */
export function useProjectContents(projectId: string): UseQueryResult<ProjectContents | null> {
  return useStoreQuery(getProjectContentsKey(projectId), (store) => loadProjectContents(store, projectId));
}

export function useLastEnteredLine(): LineInput | null {
  return useStoreQuery(['lastEnteredLine'], loadLastEnteredLine).data ?? null;
}
