import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { MOBILE_DIRECTORY, REPOSITORY_ROOT } from './paths.js';

/** Resolves to the standard output of `command`. A failure's message has both output streams. */
export async function runCommand(command, args, options) {
  try {
    const { stdout } = await promisify(execFile)(command, args, {
      maxBuffer: Infinity,
      ...options,
    });
    return stdout;
  } catch (cause) {
    throw new Error(`${cause.message}\n${cause.stdout}`.trim(), { cause });
  }
}

export function runReactNativeCli(args) {
  const cliPath = path.join(REPOSITORY_ROOT, 'node_modules/react-native/cli.js');
  return runCommand(process.execPath, [cliPath, ...args], { cwd: MOBILE_DIRECTORY });
}

/** Throws an error that lists `problems`, unless there are none. */
export function assertNoProblems(problems) {
  if (problems.length > 0) {
    throw new Error(problems.join('\n'));
  }
}

/**
 * Runs each `check(outputDirectory)` of `checksByName`, and prints the summary that it returns or
 * the error that it throws. A failure sets the exit code.
 */
export async function runChecks(checksByName) {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'pipit-check-'));
  for (const [name, check] of Object.entries(checksByName)) {
    try {
      console.log(`ok    ${name}: ${await check(outputDirectory)}`);
    } catch (error) {
      console.error(`FAIL  ${name}: ${error.message}`);
      process.exitCode = 1;
    }
  }
  await rm(outputDirectory, { recursive: true });
}
