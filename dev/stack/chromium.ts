import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// Each window would start pages of Chromium's own, which cost more than the app's.
const OWN_PAGES = 'WebUIOmniboxPopup,WebUIOmniboxAimPopup,PreloadTopChromeWebUI,SpareRendererForSitePerProcess';
// Chromium heeds only one list, so this repeats those of Playwright's that reach for the network.
const CALLING_OUT =
  'AimEnabled,HttpsUpgrades,MediaRouter,NetworkTimeServiceQuerying,OptimizationHints,PreconnectToSearch';

/** Playwright's launch options for the Chromium on this machine: CHROMIUM, or the one on PATH. */
export function chromiumLaunch() {
  const executablePath = process.env.CHROMIUM ?? NAMES.map(name => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM to its full path.');
  }
  return { executablePath, args: [`--disable-features=${OWN_PAGES},${CALLING_OUT}`] };
}
