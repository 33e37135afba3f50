// Settings whose absence shows only on a phone, and which an upgrade of React
// Native's template would silently drop.
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';

const ANDROID = 'android/app/src/main';
const MANIFEST = `${ANDROID}/AndroidManifest.xml`;
const APP_GRADLE = 'android/app/build.gradle';
const IOS = 'ios/ListingAnalyzer';
const INFO_PLIST = `${IOS}/Info.plist`;

const read = file => readFileSync(file, 'utf8');
const squeezed = text => text.replace(/\s/g, '');
const appName = language =>
  JSON.parse(read(`src/i18n/${language}/common.json`)).appName;

const requiredText = fonts => ({
  'android/build.gradle': [
    'https://api.mapbox.com/downloads/v2/releases/maven',
  ],
  'android/gradle.properties': ['hermesEnabled=true', 'edgeToEdgeEnabled=true'],
  [APP_GRADLE]: fonts,
  [MANIFEST]: [
    'allowBackup="false"',
    'usesCleartextTraffic="${usesCleartextTraffic}"',
    'adjustResize',
  ],
  [`${ANDROID}/java/kr/listinganalyzer/app/MainActivity.kt`]: [
    'RNScreensFragmentFactory()',
  ],
  [`${ANDROID}/res/values/strings.xml`]: [appName('en')],
  [`${ANDROID}/res/values-ko/strings.xml`]: [appName('ko')],
  'ios/Podfile': ['$RNMapboxMaps.pre_install', '$RNMapboxMaps.post_install'],
  [`${IOS}.xcodeproj/project.pbxproj`]: [...fonts, 'InfoPlist.strings'].map(
    file => `${file} in Resources */,`,
  ),
  [INFO_PLIST]: [
    ...fonts,
    'Ionicons.ttf',
    '<key>LSApplicationQueriesSchemes</key><array><string>tel</string>',
    '<key>NSAllowsArbitraryLoads</key><false/>',
  ],
  [`${IOS}/en.lproj/InfoPlist.strings`]: [appName('en')],
  [`${IOS}/ko.lproj/InfoPlist.strings`]: [
    appName('ko'),
    'NSLocationWhenInUseUsageDescription',
  ],
});

export const checkSettings = () => {
  const fonts = read('src/constants/font.js')
    .match(/Pretendard-\w+/g)
    .map(face => `${face}.otf`);
  for (const [file, texts] of Object.entries(requiredText(fonts))) {
    for (const text of texts) {
      assert.ok(
        squeezed(read(file)).includes(squeezed(text)),
        `${file} lacks ${text}`,
      );
    }
  }
  for (const file of [
    ...fonts.map(font => `node_modules/pretendard/dist/public/static/${font}`),
    `${ANDROID}/res/mipmap-xxxhdpi/ic_launcher_art.png`,
    `${IOS}/Images.xcassets/AppIcon.appiconset/icon.png`,
  ]) {
    assert.ok(existsSync(file), `${file} is missing`);
  }

  assert.deepEqual(read(MANIFEST).match(/(?<=android\.permission\.)\w+/g), [
    'INTERNET',
    'ACCESS_NETWORK_STATE',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
  ]);
  assert.deepEqual(
    read(INFO_PLIST).match(/\w+(?=UsageDescription<\/key>\s*<string>\w)/g),
    ['NSLocationWhenInUse'],
  );
  assert.doesNotMatch(
    read(APP_GRADLE),
    /release\s*{[^}]*signingConfigs\.debug/,
    'The release build is signed with the debug key',
  );
};
