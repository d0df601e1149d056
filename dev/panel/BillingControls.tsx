import { type ReactElement, useState } from 'react';
import { Button, Chips, Column, CountField, Row, SectionTitle } from '@/components/ui';
import { useEntitlement } from '@/contexts/EntitlementContext';
import { useStore } from '@/contexts/StoreContext';
import { useAction } from '@/hooks/useAction';
import { loadEntitlement, MS_PER_DAY, TRIAL_DAY_COUNT } from '@/lib/billing';
import { STORE_ANSWERS } from '../billing/fakeBilling';
import { devBilling } from '../billing/services';
import { clockOffsetMs, getDevTimeMs } from '../clock';
import { useDevState } from '../devState';

const ANSWER_OPTIONS = STORE_ANSWERS.map((value) => ({ value, label: `Store: ${value}` }));

/** The first launch is on day 1. */
function getCurrentDay(trialStartMs: number): number {
  return Math.floor((getDevTimeMs() - trialStartMs) / MS_PER_DAY) + 1;
}

export function BillingControls(): ReactElement {
  const store = useStore();
  const entitlement = useEntitlement().data;
  const answer = useDevState(devBilling.answer);
  const [day, setDay] = useState<number | null>(TRIAL_DAY_COUNT + 1);
  const applyDay = useAction('free', async () => {
    if (day === null || Number.isNaN(day)) return;
    const { trialStartMs } = await loadEntitlement(store);
    clockOffsetMs.set(clockOffsetMs.get() + (day - getCurrentDay(trialStartMs)) * MS_PER_DAY);
  });
  const resetCustomer = useAction('free', async () => {
    devBilling.transactions.set([]);
    clockOffsetMs.set(0);
    await store.db.deleteFrom('entitlement').execute();
  });
  return (
    <Column gap="sm">
      <SectionTitle>{`Billing: day ${entitlement ? getCurrentDay(entitlement.trialStartMs) : ''}`}</SectionTitle>
      <CountField label="Day, counted from the first launch" value={day} onChange={setDay} />
      <Button label="Set day" onPress={() => applyDay.run()} isBusy={applyDay.isPending} />
      <Chips label="Store answer" options={ANSWER_OPTIONS} value={answer} onChange={devBilling.answer.set} />
      <Row>
        <Button label="Approve pending" onPress={devBilling.approvePending} />
        <Button label="Refund" onPress={devBilling.refundAll} />
        <Button label="Renew" onPress={devBilling.renewPack} />
        <Button label="Buy on other device" onPress={devBilling.unlockOnOtherDevice} />
        <Button label="New customer" variant="danger" onPress={() => resetCustomer.run()} />
      </Row>
    </Column>
  );
}
