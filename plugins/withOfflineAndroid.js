const fs = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod, withGradleProperties } = require('expo/config-plugins');

const STORAGE_CAP = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '64' };

// `blockedPermissions` would also cut debug builds off from Metro.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

function withStorageCap(config) {
  return withGradleProperties(config, (mod) => {
    mod.modResults = [...mod.modResults.filter(({ key }) => key !== STORAGE_CAP.key), STORAGE_CAP];
    return mod;
  });
}

function withoutInternetInRelease(config) {
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/release');
      await fs.mkdir(folder, { recursive: true });
      await fs.writeFile(path.join(folder, 'AndroidManifest.xml'), RELEASE_MANIFEST);
      return mod;
    },
  ]);
}

module.exports = (config) => withStorageCap(withoutInternetInRelease(config));
