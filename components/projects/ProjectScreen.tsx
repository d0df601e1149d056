import { router } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import Sigma from 'lucide-react-native/icons/sigma';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '@/contexts/SettingsContext';
import { useSheet } from '@/hooks/useSheet';
import type { SavedPlate } from '@/lib/plates';
import type { Line, ProjectContents } from '@/lib/projects';
import { ProjectPlateRow } from '../plates/ProjectPlateRow';
import { ProjectRequests } from '../requests/ProjectRequests';
import { OpenScansRow } from '../scan/OpenScansRow';
import { Button, EmptyState, IconButton, ListHeading, ListRow, Screen, SPACE, Text, VirtualList } from '../ui';
import { EditLineSheet } from './EditLineSheet';
import { LineRow } from './LineRow';
import { ProjectActions } from './ProjectActions';
import { ProjectSheet } from './ProjectSheet';
import { TotalsReadout } from './TotalsReadout';
import { useProjectMenu } from './useProjectMenu';

export function ProjectScreen({ contents }: { contents: ProjectContents }): ReactElement {
  const { project, lines, plates } = contents;
  const { translate } = useLocale();
  const detailsSheet = useSheet();
  const lineSheet = useSheet<Line>();
  const openMenu = useProjectMenu(contents, detailsSheet.open);
  const rows = useMemo(() => [...plates, ...lines], [plates, lines]);
  const renderRow = (row: SavedPlate | Line): ReactElement => (
    <>
      {row === plates[0] ? <ListHeading>{translate('plates.plates')}</ListHeading> : null}
      {row === lines[0] ? <ListHeading>{translate('projects.cutList')}</ListHeading> : null}
      {'geometry' in row ? <ProjectPlateRow plate={row} /> : <LineRow line={row} onSelect={lineSheet.open} />}
    </>
  );
  return (
    <Screen
      layout="fill"
      title={project.name}
      actions={<IconButton icon={EllipsisVertical} label={translate('projects.menu')} onPress={openMenu} />}
      pinned={<TotalsReadout contents={contents} />}
      footer={
        <Button
          variant="primary"
          icon={Plus}
          label={translate('projects.addLine')}
          onPress={() => router.navigate(`/project/${project.id}/add`)}
        />
      }
    >
      <VirtualList
        testID="line-list"
        data={rows}
        keyExtractor={(row) => row.id}
        getItemType={(row) => ('geometry' in row ? 'plate' : 'line')}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={
          <>
            <ProjectActions contents={contents} />
            <OpenScansRow targetId={project.id} />
            {contents.totals.pieceCount > 0 ? (
              <ListRow
                icon={Sigma}
                hasChevron
                title={translate('projects.summary')}
                onPress={() => router.navigate(`/project/${project.id}/summary`)}
              />
            ) : null}
            <ProjectRequests projectId={project.id} />
            {project.notes ? (
              <Text color="textMuted" style={styles.notes}>
                {project.notes}
              </Text>
            ) : null}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon={ListPlus}
            title={translate('projects.noLinesTitle')}
            message={translate('projects.noLinesMessage')}
          />
        }
      />
      <ProjectSheet
        key={`details ${detailsSheet.openCount}`}
        project={project}
        isOpen={detailsSheet.isOpen}
        onClose={detailsSheet.close}
      />
      {lineSheet.subject ? (
        <EditLineSheet
          key={lineSheet.openCount}
          line={lineSheet.subject}
          isOpen={lineSheet.isOpen}
          onClose={lineSheet.close}
        />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({ notes: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md } });
