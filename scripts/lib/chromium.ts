import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

function findChromium(names: string[]): string {
  const found =
    process.env.CHROMIUM_PATH ??
    names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found) throw new Error('Install Chromium, or set CHROMIUM_PATH to it or to Chrome.');
  return found;
}

/**
 * Playwright's launch options for the installed browser, kept from calling out. A light one is the
 * same engine without Chrome's windows and installing, which saves a quarter of a test's time.
 */
export const chromiumOptions = ({ isLight = false } = {}) => ({
  executablePath: findChromium(isLight ? ['chromium-headless-shell', ...NAMES] : NAMES),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-quic',
    // A test's page closes before the last tier of compiling has repaid its cost.
    ...(isLight ? ['--js-flags=--no-turbofan --liftoff-only'] : []),
  ],
});
