import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { useProjectContents } from '@/hooks/projects/useProjects';
import type { ProjectContents } from '@/lib/projects';
import { QueryScreen } from '../ui';

/** Loads the project that the route's `projectId` names, and shows `screen` for it. */
export function ProjectRoute({
  screen: ProjectView,
}: {
  screen: ComponentType<{ contents: ProjectContents }>;
}): ReactElement {
  const { projectId = '' } = useLocalSearchParams<{ projectId?: string }>();
  const { translate } = useLocale();
  const query = useProjectContents(projectId);
  return (
    <QueryScreen title={translate('projects.project')} query={query}>
      {(contents) => <ProjectView contents={contents} />}
    </QueryScreen>
  );
}
