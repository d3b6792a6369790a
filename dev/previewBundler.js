import { runMain } from '@pipit/server/lib/processLifecycle.js';
import { mergeConfig, runServer } from 'metro';
import { DEV_ENVIRONMENT } from './devEnvironment.js';
import { previewMetroConfig } from './previewMetroConfig.js';

await runMain(async () => {
  const port = Number(DEV_ENVIRONMENT.PREVIEW_METRO_PORT);
  await runServer(mergeConfig(previewMetroConfig, { server: { port } }));

  // Building now saves the wait when the preview is first opened.
  const response = await fetch(`http://localhost:${port}/index.bundle?platform=web&dev=true`);
  await response.arrayBuffer();
  console.log(
    response.ok ? 'The browser preview is built.' : 'The browser preview failed to build.',
  );
});
