import type { AppDriver } from '../support/appDriver';
import { takeOutboxEntry } from '../support/outbox';
import { expect } from '../support/test';

type Step = (app: AppDriver) => Promise<unknown>;

export type LockedAction = {
  name: string;
  /** The link that opens the app, or steps during the trial that end on the screen to link to. */
  path: string | Step;
  /** Ends with the press that opens the paywall. */
  start: Step;
  expectDone: Step;
};

/** A string or pattern presses the button of that name. */
export function chainSteps(...steps: (Step | string | RegExp)[]): Step {
  return async (app) => {
    for (const step of steps) await (typeof step === 'function' ? step(app) : app.press(step));
  };
}

export function openProject(name: string): Step {
  return (app) => app.openProject(name);
}

export function fillFields(textsByLabel: Record<string, string>): Step {
  return (app) => app.fillFields(textsByLabel);
}

export function answerDialog(name: string | RegExp): Step {
  return (app) => app.answerDialog(name);
}

export function pressFirst(testId: string): Step {
  return (app) => app.getByTestId(testId).first().click();
}

export function expectText(text: string | RegExp): Step {
  return (app) => expect(app.getText(text)).toBeVisible();
}

export function expectOutboxFile(expectedKind: 'share' | 'print' | 'mail', extension: string): Step {
  return async (app) => {
    const { kind, files } = await takeOutboxEntry(app);
    expect([kind, files[0].name.split('.').pop()]).toEqual([expectedKind, extension]);
  };
}
