import { router } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '@/contexts/SettingsContext';
import { useStore } from '@/contexts/StoreContext';
import { useDeliveryDraft } from '@/hooks/deliveries/useDeliveryDraft';
import { useAction } from '@/hooks/useAction';
import { useSheet } from '@/hooks/useSheet';
import type { ScanJob } from '@/lib/scan';
import { createEmptyLine, type Delivery, type DeliveryLine } from '@/lib/scan/deliveries';
import { DiscardScanButton } from '../scan/DiscardScanButton';
import { PhotoSplit } from '../scan/PhotoSplit';
import { Button, PickerField, Row, Screen, SPACE, useConfirm, useLeaveGuard, VirtualList } from '../ui';
import { ComparisonReadout } from './ComparisonReadout';
import { DeliveryLineSheet } from './DeliveryLineSheet';
import { DraftRow, IncompleteLineRow } from './DraftRows';
import { NoteNumberSheet } from './NoteNumberSheet';
import { formatOrderName } from './OrderChooser';
import type { OrderScreenProps } from './OrderRoute';

type DeliveryEditorProps = OrderScreenProps & {
  /** With neither `savedDelivery` nor `scanJob`, the delivery starts empty, to be ticked off by hand. */
  savedDelivery?: Delivery;
  scanJob?: ScanJob;
  onSave: (delivery: Delivery) => Promise<void>;
};

export function DeliveryEditor(props: DeliveryEditorProps): ReactElement {
  const { orderDeliveries, savedDelivery, scanJob, onSave } = props;
  const { translate } = useLocale();
  const confirm = useConfirm();
  const draft = useDeliveryDraft(orderDeliveries, savedDelivery, scanJob?.lines);
  const { delivery, comparison, incompleteLines } = draft;
  const lineSheet = useSheet<DeliveryLine>();
  const noteNumberSheet = useSheet();
  const { allowLeaving } = useLeaveGuard(draft.isDirty);
  const { createId } = useStore();
  const isChecklist = !savedDelivery && !scanJob;

  const confirmSkippedLines = (): Promise<boolean> =>
    confirm({
      title: translate('deliveries.skipTitle', { count: incompleteLines.length }),
      message: translate('deliveries.skipMessage'),
      confirmLabel: translate('common.save'),
      cancelLabel: translate('common.keepEditing'),
    });
  const save = useAction('paid', async () => {
    if (incompleteLines.length > 0 && !(await confirmSkippedLines())) return;
    await onSave(delivery);
    allowLeaving();
    router.dismissTo(`/request/${delivery.requestId}/delivery`);
  });

  const listFooter = (
    <View style={styles.controls}>
      <Button
        icon={Plus}
        label={translate('projects.addLine')}
        onPress={() => lineSheet.open(createEmptyLine(createId()))}
      />
      <PickerField
        label={translate('deliveries.noteNumber')}
        text={delivery.noteNumber || translate('deliveries.noNoteNumber')}
        onPress={noteNumberSheet.open}
      />
    </View>
  );
  const list = (
    <VirtualList
      data={comparison.rows}
      keyExtractor={(row) => row.key}
      renderItem={({ item }) => (
        <DraftRow row={item} draft={draft} isChecklist={isChecklist} onEditLine={lineSheet.open} />
      )}
      ListHeaderComponent={
        <>
          {incompleteLines.map((line) => (
            <IncompleteLineRow key={line.id} line={line} onEditLine={lineSheet.open} />
          ))}
        </>
      }
      ListFooterComponent={listFooter}
    />
  );

  return (
    <Screen
      layout="fill"
      isWide={scanJob !== undefined}
      title={translate('deliveries.delivery')}
      subtitle={formatOrderName(orderDeliveries.order)}
      actions={scanJob ? <DiscardScanButton job={scanJob} allowLeaving={allowLeaving} /> : null}
      pinned={<ComparisonReadout comparison={comparison} />}
      footer={
        <Row>
          {isChecklist ? (
            <Button
              icon={CheckCheck}
              label={translate('deliveries.tickAll')}
              onPress={() => draft.receiveOutstanding(comparison.rows)}
            />
          ) : null}
          <Button variant="primary" label={translate('deliveries.save')} isBusy={save.isPending} onPress={save.run} />
        </Row>
      }
    >
      {scanJob ? <PhotoSplit job={scanJob}>{list}</PhotoSplit> : list}
      <NoteNumberSheet draft={draft} isOpen={noteNumberSheet.isOpen} onClose={noteNumberSheet.close} />
      {lineSheet.subject ? (
        <DeliveryLineSheet
          key={lineSheet.openCount}
          line={lineSheet.subject}
          draft={draft}
          isOpen={lineSheet.isOpen}
          onClose={lineSheet.close}
        />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
