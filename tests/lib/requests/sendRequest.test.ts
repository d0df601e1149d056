import { savePlate } from '@/lib/plates';
import { findRequest, setRequestStatus } from '@/lib/requests';
import { sendRequest } from '@/lib/requests/documents';
import { createTestStore } from '../../support/database';
import { createTestRequest, TEST_PLATE_INPUT } from '../../support/requests';
import { createTestDeviceServices } from '../../support/services/device';

let store;
let device;

beforeEach(async () => {
  store = await createTestStore();
  device = createTestDeviceServices();
});

test.each([
  { outcome: 'sent', userAnswer: undefined, status: 'sent' },
  { outcome: 'cancelled', userAnswer: undefined, status: 'draft' },
  { outcome: 'unknown', userAnswer: true, status: 'sent' },
  { outcome: 'unknown', userAnswer: false, status: 'draft' },
  { outcome: 'unavailable', userAnswer: true, status: 'sent' },
  { outcome: 'unavailable', userAnswer: false, status: 'draft' },
])(
  'the outcome $outcome with the answer $userAnswer gives the status $status',
  async ({ outcome, userAnswer, status }) => {
    const request = await createTestRequest(store);
    const confirmSent = jest.fn(async () => userAnswer);
    device.composeMail.mockResolvedValue(outcome);
    await sendRequest(store, device, request, confirmSent);
    expect((await findRequest(store, request.id)).status).toBe(status);
    expect(confirmSent).toHaveBeenCalledTimes(userAnswer === undefined ? 0 : 1);
  },
);

test('a resend does not reset the status', async () => {
  const { id } = await createTestRequest(store);
  await setRequestStatus(store, id, 'answered');
  await sendRequest(store, device, await findRequest(store, id), jest.fn());
  expect((await findRequest(store, id)).status).toBe('answered');
});

test('a failed PDF leaves the draft unchanged and opens no mail', async () => {
  const request = await createTestRequest(store);
  device.printer.createPdf.mockRejectedValue(new Error('Out of memory'));
  await expect(sendRequest(store, device, request, jest.fn())).rejects.toThrow('sharing.pdfFailed');
  expect(await findRequest(store, request.id)).toEqual(request);
  expect(device.composeMail).not.toHaveBeenCalled();
});

test('two plates of one name are attached under their item numbers', async () => {
  const plates = [await savePlate(store, TEST_PLATE_INPUT), await savePlate(store, TEST_PLATE_INPUT)];
  await sendRequest(store, device, await createTestRequest(store, { plates }), jest.fn());
  expect(device.composeMail.mock.lastCall[0].attachments.map(({ name }) => name)).toEqual([
    'Q-2027-0001.pdf',
    'Q-2027-0001-2_Base-plate_t10_S235JR_4x_mm.dxf',
    'Q-2027-0001-3_Base-plate_t10_S235JR_4x_mm.dxf',
  ]);
});
