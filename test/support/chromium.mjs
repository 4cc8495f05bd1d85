import which from 'which';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

function findChromium() {
  const path =
    process.env.CHROMIUM_PATH ??
    COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!path) throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');
  return path;
}

/** The system's Chromium, with its own background traffic switched off. */
export const launchOptions = {
  executablePath: findChromium(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--no-first-run',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    // Or each new context starts a renderer for an address bar that nobody sees.
    '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup',
  ],
};

/** A phone in Tokyo that is set to English. */
export const contextOptions = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'Asia/Tokyo',
};
