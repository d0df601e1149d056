import { readCutList } from '@/lib/lists';
import { addList } from '@/lib/lists/addList';
import { summarizeReview } from '@/lib/lists/review';
import { findLastSavedPlate } from '@/lib/plates';
import { createTestStorage, createTestStore, expectAtomic } from '../../support/database';

const TARGET = { projectId: null, newName: 'Hall' };

function summarizeText(text, separatesPlates = true) {
  return summarizeReview(readCutList(text).rows, separatesPlates);
}

test.each([
  'Pos;Stück;Profil;Länge\n201;6;Bl 25x320;340',
  'Pos;Stück;Profil;Länge\n201;6;BL25*320;340',
  'Pos;Stück;Profil;Länge\n201;6;Bl. 320x25;340',
  '6x PL25x320 L=340',
  '6x Bl 25x320x340',
  '6x pl 320x25x340',
  '6x PL 340x320x25',
  '6x Blech 25x320x340',
  '6x plaat 340x320x25',
  '6x tôle 320x25 L=340',
  '6x chapa 320x25 L=340',
  '6x plate 340x320x25',
])('%j becomes six plates of 340 × 320 × 25 mm', async (text) => {
  const store = await createTestStore();
  const project = await addList(store, TARGET, summarizeText(text), 'Plate');
  expect(await findLastSavedPlate(store)).toMatchObject({
    projectId: project.id,
    quantity: 6,
    geometry: { thicknessMm: 25 },
    measures: { netAreaMm2: 340 * 320 },
  });
});

test.each(['2x PL 10x150 L=340', '2x flat 200x10 L=340', '2x PL 10x200 L=900 45°/45°'])('%j stays flat bar', (text) => {
  expect(summarizeText(text)).toMatchObject({ lines: [{ quantity: 2 }], plateLines: [] });
});

test('a plate stays flat bar when separatesPlates is false', () => {
  expect(summarizeText('6x Bl 25x320 L=340', false)).toMatchObject({ lines: [{ quantity: 6 }], plateLines: [] });
});

test('lines and plates are added all or nothing', async () => {
  const storage = createTestStorage();
  const store = await createTestStore(storage);
  const list = summarizeText('2x HEA 180 4300\n6x Bl 25x320 L=340');
  await expectAtomic(storage, () => addList(store, TARGET, list, 'Plate'));
});
