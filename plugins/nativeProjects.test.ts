import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'trees-prebuild-'));
const read = (file) => fs.readFileSync(path.resolve(scratch, file), 'utf8');
const node = (...args) => execFileSync('node', args, { encoding: 'utf8', stdio: 'pipe' });

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins'])
    fs.cpSync(name, path.join(scratch, name), { recursive: true });
  fs.symlinkSync(path.resolve('node_modules'), path.join(scratch, 'node_modules'));
  node('scripts/expo.js', 'prebuild', scratch, '--no-install');
});
afterAll(() => fs.rmSync(scratch, { recursive: true }));

function libraryManifests() {
  const linked = (command) =>
    JSON.parse(
      node('node_modules/expo/bin/autolinking', command, '--platform', 'android', '--json'),
    );
  const folders = [
    ...linked('resolve').modules.flatMap(({ projects }) =>
      projects.map(({ sourceDir }) => sourceDir),
    ),
    ...Object.values(linked('react-native-config').dependencies).map(
      ({ platforms }) => platforms.android.sourceDir,
    ),
  ];
  return folders
    .map((folder) => path.join(folder, 'src/main/AndroidManifest.xml'))
    .filter(fs.existsSync);
}

/** What Gradle's manifest merger would leave. */
function permissionsOf(manifests) {
  const tags = manifests.flatMap((file) => read(file).match(/<uses-permission[^>]*>/g) ?? []);
  const nameOf = (tag) => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)[1];
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
  return [...new Set(tags.map(nameOf))].filter((name) => !removed.includes(name));
}

test('the Android release asks for VIBRATE alone, while debug builds can reach Metro', () => {
  const libraries = libraryManifests();
  const own = (...variants) =>
    variants.map((variant) => `android/app/src/${variant}/AndroidManifest.xml`);
  expect(libraries.length).toBeGreaterThan(5);
  expect(permissionsOf([...own('main', 'release'), ...libraries])).toEqual(['VIBRATE']);
  expect(permissionsOf(own('main', 'debug'))).toContain('INTERNET');
});

test('Android has cloud backup and updates off, and a raised storage cap', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('"expo.modules.updates.ENABLED" android:value="false"');
  expect(read('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=64$/m);
});

test('iOS declares no tracking and no data collected, and has updates off', () => {
  const privacy = read('ios/TreeDataStructuresStudy/PrivacyInfo.xcprivacy');
  expect(privacy).toMatch(/<key>NSPrivacyTracking<\/key>\s*<false\/>/);
  expect(privacy).toMatch(/<key>NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
  expect(read('ios/TreeDataStructuresStudy/Supporting/Expo.plist')).toMatch(
    /<key>EXUpdatesEnabled<\/key>\s*<false\/>/,
  );
});
