// Builds the release bundle of each platform as Xcode and Gradle do, and checks what is inside.
import { readFile, stat } from 'node:fs/promises';
import { SourceMap } from 'node:module';
import path from 'node:path';
import { TEST_LOGINS } from '@pipit/dev/testLogins.js';
import { assertNoProblems, runChecks, runCommand, runReactNativeCli } from './checkRunner.js';
import { REPOSITORY_ROOT } from './paths.js';

const MAX_BYTECODE_BYTES = 5_000_000;
const LISTED_PACKAGE_COUNT = 8;
const ALLOWED_SOURCE_PATTERN =
  /^(node_modules\/|apps\/mobile\/(src\/|assets\/|\w+\.js$)|packages\/domain\/(?!tests\/))/;
const LOCAL_ADDRESS_PATTERN = /localhost|127\.0\.0\.1|10\.0\.2\.2/;

const HERMESC_PATH = path.join(
  REPOSITORY_ROOT,
  'node_modules/hermes-compiler/hermesc',
  { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' }[process.platform],
  'hermesc',
);

function formatSize(sizeBytes) {
  return `${(sizeBytes / 1_000_000).toFixed(2)} MB`;
}

/** Returns each line of a bundle with its source file, relative to the repository, if it has one. */
async function readBundleLines(bundlePath) {
  const sourceMap = new SourceMap(JSON.parse(await readFile(`${bundlePath}.map`, 'utf8')));
  return (await readFile(bundlePath, 'utf8')).split('\n').map((text, index) => {
    const { originalSource = '' } = sourceMap.findEntry(index, text.length);
    const sourcePath = path.isAbsolute(originalSource)
      ? path.relative(REPOSITORY_ROOT, originalSource).replaceAll(path.sep, '/')
      : '';
    return { text, sourcePath };
  });
}

function findProblem({ text, sourcePath }) {
  if (sourcePath && !ALLOWED_SOURCE_PATTERN.test(sourcePath)) {
    return `${sourcePath} is not production code`;
  }
  if (TEST_LOGINS.some(({ email, password }) => text.includes(email) || text.includes(password))) {
    return `${sourcePath} contains a test login`;
  }
  // Libraries name localhost in defaults that the app overrides.
  if (!sourcePath.startsWith('node_modules/') && LOCAL_ADDRESS_PATTERN.test(text)) {
    return `${sourcePath} contains a local address`;
  }
  return null;
}

function describeLargestPackages(lines) {
  const linesByPackage = Map.groupBy(
    lines,
    ({ sourcePath }) => /^\w+\/(@[^/]+\/)?[^/]+/.exec(sourcePath)?.[0],
  );
  return [...linesByPackage]
    .map(([name, packageLines]) => ({
      name,
      sizeBytes: packageLines.map(({ text }) => text.trim()).join('').length,
    }))
    .toSorted((a, b) => b.sizeBytes - a.sizeBytes)
    .slice(0, LISTED_PACKAGE_COUNT)
    .map(({ name, sizeBytes }) => `  ${formatSize(sizeBytes)} ${name}`)
    .join('\n');
}

async function checkBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const bytecodePath = path.join(outputDirectory, `${platform}.hbc`);
  await runReactNativeCli([
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  await runCommand(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const lines = await readBundleLines(bundlePath);
  assertNoProblems([...new Set(lines.map(findProblem).filter(Boolean))]);

  const { size: sizeBytes } = await stat(bytecodePath);
  const summary = `${formatSize(sizeBytes)} of bytecode, limit ${formatSize(MAX_BYTECODE_BYTES)}`;
  if (sizeBytes > MAX_BYTECODE_BYTES) {
    throw new Error(`${summary}. Most source comes from:\n${describeLargestPackages(lines)}`);
  }
  return summary;
}

await runChecks({
  'iOS bundle': (outputDirectory) => checkBundle('ios', outputDirectory),
  'Android bundle': (outputDirectory) => checkBundle('android', outputDirectory),
});
