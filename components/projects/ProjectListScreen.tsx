import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { useProjectSummaries } from '@/hooks/projects/useProjects';
import { useSheet } from '@/hooks/useSheet';
import type { ProjectSummary } from '@/lib/projects';
import { Button, EmptyState, IconButton, ListRow, QueryView, Row, Screen, SwipeToDelete, VirtualList } from '../ui';
import { ProjectSheet } from './ProjectSheet';
import { useDeleteProject } from './useDeleteProject';

function ProjectRow({ project }: { project: ProjectSummary }): ReactElement {
  const { translate, formatter } = useLocale();
  const deleteProject = useDeleteProject();
  const requestDelete = (): void => void deleteProject.run(project);
  return (
    <SwipeToDelete onDelete={requestDelete}>
      <ListRow
        testID="project-row"
        title={project.name}
        subtitle={`${formatter.formatDate(project.updatedAtMs)} · ${translate('common.pieces', { count: project.pieceCount })}`}
        value={formatter.formatQuantity(project.massKg, 'kg')}
        onPress={() => router.navigate(`/project/${project.id}`)}
        accessory={
          <IconButton
            icon={Trash}
            color="textMuted"
            label={translate('common.deleteNamed', { name: project.name })}
            onPress={requestDelete}
          />
        }
      />
    </SwipeToDelete>
  );
}

export function ProjectListScreen(): ReactElement {
  const { translate } = useLocale();
  const summaries = useProjectSummaries();
  const createSheet = useSheet();
  return (
    <Screen
      isTab
      layout="fill"
      title={translate('tabs.projects')}
      footer={
        <Row>
          <Button
            icon={ClipboardPaste}
            label={translate('projects.importList')}
            onPress={() => router.navigate('/import')}
          />
          <Button variant="primary" icon={Plus} label={translate('projects.create')} onPress={createSheet.open} />
        </Row>
      }
    >
      <QueryView query={summaries}>
        {(projects) => (
          <VirtualList
            data={projects}
            keyExtractor={(project) => project.id}
            renderItem={({ item }) => <ProjectRow project={item} />}
            ListEmptyComponent={
              <EmptyState
                icon={ClipboardList}
                title={translate('projects.emptyTitle')}
                message={translate('projects.emptyMessage')}
              >
                <Button label={translate('backup.restore')} onPress={() => router.navigate('/backup')} />
              </EmptyState>
            }
          />
        )}
      </QueryView>
      <ProjectSheet key={createSheet.openCount} isOpen={createSheet.isOpen} onClose={createSheet.close} />
    </Screen>
  );
}
