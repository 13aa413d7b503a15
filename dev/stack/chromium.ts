import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Playwright's launch options for the Chromium on this machine: CHROMIUM, or the one on PATH. */
export function chromiumLaunch() {
  const executablePath = process.env.CHROMIUM ?? NAMES.map(name => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM to its full path.');
  }
  return { executablePath };
}
