import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useRequestAccess } from '@/contexts/EntitlementContext';
import { useLocale } from '@/contexts/SettingsContext';
import { useDisplayStatus } from '@/hooks/scan/useScanJobs';
import type { Translate } from '@/lib/i18n';
import { needsNewPhoto, needsScanPack, type ScanJob } from '@/lib/scan';
import { Button, Row, Screen, SPACE, Text, TONE_COLORS, useColors } from '../ui';
import { DiscardScanButton, useDiscardScan } from './DiscardScanButton';
import { JobPhoto } from './PhotoSplit';
import { STATUS_TONES } from './ScanStatusTag';
import { useRetryScan } from './useRetryScan';

function describeStatus({ failure, mayBeCounted }: ScanJob, translate: Translate): string {
  if (!failure) return translate('scan.pendingHint');
  const cause = translate(`scanFailure.${failure}`);
  if (failure === 'job_conflict') return cause;
  return `${cause} ${translate(mayBeCounted ? 'scan.retryIsFree' : 'scan.notCounted')}`;
}

function openCapture({ kind, targetId }: ScanJob): void {
  router.dismissTo(kind === 'drawing' ? `/project/${targetId}/scan` : `/request/${targetId}/delivery/scan`);
}

function FailureButtons({ job }: { job: ScanJob }): ReactElement {
  const { translate } = useLocale();
  const { retryJob, offerPacksAndRetry } = useRetryScan();
  const { discard, confirmAndDiscard } = useDiscardScan(job, () => openCapture(job));
  const hasOtherRemedy = needsScanPack(job) || needsNewPhoto(job);
  return (
    <Row>
      <Button
        variant={hasOtherRemedy ? 'secondary' : 'primary'}
        label={translate('common.retry')}
        onPress={() => retryJob(job)}
      />
      {needsScanPack(job) ? (
        <Button variant="primary" label={translate('scan.showPacks')} onPress={() => offerPacksAndRetry(job)} />
      ) : null}
      {needsNewPhoto(job) ? (
        <Button
          variant="primary"
          icon={Camera}
          label={translate('scan.newPhoto')}
          onPress={job.mayBeCounted ? confirmAndDiscard : discard}
        />
      ) : null}
    </Row>
  );
}

export function ScanStatusScreen({ job }: { job: ScanJob }): ReactElement {
  const { translate } = useLocale();
  const colors = useColors();
  const requestAccess = useRequestAccess();
  const status = useDisplayStatus(job);
  const { ink, ground } = TONE_COLORS[STATUS_TONES[status]];

  const renderButtons = (): ReactElement => {
    if (status === 'failed') return <FailureButtons job={job} />;
    if (status === 'locked') return <Button variant="primary" label={translate('scan.send')} onPress={requestAccess} />;
    return <Button icon={Camera} label={translate('scan.nextPage')} onPress={() => openCapture(job)} />;
  };
  return (
    <Screen
      layout="fill"
      title={translate(`scan.${job.kind}`)}
      actions={<DiscardScanButton job={job} isDisabled={status === 'processing'} />}
      footer={renderButtons()}
    >
      <ScrollView style={styles.scroller}>
        <View testID="scan-status" aria-live="polite" style={[styles.status, { backgroundColor: colors[ground] }]}>
          {status === 'processing' ? <ActivityIndicator aria-hidden size="large" color={colors.accent} /> : null}
          <View style={styles.texts}>
            <Text variant="heading">{translate(`scan.${status}`)}</Text>
            <Text color={ink}>{describeStatus(job, translate)}</Text>
          </View>
        </View>
      </ScrollView>
      <JobPhoto job={job} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg, padding: SPACE.lg },
  texts: { flex: 1, gap: SPACE.xs },
});
