const { existsSync } = require('node:fs');
const { delimiter, join } = require('node:path');

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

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
    'The browser tests need Chromium. Install it (sudo apt-get install chromium), or set CHROMIUM_PATH.',
  );
  process.exit(1);
}

module.exports = { chromiumOptions };
