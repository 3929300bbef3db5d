import path from 'node:path';
import { parseOptions } from './parseOptions.mjs';
import { createPreviewServer } from './preview/createPreviewServer.mjs';
import { createDevServer } from './server/createDevServer.mjs';
import { readAlertsFile } from './server/readAlertsFile.mjs';

async function startServers(options) {
  const { previewPort, httpsPort, httpPort, alertsPath, isExposed } = options;
  const devServer = await createDevServer({
    httpsPort,
    httpPort,
    host: isExposed ? '0.0.0.0' : '127.0.0.1',
    alerts: alertsPath === undefined ? undefined : readAlertsFile(alertsPath),
    keysDirectory: path.join(import.meta.dirname, '..', '.dev-keys'),
  });
  const previewServer = await createPreviewServer({
    port: previewPort,
    devServer,
  });

  console.log('Building the preview. The first build can take a minute.');
  await previewServer.buildBundle();

  console.log(`
  Preview         ${previewServer.url}
  Server profile  ${devServer.profileUrl}
  Server API      ${devServer.url}

Press Ctrl-C to stop.`);
}

function describeError(error) {
  return error.code === 'EADDRINUSE'
    ? `Port ${error.port} is in use. Choose three free ports with --port N.`
    : error.message.replaceAll('\n', ' ');
}

try {
  await startServers(parseOptions(process.argv.slice(2)));
} catch (error) {
  console.error(describeError(error));
  process.exit(1);
}
