import { existsSync, readFileSync } from 'node:fs';
import { name as appName } from '../../app.json';
import { dependencies } from '../../package.json';

function readSource(path) {
  return readFileSync(path, 'utf8').replace(/<!--.*?-->/gs, '');
}

function readManifest(sourceSet) {
  return readSource(`android/app/src/${sourceSet}/AndroidManifest.xml`);
}

function readLibraryManifests() {
  return Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path))
    .map(readSource);
}

/** Merges the permissions of the app and its npm dependencies, honouring `tools:node="remove"`. */
function listMergedPermissions(buildType) {
  const xml = [readManifest('main'), readManifest(buildType), ...readLibraryManifests()].join('');
  const tags = xml.match(/<uses-permission[^>]*>/g);
  const getName = (tag) => /android:name="([^"]+)"/.exec(tag)[1];
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(getName);
  return [...new Set(tags.map(getName))].filter((name) => !removed.includes(name)).sort();
}

const mainActivity = readSource('android/app/src/main/java/app/tideline/MainActivity.kt');

test('a release requests only the biometric permissions', () => {
  expect(listMergedPermissions('release')).toEqual([
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
  ]);
});

test('a debug build can connect to Metro', () => {
  expect(listMergedPermissions('debug')).toContain('android.permission.INTERNET');
});

test('backup is disabled', () => {
  expect(readManifest('main')).toContain('android:allowBackup="false"');
});

test.each(['cloud-backup', 'device-transfer'])('%s excludes every storage domain', (section) => {
  const [, rulesName] = /android:dataExtractionRules="@xml\/(\w+)"/.exec(readManifest('main'));
  const rules = readSource(`android/app/src/main/res/xml/${rulesName}.xml`);
  const [, sectionXml] = new RegExp(`<${section}>(.*)</${section}>`, 's').exec(rules);

  const exclusions = [...sectionXml.matchAll(/<exclude domain="(\w+)" path="\."/g)];

  expect(exclusions.map(([, domain]) => domain)).toEqual([
    'root',
    'file',
    'database',
    'sharedpref',
    'external',
  ]);
});

test('the activity sets FLAG_SECURE', () => {
  expect(mainActivity).toContain('window.addFlags(WindowManager.LayoutParams.FLAG_SECURE)');
});

test('the activity starts the component that app.json names', () => {
  expect(mainActivity).toContain(`getMainComponentName(): String = "${appName}"`);
});
