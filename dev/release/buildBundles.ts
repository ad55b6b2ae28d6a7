// Builds each platform's release bundle and compiles it to Hermes bytecode, as Gradle and Xcode do.
// Command-line arguments are passed on to `react-native bundle`.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';
import { findDevSources } from './findDevSources';

const HERMESC_HOST = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_HOST}/hermesc`;

function runCommand(command: string, args: string[]): void {
  execFileSync(command, args, { stdio: 'inherit' });
}

function checkSourceMap(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const paths = sources.map((source) => relative('.', source));
  if (!paths.includes('index.js')) throw new Error(`${sourceMapPath} does not list index.js`);
  const devSources = findDevSources(paths);
  if (devSources.length > 0) {
    throw new Error(`${sourceMapPath} lists development-only sources:\n${devSources.join('\n')}`);
  }
}

function buildBundle(platform: string): void {
  const outputDirectory = `build/bundles/${platform}`;
  const bundlePath = `${outputDirectory}/index.bundle`;
  const bytecodePath = `${outputDirectory}/index.hbc`;
  mkdirSync(outputDirectory, { recursive: true });
  runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
    ...process.argv.slice(2),
  ]);
  checkSourceMap(`${bundlePath}.map`);
  runCommand(HERMESC, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  console.log(`${bytecodePath}: ${statSync(bytecodePath).size} bytes`);
}

buildBundle('android');
buildBundle('ios');
