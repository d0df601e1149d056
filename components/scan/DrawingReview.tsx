import { type ReactElement, useMemo } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useLocale } from '@/contexts/SettingsContext';
import { useStore } from '@/contexts/StoreContext';
import { useProjects } from '@/hooks/projects/useProjects';
import { addList } from '@/lib/lists/addList';
import { createScannedRows } from '@/lib/lists/scannedRows';
import type { LineInput, Project, ProjectTarget } from '@/lib/projects';
import { completeScanJob, type ScanJob } from '@/lib/scan';
import { ListReviewScreen } from '../lists/ListReviewScreen';
import { QueryScreen } from '../ui';
import { DiscardScanButton } from './DiscardScanButton';
import { PhotoSplit } from './PhotoSplit';

/** If the job's project is gone, the user chooses another. */
export function DrawingReview({ job }: { job: ScanJob }): ReactElement {
  const outerStore = useStore();
  const { files } = useServices();
  const { translate } = useLocale();
  const rows = useMemo(() => createScannedRows(job.lines), [job.lines]);
  const saveLines = (target: ProjectTarget, lines: LineInput[], plateLines: LineInput[]): Promise<Project> =>
    completeScanJob(outerStore, files, job, (store) =>
      addList(store, target, { lines, plateLines }, translate('plates.plate')),
    );
  const title = translate('scan.drawing');
  return (
    <QueryScreen title={title} query={useProjects()}>
      {(projects) => {
        const project = projects.find(({ id }) => id === job.targetId);
        return (
          <ListReviewScreen
            title={title}
            subtitle={project?.name}
            projectId={project?.id}
            rows={rows}
            saveLines={saveLines}
            renderActions={(allowLeaving) => <DiscardScanButton job={job} allowLeaving={allowLeaving} />}
            wrapContent={(content) => <PhotoSplit job={job}>{content}</PhotoSplit>}
          />
        );
      }}
    </QueryScreen>
  );
}
