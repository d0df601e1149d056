import { unzipSync } from 'fflate';
import { createMailtoUrl, printOrShare, sendMail } from '@/lib/documents';
import { createTestDeviceServices } from '../../support/services/device';

const PDF = { name: 'order.pdf', mimeType: 'application/pdf', bytes: new Uint8Array([1]) };
const DXF = { name: 'plate.dxf', mimeType: 'application/dxf', bytes: new Uint8Array([2]) };

async function shareWithoutMailAccount(attachments) {
  const device = createTestDeviceServices();
  device.composeMail.mockResolvedValue('unavailable');
  await sendMail(device, { subject: 'Order O-2027-0001', body: '', attachments });
  return device.shareFile.mock.calls.flat();
}

test('with no mail account, one attachment is shared as it is', async () => {
  expect(await shareWithoutMailAccount([PDF])).toEqual([PDF]);
});

test('with no mail account, several attachments are shared as one archive', async () => {
  const files = await shareWithoutMailAccount([PDF, DXF]);
  expect(files.map(({ name }) => name)).toEqual(['Order-O-2027-0001.zip']);
  expect(unzipSync(files[0].bytes)).toEqual({ 'order.pdf': PDF.bytes, 'plate.dxf': DXF.bytes });
});

test.each([
  ['printed', []],
  ['cancelled', []],
  ['unavailable', [PDF]],
])('the print outcome %s shares the PDF only if there is no printer', async (outcome, expectedFiles) => {
  const device = createTestDeviceServices();
  device.printer.print.mockResolvedValue(outcome);
  await printOrShare(device, PDF);
  expect(device.shareFile.mock.calls.flat()).toEqual(expectedFiles);
});

test('a mailto URL encodes its subject and body', () => {
  expect(createMailtoUrl({ recipient: 'a@steel.example', subject: 'A&B', body: '1\n2' })).toBe(
    'mailto:a@steel.example?subject=A%26B&body=1%0A2',
  );
});
