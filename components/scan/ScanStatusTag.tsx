import type { ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { type DisplayStatus, useDisplayStatus } from '@/hooks/scan/useScanJobs';
import type { ScanJob } from '@/lib/scan';
import { Tag, type Tone } from '../ui';

export const STATUS_TONES: Record<DisplayStatus, Tone> = {
  offline: 'warning',
  locked: 'warning',
  queued: 'neutral',
  processing: 'neutral',
  done: 'success',
  failed: 'error',
};

export function ScanStatusTag({ job }: { job: ScanJob }): ReactElement {
  const { translate } = useLocale();
  const status = useDisplayStatus(job);
  return <Tag tone={STATUS_TONES[status]} text={translate(`scan.${status}`)} />;
}
