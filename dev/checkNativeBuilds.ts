/** Checks the parts of the phone builds that need neither Xcode nor the Android SDK. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { DEMO_ACCOUNTS, DEMO_PASSWORD } from './demoAccounts';
import { ROOT_DIRECTORY } from './stack/paths';

type Platform = 'android' | 'ios';
type CliConfig = { dependencies: Record<string, { platforms: Record<Platform, object | null> }> };
type IndexSourceMap = { sections: { map: { sources: string[] } }[] };

const PLATFORMS: Platform[] = ['android', 'ios'];
const API_URL = 'https://swath.example.com';
const FORBIDDEN_SOURCE = /^(dev|e2e|__tests__|node_modules\/(react-native-web|react-dom))\//;
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCommand(file: string, commandArguments: string[]): string {
  return execFileSync(file, commandArguments, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, API_URL },
    encoding: 'utf8',
    maxBuffer: 64 * 1024 * 1024,
  });
}

function runReactNativeCli(...cliArguments: string[]): string {
  return runCommand(process.execPath, ['node_modules/react-native/cli.js', ...cliArguments]);
}

function hasPodspec(packageName: string): boolean {
  const packageDirectory = path.join(ROOT_DIRECTORY, 'node_modules', packageName);
  return readdirSync(packageDirectory).some(fileName => fileName.endsWith('.podspec'));
}

function checkAutolinking(): void {
  const config: CliConfig = JSON.parse(runReactNativeCli('config'));
  const { dependencies } = JSON.parse(
    readFileSync(path.join(ROOT_DIRECTORY, 'package.json'), 'utf8'),
  );
  const nativePackages = Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasPodspec(name),
  );
  for (const name of nativePackages) {
    for (const platform of PLATFORMS) {
      assert(
        config.dependencies[name]?.platforms[platform],
        `${name} is not linked on ${platform}`,
      );
    }
  }
  console.log(`Autolinking found ${nativePackages.length} native libraries on both platforms`);
}

function checkCodegen(platform: Platform, outputDirectory: string): void {
  const outputPath = path.join(outputDirectory, `codegen-${platform}`);
  runReactNativeCli('codegen', '--platform', platform, '--outputPath', outputPath);
  assert(existsSync(outputPath), `Codegen wrote nothing for ${platform}`);
  console.log(`Codegen passed for ${platform}`);
}

function createReleaseBundle(platform: Platform, outputDirectory: string): string {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  // Release builds leave minification to Hermes.
  runReactNativeCli(
    'bundle',
    ...['--platform', platform, '--entry-file', 'index.js'],
    ...['--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`],
  );
  return bundlePath;
}

function checkBundleContent(bundlePath: string): void {
  const sourceMap: IndexSourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const forbiddenSources = sourceMap.sections
    .flatMap(section => section.map.sources)
    .map(source => path.relative(ROOT_DIRECTORY, source).replaceAll(path.sep, '/'))
    .filter(source => FORBIDDEN_SOURCE.test(source));
  assert.deepEqual(forbiddenSources, [], `${bundlePath} contains development modules`);

  const bundle = readFileSync(bundlePath, 'utf8');
  assert(bundle.includes(API_URL), `${bundlePath} does not contain API_URL`);
  for (const login of [DEMO_PASSWORD, ...Object.values(DEMO_ACCOUNTS).map(({ email }) => email)]) {
    assert(!bundle.includes(login), `${bundlePath} contains the demo login "${login}"`);
  }
}

function compileBundle(bundlePath: string): void {
  const hermescPath = HERMESC_PATHS[process.platform];
  assert(hermescPath, `hermesc has no build for ${process.platform}`);
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(path.join(ROOT_DIRECTORY, 'node_modules/hermes-compiler/hermesc', hermescPath), [
    ...['-emit-binary', '-O', '-w', '-output-source-map'],
    ...['-out', bytecodePath, bundlePath],
  ]);
  const sizeMb = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${path.basename(bundlePath)} compiled to ${sizeMb} MB of Hermes bytecode`);
}

const temporaryDirectory = mkdtempSync(path.join(os.tmpdir(), 'swath-native-'));
try {
  checkAutolinking();
  for (const platform of PLATFORMS) {
    checkCodegen(platform, temporaryDirectory);
    const bundlePath = createReleaseBundle(platform, temporaryDirectory);
    checkBundleContent(bundlePath);
    compileBundle(bundlePath);
  }
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
