import { useQueryClient } from '@tanstack/react-query';
import { useStore } from '@/contexts/StoreContext';
import { type Line, type ProjectContents, replaceLine, updateLine } from '@/lib/projects';
import { getProjectContentsKey } from './useProjects';

/** Stores a line and puts it in the cache, so the new totals need not wait until a long project is read again. */
export function useUpdateLine(): (line: Line) => Promise<void> {
  const store = useStore();
  const queryClient = useQueryClient();
  return async (line) => {
    await updateLine(store, line);
    queryClient.setQueryData<ProjectContents | null>(
      getProjectContentsKey(line.projectId),
      (contents) => contents && replaceLine(contents, line),
    );
  };
}
