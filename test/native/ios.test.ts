import { readdirSync, readFileSync } from 'node:fs';
import { name as appName } from '../../app.json';

const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const infoPlist = readFileSync('ios/Tideline/Info.plist', 'utf8');
const privacyManifest = readFileSync('ios/Tideline/PrivacyInfo.xcprivacy', 'utf8');
const fontFiles = readdirSync('src/assets/fonts').filter((name) => name.endsWith('.ttf'));

test('Face ID is the only permission with a usage description', () => {
  expect(infoPlist.match(/NS\w+UsageDescription/g)).toEqual(['NSFaceIDUsageDescription']);
});

test('stored data is excluded from backups', () => {
  expect(infoPlist).toMatch(/<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/);
});

test('the privacy manifest declares no collected data', () => {
  expect(privacyManifest).toMatch(/<key>NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
});

test('the privacy manifest declares no tracking', () => {
  expect(privacyManifest).toMatch(/<key>NSPrivacyTracking<\/key>\s*<false\/>/);
});

test('UIAppFonts lists Ionicons and every bundled font', () => {
  const [, fontsXml] = /<key>UIAppFonts<\/key>\s*<array>(.*?)<\/array>/s.exec(infoPlist);

  expect(fontsXml.match(/[\w-]+\.ttf/g)).toEqual(['Ionicons.ttf', ...fontFiles]);
});

test.each(fontFiles)('the Xcode project copies %s into the app', (fontFile) => {
  const project = readFileSync('ios/Tideline.xcodeproj/project.pbxproj', 'utf8');

  expect(project).toContain(`/* ${fontFile} in Resources */,`);
});

test('the app icon has no alpha channel', () => {
  const png = readFileSync('ios/Tideline/Images.xcassets/AppIcon.appiconset/AppIcon.png');

  expect(png[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
});

test('the scene starts the component that app.json names', () => {
  const sceneDelegate = readFileSync('ios/Tideline/SceneDelegate.swift', 'utf8');

  expect(sceneDelegate).toContain(`withModuleName: "${appName}"`);
});
