import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// The CHROMIUM setting, else one on the PATH. Undefined means Playwright's own.
export const installedChromium = () =>
  process.env.CHROMIUM ||
  process.env.PATH.split(delimiter)
    .flatMap(folder => NAMES.map(name => join(folder, name)))
    .find(existsSync);

export const launchBrowser = () =>
  chromium.launch({
    executablePath: installedChromium(),
    // The map needs WebGL, also where there is no graphics card.
    args: ['--enable-unsafe-swiftshader'],
  });
