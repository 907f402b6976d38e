// Generates the iOS and Android projects in a copy of the app, and checks what they ask of a phone.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');
const plist = require('@expo/plist').default;
const { readAndroidManifestAsync } = require('expo/config-plugins').AndroidConfig.Manifest;

const root = join(__dirname, '..');
const copy = mkdtempSync(join(tmpdir(), 'rigyard-prebuild-'));
const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const run = (program, ...words) =>
  execFileSync(process.execPath, [require.resolve(program), ...words], { cwd: copy, env });

function checkIos() {
  const info = plist.parse(readFileSync(join(copy, 'ios/Rigyard/Info.plist'), 'utf8'));
  const scenes = info.UIApplicationSceneManifest.UISceneConfigurations;
  assert.ok(scenes.UIWindowSceneSessionRoleApplication[0].UISceneDelegateClassName);
  assert.ok(info.CFBundleURLTypes.some((type) => type.CFBundleURLSchemes.includes('rigyard')));
  assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);

  const reasons = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(reasons.sort(), [
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const key of reasons) assert.match(info[key], /^Rigyard /);
}

const nameOf = (element) => element.$['android:name'].replace(/^android\.\w+\./, '');

/** Gradle adds each library's permissions to the app's own. */
function libraryManifests() {
  const linked = (command) =>
    JSON.parse(run('expo/bin/autolinking', command, '--platform', 'android', '--json'));
  const folders = [
    ...linked('resolve').modules.flatMap(({ projects = [] }) => projects),
    ...Object.values(linked('react-native-config').dependencies).map(
      (one) => one.platforms.android,
    ),
  ];
  const files = folders.map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'));
  return Promise.all(files.filter(existsSync).map((file) => readAndroidManifestAsync(file)));
}

async function checkAndroid() {
  const app = await readAndroidManifestAsync(
    join(copy, 'android/app/src/main/AndroidManifest.xml'),
  );
  const libraries = await libraryManifests();
  assert.ok(libraries.length > 0);
  const listed = [app, ...libraries].flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const removed = listed.filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf);
  const asked = new Set(listed.map(nameOf).filter((name) => !removed.includes(name)));
  assert.deepEqual([...asked].sort(), [
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    // Before Android 10 the camera does not open without it.
    'WRITE_EXTERNAL_STORAGE',
  ]);

  const main = app.manifest.application[0].activity.find((one) => nameOf(one) === '.MainActivity');
  assert.equal(main.$['android:launchMode'], 'singleTask');
  const links = main['intent-filter'].find(({ action }) => nameOf(action[0]) === 'action.VIEW');
  assert.ok(links.category.map(nameOf).includes('category.BROWSABLE'));
  assert.ok(links.data.some(({ $ }) => $['android:scheme'] === 'rigyard'));
}

async function check() {
  for (const name of ['package.json', 'app.config.js', 'assets']) {
    cpSync(join(root, 'mobile', name), join(copy, name), { recursive: true });
  }
  symlinkSync(join(root, 'node_modules'), join(copy, 'node_modules'), 'junction');
  run('expo/bin/cli', 'prebuild', '--no-install');
  checkIos();
  await checkAndroid();
  console.log('Info.plist and AndroidManifest.xml ask for what the app uses, and no more.');
}

check().finally(() => rmSync(copy, { recursive: true }));
