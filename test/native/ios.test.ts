import appConfig from '../../app.config.json';
import { LANGUAGES } from '../../domain/languages';
import { version } from '../../package.json';
import { listCaptures, listFontFiles, readProjectFile } from './projectFiles';

const infoPlist = readProjectFile('ios/Jalon/Info.plist');
const xcodeProject = readProjectFile('ios/Jalon.xcodeproj/project.pbxproj');

test.each([
  ['PRODUCT_BUNDLE_IDENTIFIER', appConfig.applicationId],
  ['JALON_LINK_HOST', new URL(appConfig.serverUrl).hostname],
  ['MARKETING_VERSION', version],
])('ios/Jalon.xcconfig alone sets %s, to %s', (setting, expected) => {
  expect(readProjectFile('ios/Jalon.xcconfig').split('\n')).toContain(`${setting} = ${expected}`);
  expect(xcodeProject).not.toContain(setting);
});

test('every font is registered', () => {
  expect(listCaptures(infoPlist, /<string>fonts\/(.+)<\/string>/g)).toEqual(listFontFiles());
});

test.each(LANGUAGES)('the location prompt gives its reason in %s', lang => {
  const path = `Jalon/${lang}.lproj/InfoPlist.strings`;
  expect(xcodeProject).toContain(path);
  expect(readProjectFile(`ios/${path}`)).toMatch(
    /^"NSLocationWhenInUseUsageDescription" = "[^"]+";$/m,
  );
});

test('the only permission is location while in use', () => {
  expect(listCaptures(infoPlist, /<key>(\w+)UsageDescription</g)).toEqual(['NSLocationWhenInUse']);
});

test('location is approximate', () => {
  expect(infoPlist).toMatch(/<key>NSLocationDefaultAccuracyReduced<\/key>\s*<true\/>/);
});

test('a release build has no exception for cleartext traffic', () => {
  expect(infoPlist).not.toContain('NSAppTransportSecurity');
});
