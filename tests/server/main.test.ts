import { createTestDatabase, queryDatabase } from './support/database';
import { createModelResponse, startModelMock } from './support/modelMock';
import { createInstallId, createRequest, postScan, waitUntil } from './support/requests';
import { addTeardown } from './support/teardown';
import { startServerProcess } from './support/testServer';

/** Starts server processes at the same time, on one empty database and one mock of the hosted model. */
async function startInstances(instanceCount: number) {
  const database = await createTestDatabase();
  addTeardown(database.drop);
  const modelHandler = jest.fn().mockResolvedValue(createModelResponse());
  const { settings } = await startModelMock(modelHandler);
  const startInstance = async () => {
    const instance = await startServerProcess({ DATABASE_URL: database.url, ...settings });
    addTeardown(() => instance.stop());
    return instance;
  };
  return { database, modelHandler, instances: await Promise.all(Array.from({ length: instanceCount }, startInstance)) };
}

test('the server exits and names each missing setting', async () => {
  await expect(startServerProcess({ SCAN_SECRET: '', PORT: '' })).rejects.toThrow(
    /code 1: .*DATABASE_URL is not set; SCAN_SECRET is not set; PORT is not set/s,
  );
});

test('the server exits and names the cause if it cannot open its database', async () => {
  const database = await createTestDatabase();
  await database.drop();
  await expect(startServerProcess({ DATABASE_URL: database.url })).rejects.toThrow(/DATABASE_URL: .*stalo_test_/);
});

test('50 parallel jobs across two instances spend exactly 10 free scans', async () => {
  const { instances, modelHandler } = await startInstances(2);
  const installId = createInstallId();
  const sendScan = (index) => postScan(instances[index % 2].url, createRequest({ installId }));
  const responses = await Promise.all(Array.from({ length: 50 }, (_, index) => sendScan(index)));
  expect(responses.filter(({ status }) => status === 'done')).toHaveLength(10);
  expect(responses.filter(({ error }) => error === 'busy' || error === 'no_scans_left')).toHaveLength(40);
  expect(modelHandler).toHaveBeenCalledTimes(10);
  expect(await sendScan(0)).toMatchObject({ error: 'no_scans_left', balance: { freeScansLeft: 0 } });
});

test('a server killed mid-scan costs the user nothing', async () => {
  const { instances, modelHandler } = await startInstances(2);
  const [killedInstance, otherInstance] = instances;
  modelHandler.mockReturnValueOnce(new Promise(() => {}));
  const request = createRequest();
  const interruptedScan = Promise.allSettled([postScan(killedInstance.url, request)]);
  await waitUntil(() => modelHandler.mock.calls.length === 1);
  await killedInstance.stop('SIGKILL');
  expect(await interruptedScan).toMatchObject([{ status: 'rejected' }]);

  const retries = [];
  await waitUntil(async () => {
    retries.push(await postScan(otherInstance.url, request));
    return retries.at(-1).status !== 'processing';
  }, 1000);
  expect(retries[0]).toMatchObject({ status: 'processing', balance: { freeScansLeft: 10 } });
  expect(retries.at(-1)).toMatchObject({ status: 'done', balance: { freeScansLeft: 9 } });
});

test('SIGTERM lets a running scan finish', async () => {
  const { instances, modelHandler } = await startInstances(1);
  const [instance] = instances;
  let exit;
  modelHandler.mockImplementationOnce(async () => {
    exit = instance.stop('SIGTERM');
    await waitUntil(() => instance.getOutput().includes('Shutting down'));
    return createModelResponse();
  });
  expect(await postScan(instance.url, createRequest())).toMatchObject({ status: 'done' });
  await exit;
});

test('neither the log nor the database holds an image, result, receipt, id or address', async () => {
  const { instances, database } = await startInstances(1);
  const [instance] = instances;
  const request = createRequest({ receipt: { store: 'google', token: 'private-token' } });
  expect(await postScan(instance.url, request)).toMatchObject({ status: 'done', reader: 'model' });
  await postScan(instance.url, JSON.stringify(request).slice(0, -1));
  await instance.stop('SIGTERM');

  const rows = await queryDatabase(database.url, 'select * from scan_job');
  const recordedText = instance.getOutput().replace(instance.url, '') + JSON.stringify(rows);
  expect(recordedText).toContain('Request completed');
  for (const privateText of [
    request.image.slice(0, 12),
    'IPE 200',
    'private-token',
    request.jobId,
    request.installId,
    '127.0.0.1',
  ]) {
    expect(recordedText).not.toContain(privateText);
  }
});
