/** Generates both native projects in a temporary directory and asserts on their configuration. */
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { after, before, describe, test } = require('node:test');
const { default: plist } = require('@expo/plist');
const { XML } = require('expo/config-plugins');

const REPOSITORY_ROOT = path.dirname(__dirname);
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];
const { expo: appConfig } = require('../app.json');
const [, widgetConfig] = appConfig.plugins.find((plugin) => plugin[0] === 'expo-widgets');

const projectRoot = fs.realpathSync(fs.mkdtempSync(path.join(os.tmpdir(), 'dosemark-prebuild-')));

function runTool(name, toolArguments) {
  return execFileSync(path.join(REPOSITORY_ROOT, 'node_modules/.bin', name), toolArguments, {
    cwd: projectRoot,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

const readText = (filePath) => fs.readFileSync(path.join(projectRoot, filePath), 'utf8');
const readPlist = (filePath) => structuredClone(plist.parse(readText(`ios/${filePath}`)));
const readAndroidXml = (filePath) => XML.parseXMLAsync(readText(`android/app/src/${filePath}`));

async function listPermissions(variant, { isRemoved }) {
  const { manifest } = await readAndroidXml(`${variant}/AndroidManifest.xml`);
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

function listLinkedModules(platform) {
  const output = runTool('expo-modules-autolinking', ['resolve', '--platform', platform, '--json']);
  return JSON.parse(output).modules;
}

function assertLocalModulesLink(platform) {
  const linkedModules = listLinkedModules(platform);
  const modulesDirectory = path.join(projectRoot, 'modules');
  for (const name of fs.readdirSync(modulesDirectory).filter((entry) => entry !== '__tests__')) {
    const moduleConfig = JSON.parse(readText(`modules/${name}/expo-module.config.json`));
    const isLinked = linkedModules.some(({ packageName }) => packageName === name);
    assert.equal(isLinked, moduleConfig.platforms.includes(platform), `${name} on ${platform}`);
  }
}

before(() => {
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(REPOSITORY_ROOT, name), path.join(projectRoot, name), { recursive: true });
  }
  fs.symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(projectRoot, 'node_modules'),
  );
  runTool('expo', ['prebuild', '--no-install']);
});

after(() => fs.rmSync(projectRoot, { recursive: true }));

describe('Android', () => {
  test('the app declares only the permissions that it uses', async () => {
    const permissions = await listPermissions('main', { isRemoved: false });

    assert.deepEqual(permissions, ['INTERNET', 'SCHEDULE_EXACT_ALARM', 'VIBRATE']);
  });

  test('the release variant has no network access', async () => {
    assert.deepEqual(await listPermissions('release', { isRemoved: true }), ['INTERNET']);
  });

  test('the manifest disables backup and names the extraction rules', async () => {
    const { manifest } = await readAndroidXml('main/AndroidManifest.xml');
    const [{ $: attributes }] = manifest.application;

    assert.equal(attributes['android:allowBackup'], 'false');
    assert.equal(attributes['android:dataExtractionRules'], '@xml/data_extraction_rules');
  });

  for (const section of ['cloud-backup', 'device-transfer']) {
    test(`${section} excludes every storage domain`, async () => {
      const xml = await readAndroidXml('main/res/xml/data_extraction_rules.xml');
      const domains = xml['data-extraction-rules'][section][0].exclude.map(({ $ }) => $.domain);

      assert.deepEqual(domains, ['root', 'file', 'database', 'sharedpref', 'external']);
    });
  }

  test('the app scheme is registered, and the development client scheme is not', () => {
    const manifest = readText('android/app/src/main/AndroidManifest.xml');

    assert.match(manifest, /android:scheme="dosemark"/);
    assert.doesNotMatch(manifest, /android:scheme="exp\+/);
  });

  test('the development client is not enabled in release builds', () => {
    assert.doesNotMatch(readText('android/gradle.properties'), /configureInRelease/);
  });

  test('the monochrome, notification and dark splash images are generated', () => {
    const resourceDirectory = path.join(projectRoot, 'android/app/src/main/res');
    const missingImages = [
      'mipmap-xxhdpi/ic_launcher_monochrome.webp',
      'drawable-xxhdpi/notification_icon.png',
      'drawable-night-xxhdpi/splashscreen_logo.png',
    ].filter((imagePath) => !fs.existsSync(path.join(resourceDirectory, imagePath)));

    assert.deepEqual(missingImages, []);
  });

  test('every local module links', () => assertLocalModulesLink('android'));

  test('expo-widgets does not link', () => {
    const packageNames = listLinkedModules('android').map(({ packageName }) => packageName);

    assert.ok(!packageNames.includes('expo-widgets'));
  });
});

describe('iOS', () => {
  const appGroups = { 'com.apple.security.application-groups': [widgetConfig.groupIdentifier] };

  test('the app has only the app group and time-sensitive entitlements', () => {
    assert.deepEqual(readPlist('Dosemark/Dosemark.entitlements'), {
      ...appGroups,
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  test('the widget extension has only the app group entitlement', () => {
    assert.deepEqual(readPlist('ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements'), appGroups);
  });

  test('Info.plist names the app group that the backup exclusion reads', () => {
    const { ExpoWidgetsAppGroupIdentifier } = readPlist('Dosemark/Info.plist');

    assert.equal(ExpoWidgetsAppGroupIdentifier, widgetConfig.groupIdentifier);
  });

  test('the widget target is an extension of the app', () => {
    const project = readText('ios/Dosemark.xcodeproj/project.pbxproj');

    assert.ok(project.includes('com.apple.product-type.app-extension'));
    assert.ok(project.includes(`"${appConfig.ios.bundleIdentifier}.widgets"`));
  });

  test('the widget has three sizes', () => {
    const widgetSource = readText('ios/ExpoWidgetsTarget/TodayWidget.swift');

    assert.match(
      widgetSource,
      /supportedFamilies\(\[\.systemSmall, \.systemMedium, \.systemLarge]\)/,
    );
  });

  test('the only usage description is the one that a release build strips', () => {
    const capabilityKeys = Object.keys(readPlist('Dosemark/Info.plist')).filter((key) =>
      /UsageDescription|BackgroundModes|LiveActivities/.test(key),
    );

    assert.deepEqual(capabilityKeys, ['NSLocalNetworkUsageDescription']);
    assert.match(
      readText('ios/Dosemark.xcodeproj/project.pbxproj'),
      /Strip Local Network Keys for Release/,
    );
  });

  test('the privacy manifest declares no tracking and no collected data', () => {
    const manifest = readPlist('Dosemark/PrivacyInfo.xcprivacy');

    assert.equal(manifest.NSPrivacyTracking, false);
    assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
  });

  test('the development launcher and menu link in debug builds only', () => {
    const debugOnlyNames = listLinkedModules('apple')
      .filter(({ debugOnly }) => debugOnly)
      .map(({ packageName }) => packageName);

    assert.ok(debugOnlyNames.includes('expo-dev-launcher'));
    assert.ok(debugOnlyNames.includes('expo-dev-menu'));
  });

  test('every local module links', () => assertLocalModulesLink('apple'));
});
