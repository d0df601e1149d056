import type { Locator, Page } from '@playwright/test';

type Name = string | RegExp;
type TouchPoint = { x: number; y: number };
type TypedLine = { length: string; quantity: string; mark?: string };

/** Drives the app as a user does. Locators match only what is visible, as screens lower in the stack stay in the DOM. */
export class AppDriver {
  constructor(readonly page: Page) {}

  getByRole(role: Parameters<Page['getByRole']>[0], name?: Name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** The last match, which is the one in a sheet or dialog if one is open. */
  getButton(name: Name) {
    return this.getByRole('button', name).last();
  }

  getField(label: Name) {
    return this.getByRole('textbox', label).last();
  }

  getByTestId(testId: string) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  getText(text: Name) {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  async open(path = '/') {
    await this.page.goto(path);
    await this.getByRole('heading').first().waitFor();
  }

  /** Resolves once the DOM has not changed for `quietMs`. */
  async waitUntilIdle(quietMs = 300) {
    await this.page.evaluate(
      (delayMs) =>
        new Promise((resolve) => {
          let timer = setTimeout(resolve, delayMs);
          new MutationObserver(() => {
            clearTimeout(timer);
            timer = setTimeout(resolve, delayMs);
          }).observe(document.body, { subtree: true, childList: true, characterData: true });
        }),
      quietMs,
    );
  }

  async openTab(name: string) {
    await this.getByRole('tab', name).click();
  }

  async press(name: Name) {
    await this.getButton(name).click();
  }

  /** Presses a button of the open dialog, and waits until it has gone. */
  async answerDialog(name: Name) {
    const button = await this.page
      .getByRole('dialog')
      .getByRole('button', { name, exact: true })
      .first()
      .elementHandle();
    await button.click();
    await button.waitForElementState('hidden');
  }

  async pickRadio(name: Name) {
    await this.getByRole('radio', name).last().click();
  }

  async selectOption(label: string, option: Name) {
    await this.press(new RegExp(`^${label}: `));
    await this.answerDialog(option);
  }

  async fillFields(textsByLabel: Record<string, string>) {
    for (const [label, text] of Object.entries(textsByLabel)) await this.getField(label).fill(text);
  }

  async waitForSheetToClose() {
    await this.page.getByTestId('sheet').waitFor({ state: 'detached' });
  }

  /** Opens the dev panel, runs `operate` on it and closes it again. */
  async withDevPanel(operate: (panel: Locator) => Promise<unknown>) {
    await this.press('Dev panel');
    await operate(this.page.getByTestId('dev-panel'));
    await this.press('Dev panel');
  }

  async dismissToast(text: Name) {
    await this.getByTestId('toast').filter({ hasText: text }).getByRole('button').last().click();
  }

  async loadSampleWorkshop() {
    await this.withDevPanel(() => this.press('Load sample workshop'));
    await this.dismissToast('Sample workshop loaded');
  }

  async resetData() {
    await this.withDevPanel(() => this.press('Reset'));
    await this.dismissToast('All data removed');
  }

  /** From a tab; ends on the new project's screen. */
  async createProject(name: string) {
    await this.openTab('Projects');
    await this.press('Create project');
    await this.fillFields({ 'Project name': name });
    await this.press('Create');
    await this.waitForSheetToClose();
  }

  /** From a tab, in any language. */
  async openProject(name: string) {
    await this.getByRole('tab').nth(1).click();
    await this.getByTestId('project-row').getByText(name, { exact: true }).click();
  }

  /** In the profile search that is on top, in any language. */
  async pickProfile(query: string) {
    const search = this.getByTestId('profile-search').last();
    await search.getByRole('textbox').fill(query);
    await search.locator('[aria-busy=false]').getByTestId('profile-row').first().click();
  }

  /** From a project's screen, and back to it. */
  async addLines(query: string, lines: TypedLine[]) {
    await this.press('Add line');
    await this.pickProfile(query);
    for (const { length, quantity, mark = '' } of lines) {
      await this.fillFields({ Length: length, Quantity: quantity, 'Piece mark': mark });
      await this.press('Add');
      await this.getByTestId('line-mass').getByText('–').waitFor();
      await this.getButton('Add').and(this.page.locator('[aria-busy=false]')).waitFor();
    }
    await this.press('Done');
    await this.waitForSheetToClose();
    await this.press('Back');
  }

  /** Real touch events. Each frame holds the position of every finger. */
  async performTouch(frames: TouchPoint[][]) {
    const session = await this.page.context().newCDPSession(this.page);
    for (const [index, touchPoints] of frames.entries()) {
      await session.send('Input.dispatchTouchEvent', { type: index === 0 ? 'touchStart' : 'touchMove', touchPoints });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await session.detach();
  }
}
