// Checks as much of the phone builds as is possible without Xcode or the Android SDK.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {dependencies} = require('../package.json');

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = 'build/native';
const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';
const FORBIDDEN_SOURCE_PATTERN = /^(dev|test|e2e|bench)\/|node_modules\/react-native-web\//;
const HERMESC_DIRECTORIES = {
  'darwin-arm64': 'osx-bin',
  'darwin-x64': 'osx-bin',
  'linux-x64': 'linux64-bin',
  'win32-x64': 'win64-bin',
};

function runReactNative(args) {
  return execFileSync(process.execPath, [REACT_NATIVE_CLI, ...args], {encoding: 'utf8'});
}

function assertEmpty(names, description) {
  if (names.length > 0) {
    throw new Error(`${description}:\n${names.join('\n')}`);
  }
}

function hasNativeCode(packageName) {
  return fs
    .readdirSync(path.join('node_modules', packageName))
    .some(entryName => entryName === 'android' || entryName.endsWith('.podspec'));
}

function checkAutolinking(platform) {
  const config = JSON.parse(runReactNative(['config', '--platform', platform]));
  if (!config.project[platform]) {
    throw new Error(`react-native config found no ${platform} project`);
  }
  const nativePackages = Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name),
  );
  assertEmpty(
    nativePackages.filter(name => !config.dependencies[name]?.platforms[platform]),
    `Native packages not autolinked on ${platform}`,
  );
  console.log(`${platform}: ${nativePackages.length} native packages autolinked`);
}

/** Bundles with the options of a Hermes release build, and returns the bundle's path. */
function buildReleaseBundle(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(directory, 'index.bundle');
  fs.mkdirSync(directory, {recursive: true});
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${directory}`,
  ]);
  return bundlePath;
}

function checkBundleSources(platform, bundlePath) {
  const {sources} = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const sourcePaths = sources.map(source => path.relative('.', source).replaceAll(path.sep, '/'));
  if (!sourcePaths.includes('App.tsx')) {
    throw new Error(`${bundlePath}.map does not list App.tsx; expected paths within the project`);
  }
  assertEmpty(
    sourcePaths.filter(sourcePath => FORBIDDEN_SOURCE_PATTERN.test(sourcePath)),
    `Development-only modules in the ${platform} release bundle`,
  );
  console.log(`${platform}: ${sourcePaths.length} modules bundled, none development-only`);
}

function compileBytecode(platform, bundlePath) {
  const host = `${process.platform}-${process.arch}`;
  if (!HERMESC_DIRECTORIES[host]) {
    console.warn(`${platform}: bytecode not compiled; hermes-compiler has no binary for ${host}`);
    return;
  }
  const hermescPath = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[host]}/hermesc`;
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(hermescPath, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  console.log(`${platform}: ${(fs.statSync(bytecodePath).size / 1e6).toFixed(1)} MB of bytecode`);
}

for (const platform of PLATFORMS) {
  checkAutolinking(platform);
  const bundlePath = buildReleaseBundle(platform);
  checkBundleSources(platform, bundlePath);
  compileBytecode(platform, bundlePath);
}
