const { existsSync } = require('node:fs');
const { delimiter, join } = require('node:path');

// The shell is Chromium without windows, which take a third of a short test's time to open.
const NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'chrome.exe',
];

const onPath = (names) =>
  process.env.PATH.split(delimiter)
    .flatMap((folder) => names.map((name) => join(folder, name)))
    .find(existsSync);

/** How Playwright starts the system's Chromium. */
function chromiumOptions() {
  return { executablePath: process.env.CHROMIUM_PATH || onPath(NAMES), args: ['--disable-gpu'] };
}

if (require.main === module && !chromiumOptions().executablePath) {
  console.error(
    'The browser tests need Chromium. Install it (sudo apt-get install chromium-headless-shell), or set CHROMIUM_PATH.',
  );
  process.exit(1);
}

module.exports = { chromiumOptions };
