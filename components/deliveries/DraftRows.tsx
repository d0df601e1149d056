import Pencil from 'lucide-react-native/icons/pencil';
import Square from 'lucide-react-native/icons/square';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '@/contexts/SettingsContext';
import { useStore } from '@/contexts/StoreContext';
import type { DeliveryDraft } from '@/hooks/deliveries/useDeliveryDraft';
import {
  type ComparisonRow,
  createOutstandingLine,
  type DeliveryLine,
  formatAllocation,
  formatPieces,
  formatRowName,
} from '@/lib/scan/deliveries';
import { Icon, IconButton, ListRow, Tag, TOUCH_TARGET, Touchable, useShowMenu } from '../ui';
import { ComparisonRowView } from './ComparisonRowView';

const UNREAD_VALUE = '?';

type EditLine = (line: DeliveryLine) => void;
type DraftRowProps = { row: ComparisonRow; draft: DeliveryDraft; isChecklist: boolean; onEditLine: EditLine };

/** In a checklist, a row that is not ticked yet is not flagged as missing. */
export function DraftRow({ row, draft, isChecklist, onEditLine }: DraftRowProps): ReactElement {
  const { translate, formatter } = useLocale();
  const { createId } = useStore();
  const showMenu = useShowMenu();
  const name = formatRowName(row, translate, formatter);
  const ownAllocations = draft.listOwnAllocations(row);
  const manualLineIds = draft.listManualLineIds(row);
  const isChecked = row.outstandingCount === 0;

  const editRow = (): void => {
    if (ownAllocations.length <= 1)
      return onEditLine(ownAllocations[0]?.line ?? createOutstandingLine(row, createId()));
    const menuItems = ownAllocations.map((allocation) => ({
      label: formatAllocation(allocation, formatter),
      description: allocation.line.isUncertain ? translate('deliveries.uncertain') : undefined,
      onPress: () => onEditLine(allocation.line),
    }));
    void showMenu(name, menuItems);
  };
  // Unticking never removes a scanned line.
  const accessory =
    row.item && (!isChecked || manualLineIds.length > 0) ? (
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        aria-label={translate('deliveries.tick', {
          name: `${name}, ${formatPieces(row.item.quantity, row.item.lengthMm, formatter)}`,
        })}
        onPress={() => (isChecked ? draft.removeLines(manualLineIds) : draft.receiveOutstanding([row]))}
        style={styles.checkbox}
      >
        <Icon icon={isChecked ? SquareCheckBig : Square} color={isChecked ? 'success' : 'textMuted'} size={28} />
      </Touchable>
    ) : (
      <IconButton icon={Pencil} color="textMuted" label={translate('projects.editLine')} onPress={editRow} />
    );

  return (
    <ComparisonRowView
      row={row}
      ownAllocations={ownAllocations}
      isStatusHidden={isChecklist ? row.allocations.length === 0 : false}
      accessory={accessory}
      onPress={editRow}
    />
  );
}

export function IncompleteLineRow({ line, onEditLine }: { line: DeliveryLine; onEditLine: EditLine }): ReactElement {
  const { translate, formatter } = useLocale();
  const lengthText = line.lengthMm === null ? UNREAD_VALUE : formatter.formatLength(line.lengthMm);
  return (
    <ListRow
      testID="incomplete-row"
      hasChevron
      title={line.scannedName}
      subtitle={`${line.quantity ?? UNREAD_VALUE} × ${lengthText} ${line.gradeText}`}
      onPress={() => onEditLine(line)}
    >
      <Tag tone="warning" text={translate('deliveries.incomplete')} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  checkbox: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
