const teardownCallbacks = [];

afterEach(async () => {
  while (teardownCallbacks.length > 0) await teardownCallbacks.pop()();
});

/** Runs `callback` after the current test. The last one added runs first. */
export function addTeardown(callback: () => unknown) {
  teardownCallbacks.push(callback);
}
