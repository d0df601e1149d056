import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const LAUNCH_ARGUMENTS = [
  // Without a GPU, compositing in software is faster than through emulated GL.
  '--disable-gpu-compositing',
  // The address bar's popups cost a second of CPU time per window. The rest repeats Playwright's list, which this replaces.
  '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,Translate,MediaRouter,OptimizationHints,PaintHolding',
  '--disable-quic',
  '--use-fake-device-for-media-stream',
];

export function getChromiumLaunchOptions(): { executablePath: string; args: string[] } {
  const executablePath =
    process.env.CHROMIUM_PATH ?? EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  return { executablePath, args: LAUNCH_ARGUMENTS };
}
