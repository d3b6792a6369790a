const SHUTDOWN_TIMEOUT_MS = 30_000;

/** Runs a command's `main`. A failure prints one line on stderr and exits with status 1. */
export async function runMain(main) {
  try {
    await main();
  } catch (error) {
    process.stderr.write(`${error.message}\n`, () => process.exit(1));
  }
}

/** Calls `close` on the first SIGINT or SIGTERM and exits, with status 1 if it exceeds the timeout. */
export function closeOnSignal(close) {
  let isClosing = false;

  function handleSignal() {
    if (isClosing) {
      return;
    }
    isClosing = true;
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
    runMain(async () => {
      await close();
      process.exit(0);
    });
  }

  process.on('SIGINT', handleSignal);
  process.on('SIGTERM', handleSignal);
}
