import { router, useLocalSearchParams } from 'expo-router';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { type ReactElement, useMemo } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import type { ProjectContents } from '@/lib/projects';
import { createProjectSource } from '@/lib/requests';
import { Button, EmptyState, Screen } from '../../ui';
import { Composer } from './Composer';

export function ProjectComposer({ contents }: { contents: ProjectContents }): ReactElement {
  const { project, totals } = contents;
  const { translate } = useLocale();
  const kind = useLocalSearchParams<{ kind?: string }>().kind === 'order' ? 'order' : 'quote';
  const source = useMemo(() => createProjectSource(contents, kind), [contents, kind]);
  if (totals.pieceCount > 0) return <Composer source={source} />;
  return (
    <Screen title={translate(`requests.${kind}`)} subtitle={project.name}>
      <EmptyState
        icon={ListPlus}
        title={translate('requests.emptyProjectTitle')}
        message={translate('requests.emptyProject')}
      >
        <Button label={translate('projects.addLine')} onPress={() => router.navigate(`/project/${project.id}/add`)} />
      </EmptyState>
    </Screen>
  );
}
