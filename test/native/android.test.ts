import { LANGUAGES } from '../../domain/languages';
import { listCaptures, readProjectFile } from './projectFiles';

const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
const buildScript = readProjectFile('android/app/build.gradle');

function readResource(path) {
  return readProjectFile(`android/app/src/main/res/${path}`);
}

test('the only permissions are the network and coarse location', () => {
  expect(
    listCaptures(manifest, /<uses-permission android:name="([^"]+)"(?! tools:node="remove")/g),
  ).toEqual(['android.permission.INTERNET', 'android.permission.ACCESS_COARSE_LOCATION']);
});

test('the manifest turns backup off', () => {
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
});

test.each(['cloud-backup', 'device-transfer'])("%s excludes the app's data", section => {
  const [, rules] = readResource('xml/data_extraction_rules.xml').split(`${section}>`);
  expect(listCaptures(rules, /<exclude domain="(\w+)" path="\."/g)).toEqual(
    expect.arrayContaining(['root', 'file', 'database', 'sharedpref']),
  );
});

test('no build type is assigned the debug key', () => {
  expect(listCaptures(buildScript, /signingConfigs\.(\w+)/g)).toEqual(['release']);
});

test.each(LANGUAGES)('the app is localised in %s', lang => {
  expect(buildScript.match(/localeFilters.*/)[0]).toContain(`"${lang}"`);
  expect(readResource(`values-${lang}/strings.xml`)).toContain('name="app_name"');
});

test('the adaptive icon has the paths of assets/icon.svg', () => {
  const foreground = readResource('drawable/ic_launcher_foreground.xml');
  expect(listCaptures(foreground, /pathData="([^"]+)"/g)).toEqual(
    listCaptures(readProjectFile('assets/icon.svg'), / d="([^"]+)"/g),
  );
});
