// Renders src/assets/icon.svg as the launcher icons. Run it after changing the drawing.
import { readFileSync } from 'node:fs';
import { launchBrowser } from '../e2e/support/browser.js';

const SIZES = {
  'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher.png': 192,
  'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher_art.png': 294,
  'ios/ListingAnalyzer/Images.xcassets/AppIcon.appiconset/icon.png': 1024,
};

const browser = await launchBrowser();
const page = await browser.newPage();
await page.setContent(
  `<body style="margin: 0">${readFileSync('src/assets/icon.svg')}`,
);
for (const [path, size] of Object.entries(SIZES)) {
  await page.setViewportSize({ width: size, height: size });
  await page.screenshot({ path });
}
await browser.close();
