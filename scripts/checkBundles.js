// Exports the iOS and Android release bundles and asserts on their content and size.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { after, before, describe, test } = require('node:test');

const MAX_BYTECODE_BYTES = 4_700_000;
const DEVELOPMENT_SOURCE =
  /^\/?dev\/|__tests__|node_modules\/(sql\.js|expo-dev-[a-z-]+|react-native-web)\//;

const projectRoot = path.dirname(__dirname);
const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'dosemark-export-'));

function findBundleFile(platform, extension) {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  return path.join(
    directory,
    fs.readdirSync(directory).find((name) => name.endsWith(extension)),
  );
}

function listSources(platform) {
  return JSON.parse(fs.readFileSync(findBundleFile(platform, '.map'), 'utf8')).sources;
}

before(() => {
  const platformArguments = ['--platform', 'ios', '--platform', 'android'];
  execFileSync(
    'npx',
    ['expo', 'export', ...platformArguments, '--source-maps', '--output-dir', outputDirectory],
    { cwd: projectRoot, env: { ...process.env, EXPO_OFFLINE: '1' } },
  );
});

after(() => fs.rmSync(outputDirectory, { recursive: true }));

for (const platform of ['ios', 'android']) {
  describe(`the ${platform} bundle`, () => {
    test('lists its sources relative to the project root', () => {
      assert.ok(listSources(platform).includes('/src/App.tsx'));
    });

    test('contains no development code', () => {
      const developmentSources = listSources(platform).filter((source) =>
        DEVELOPMENT_SOURCE.test(source),
      );
      assert.deepEqual(developmentSources, []);
    });

    test(`is at most ${MAX_BYTECODE_BYTES} bytes of Hermes bytecode`, (context) => {
      const { size } = fs.statSync(findBundleFile(platform, '.hbc'));
      context.diagnostic(`${platform}: ${size} bytes`);
      assert.ok(size <= MAX_BYTECODE_BYTES, `The ${platform} bundle has ${size} bytes.`);
    });
  });
}
