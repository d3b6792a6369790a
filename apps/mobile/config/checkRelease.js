// Xcode and Gradle run `node checkRelease.js PLATFORM` at the start of a release build.
const { readBuildSettings } = require('./buildSettings.js');
const { listReleaseProblems } = require('./releaseRules.js');

for (const problem of listReleaseProblems(readBuildSettings(), process.argv[2])) {
  process.stderr.write(`error: apps/mobile/config/local.xcconfig: ${problem}\n`);
  process.exitCode = 1;
}
