import { randomUUID } from 'node:crypto';
import { DEFAULT_TERMS, deleteRequest } from '@/lib/requests';
import {
  compareDelivery,
  createOutstandingLine,
  listDeliveries,
  listOrderItems,
  readDeliveryNote,
  saveDelivery,
} from '@/lib/scan/deliveries';
import { mailDifferenceReport } from '@/lib/scan/deliveries/differenceReport';
import { createTestStorage, createTestStore, expectAtomic, TEST_TIME_MS } from '../../support/database';
import { createTestRequest } from '../../support/requests';
import { createTestDeviceServices } from '../../support/services/device';
import { createScanLine } from '../../support/services/scan';

let storage, store, order, device;

beforeEach(async () => {
  storage = createTestStorage();
  store = await createTestStore(storage);
  device = createTestDeviceServices();
  // 3 × IPE 200 at 6000 mm, from a German supplier.
  order = await createTestRequest(store, { kind: 'order', terms: { ...DEFAULT_TERMS, language: 'de' } });
});

function createDelivery(noteLines, noteNumber = 'LS 4711') {
  const scanLines = noteLines.map((line) => createScanLine(line));
  const lines = readDeliveryNote(scanLines, listOrderItems(order), randomUUID);
  return { id: randomUUID(), requestId: order.id, noteNumber, receivedAtMs: TEST_TIME_MS, lines };
}

async function loadReport() {
  const deliveries = await listDeliveries(store, order.id);
  const lines = deliveries.flatMap((delivery) => delivery.lines);
  return { order, deliveries, comparison: compareDelivery(listOrderItems(order), lines) };
}

test('a saved delivery reads back unchanged', async () => {
  const delivery = createDelivery([{ grade: 'S235', uncertain: true }, { designation: 'HEA 100' }]);
  await saveDelivery(store, delivery);
  expect(await listDeliveries(store, order.id)).toEqual([delivery]);
});

test('two deliveries fill one order', async () => {
  await saveDelivery(store, createDelivery([{ quantity: 1 }]));
  await saveDelivery(store, createDelivery([{ quantity: 2 }]));
  expect((await loadReport()).comparison).toMatchObject({ correctCount: 3, differingRowCount: 0 });
});

test('a correction replaces the lines atomically', async () => {
  const delivery = createDelivery([{ quantity: 8 }]);
  await saveDelivery(store, delivery);
  const corrected = { ...delivery, lines: [{ ...delivery.lines[0], quantity: 3 }] };
  await expectAtomic(storage, () => saveDelivery(store, corrected));
  expect(await listDeliveries(store, order.id)).toEqual([corrected]);
});

test('a delivery without a complete line is refused', async () => {
  await expect(saveDelivery(store, createDelivery([{ quantity: null }]))).rejects.toThrow('deliveries.nothingToSave');
});

test('a plate can be ticked off', async () => {
  order = { ...order, lines: [], plates: [{ name: 'Base plate', gradeCode: 'S235JR', quantity: 6 }] };
  const [row] = (await loadReport()).comparison.rows;
  await saveDelivery(store, { ...createDelivery([]), lines: [createOutstandingLine(row, 'line-1')] });
  expect((await loadReport()).comparison).toMatchObject({ correctCount: 6, differingRowCount: 0 });
});

test('deleting an order deletes its deliveries', async () => {
  await saveDelivery(store, createDelivery([{}]));
  await deleteRequest(store, order.id);
  expect(storage.dumpRows()).toMatchObject({ delivery: [], deliveryLine: [] });
});

test("the mail lists a shortage in the supplier's language", async () => {
  await saveDelivery(store, createDelivery([{ quantity: 2 }]));
  await mailDifferenceReport(store, device, await loadReport());
  expect(device.composeMail.mock.calls[0][0]).toMatchObject({
    recipient: 'verkauf@stahl.example',
    subject: 'Lieferabweichungen, Bestellung O-2027-0001',
    body: expect.stringContaining('IPE 200 – 1 zu wenig\nBestellt: 3 × 6000 mm S235JR\nGeliefert: 2 × 6000 mm S235JR'),
  });
});

test('the mail omits rows that are as ordered', async () => {
  await saveDelivery(store, createDelivery([{}, { designation: 'HEA 100' }]));
  await mailDifferenceReport(store, device, await loadReport());
  const { body } = device.composeMail.mock.calls[0][0];
  expect(body).toContain('HEA 100 – Nicht bestellt: 3');
  expect(body).not.toContain('IPE 200');
});

test('with no mail account, the shared PDF holds the differences', async () => {
  device.composeMail.mockResolvedValue('unavailable');
  await saveDelivery(store, createDelivery([{ quantity: 2 }]));
  await mailDifferenceReport(store, device, await loadReport());
  const { name, bytes } = device.shareFile.mock.calls[0][0];
  expect(name).toBe('O-2027-0001_Lieferabweichungen.pdf');
  expect(Buffer.from(bytes).toString()).toContain('1 zu wenig');
});

test('scanned text stays text in the PDF', async () => {
  await saveDelivery(store, createDelivery([{ grade: '<b>S355</b>' }]));
  await mailDifferenceReport(store, device, await loadReport());
  expect(device.printer.createPdf.mock.calls[0][0]).toContain('&lt;b&gt;S355&lt;/b&gt;');
});
