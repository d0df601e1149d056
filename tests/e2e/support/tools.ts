import type { AppDriver } from './appDriver';

/** From the Tools tab. */
export async function openTool(app: AppDriver, title: string) {
  await app.getByTestId('tool-card').getByText(title, { exact: true }).click();
}
