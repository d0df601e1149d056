import { fireEvent, screen } from 'expo-router/testing-library';
import { createBackupBytes, createPickedFile } from '../lib/backup/backupFiles';
import { createProjectWithLines } from '../support/projects';
import { createInstallation } from '../support/workshop';
import { renderApp } from './renderApp';

test('a backup goes to the share sheet as one file', async () => {
  const { shareFile } = await renderApp('/backup');
  await screen.findByText('Never');
  fireEvent.press(screen.getByRole('button', { name: 'Make a backup' }));
  await screen.findByText('Did you save the backup?');
  expect(shareFile).toHaveBeenCalledWith(expect.objectContaining({ name: expect.stringMatching(/\.stalo$/) }));
});

test('a restore first shows what the file holds', async () => {
  const source = await createInstallation();
  await createProjectWithLines(source.store, [{}, {}, {}]);
  const file = createPickedFile(await createBackupBytes(source));
  await renderApp('/backup', { pickFile: async () => file });
  await screen.findByText('Never');
  fireEvent.press(screen.getByRole('button', { name: 'Restore a backup' }));
  expect(await screen.findByTestId('backupContents.lines')).toHaveTextContent('3');
});
