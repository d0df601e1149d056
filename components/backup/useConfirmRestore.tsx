import { useShowDialog } from '@/contexts/DialogContext';
import { useLocale } from '@/contexts/SettingsContext';
import type { Backup, BackupRows } from '@/lib/backup';
import type { MessageKey } from '@/lib/i18n';
import { Button, Card, DialogBody, Row, ValueRow } from '../ui';

function countContents(rows: BackupRows): [MessageKey, number][] {
  return [
    ['backupContents.projects', rows.project.length],
    ['backupContents.lines', rows.line.length],
    ['backupContents.plans', rows.cuttingPlan.length],
    ['backupContents.offcuts', rows.offcut.reduce((offcutCount, { quantity }) => offcutCount + quantity, 0)],
    ['backupContents.plates', rows.plate.length],
    ['backupContents.calculations', rows.savedCalculation.length],
    ['backupContents.suppliers', rows.supplier.length],
    ['backupContents.requests', rows.request.length],
    ['backupContents.deliveries', rows.delivery.length],
  ];
}

/** Shows what a backup holds, and asks whether it may replace the user's data. */
export function useConfirmRestore(): (backup: Backup) => Promise<boolean> {
  const showDialog = useShowDialog();
  const { translate, formatter } = useLocale();
  return async ({ createdAtMs, rows }) => {
    const companyName = rows.company[0]?.name;
    const answer = await showDialog<boolean>((close) => (
      <DialogBody
        title={translate('backup.confirmTitle', { date: formatter.formatDate(createdAtMs) })}
        message={translate('backup.confirmMessage')}
        buttons={
          <Row minCellWidth={110}>
            <Button label={translate('common.cancel')} onPress={() => close(false)} />
            <Button label={translate('backup.replace')} variant="danger" onPress={() => close(true)} />
          </Row>
        }
      >
        <Card>
          {companyName ? <ValueRow label={translate('backupContents.company')} value={companyName} /> : null}
          {countContents(rows).map(([labelKey, count]) => (
            <ValueRow key={labelKey} testID={labelKey} label={translate(labelKey)} value={String(count)} />
          ))}
        </Card>
      </DialogBody>
    ));
    return answer ?? false;
  };
}
