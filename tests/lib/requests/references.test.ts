import fc from 'fast-check';
import { deleteRequest, peekReference, raiseReferenceCounter } from '@/lib/requests';
import { createTestStorage, createTestStore, expectAtomic } from '../../support/database';
import { createTestRequest } from '../../support/requests';

function withYear(store, year) {
  return { ...store, getTimeMs: () => new Date(year, 5, 1).getTime() };
}

async function createReference(store, kind = 'quote') {
  return (await createTestRequest(store, { kind })).reference;
}

test('quotes and orders count separately', async () => {
  const store = await createTestStore();
  const references = [];
  for (const kind of ['quote', 'order', 'quote']) references.push(await createReference(store, kind));
  expect(references).toEqual(['Q-2027-0001', 'O-2027-0001', 'Q-2027-0002']);
});

test('a new year starts at 1, and a clock set back continues the old year', async () => {
  const store = await createTestStore();
  const references = [];
  for (const year of [2027, 2028, 2027]) references.push(await createReference(withYear(store, year)));
  expect(references).toEqual(['Q-2027-0001', 'Q-2028-0001', 'Q-2027-0002']);
});

test('peeking does not take the number', async () => {
  const store = await createTestStore();
  expect(await peekReference(store, 'quote')).toBe('Q-2027-0001');
  expect(await createReference(store)).toBe('Q-2027-0001');
});

test('a deleted reference is not reused after the database is reopened', async () => {
  const storage = createTestStorage();
  const store = await createTestStore(storage);
  await deleteRequest(store, (await createTestRequest(store)).id);
  expect(await createReference(await createTestStore(storage))).toBe('Q-2027-0002');
});

test('concurrent requests get different references', async () => {
  const store = await createTestStore();
  const references = await Promise.all(Array.from({ length: 20 }, () => createReference(store)));
  expect(new Set(references).size).toBe(20);
});

test('the counter and the request are stored together or not at all', async () => {
  const storage = createTestStorage();
  const store = await createTestStore(storage);
  await expectAtomic(storage, () => createTestRequest(store));
});

test('the number grows past four digits', async () => {
  const store = await createTestStore();
  await raiseReferenceCounter(store, { kind: 'quote', year: 2027, nextNumber: 10_000 });
  expect(await createReference(store)).toBe('Q-2027-10000');
});

test('a counter is never lowered', async () => {
  const store = await createTestStore();
  await raiseReferenceCounter(store, { kind: 'order', year: 2027, nextNumber: 8 });
  await raiseReferenceCounter(store, { kind: 'order', year: 2027, nextNumber: 3 });
  expect(await peekReference(store, 'order')).toBe('O-2027-0008');
});

test('no sequence of creations, deletions and clock changes repeats a reference', async () => {
  const step = fc.record({
    kind: fc.constantFrom('quote', 'order'),
    year: fc.integer({ min: 2026, max: 2028 }),
    isDeleted: fc.boolean(),
  });
  const property = fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 30 }), async (steps) => {
    const store = await createTestStore();
    const references = new Set();
    for (const { kind, year, isDeleted } of steps) {
      const request = await createTestRequest(withYear(store, year), { kind });
      references.add(request.reference);
      if (isDeleted) await deleteRequest(store, request.id);
    }
    expect(references.size).toBe(steps.length);
  });
  await fc.assert(property, { seed: 4, numRuns: 20 });
});
