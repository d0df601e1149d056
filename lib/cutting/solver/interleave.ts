import type { Steps } from './model';

const WORK_PER_TURN = 2000;

/** Runs `tasks` in turns of equal work until all have ended. Counting work, not time, keeps results repeatable. */
export function* interleaveSteps(tasks: Steps[]): Steps {
  const running = new Set(tasks.map((steps) => ({ steps, credit: 0 })));
  while (running.size > 0) {
    for (const task of running) {
      task.credit += WORK_PER_TURN;
      while (task.credit > 0) {
        const step = task.steps.next();
        if (step.done) {
          running.delete(task);
          break;
        }
        task.credit -= step.value;
        yield step.value;
      }
    }
  }
}
