import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createTemporaryDirectory } from '../../__tests__/support/createTemporaryDirectory';
import { findFreePort } from '../../__tests__/support/findFreePort';
import { startProgram } from './startProgram';
import { writeTlsFiles } from './writeTlsFiles';

// nginx creates these at start, by default in directories that need root.
const TEMP_PATH_NAMES = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'];

// The `map` and `location` blocks are those that docs/server.md recommends.
function buildConfig({ port, tlsFiles, upstreamUrl, isLoginRequired }) {
  return `
    daemon off;
    master_process off;
    pid nginx.pid;
    error_log error.log;
    events {}
    http {
      ${TEMP_PATH_NAMES.map(name => `${name}_temp_path ${name};`).join('\n')}
      log_format brief '$request_method $uri $status';
      access_log access.log brief;
      map $request_uri $unprefixed_uri { ~^/oncall(/.*) $1; }
      server {
        listen 127.0.0.1:${port} ssl;
        ssl_certificate ${tlsFiles.certificatePath};
        ssl_certificate_key ${tlsFiles.keyPath};
        auth_basic ${isLoginRequired ? 'Staff' : 'off'};
        auth_basic_user_file /dev/null;
        location /oncall/ {
          proxy_pass ${upstreamUrl}$unprefixed_uri;
          proxy_http_version 1.1;
          proxy_set_header Upgrade $http_upgrade;
          proxy_set_header Connection $http_connection;
        }
      }
    }`;
}

// Serves `upstreamUrl` under the path prefix /oncall, with a private CA.
export async function startNginx(upstreamUrl) {
  const directory = createTemporaryDirectory();
  const tlsFiles = await writeTlsFiles(directory);
  const { caCertificate } = tlsFiles;
  const port = await findFreePort();
  let stopNginx;

  async function restart({ isUpstreamDown, isLoginRequired } = {}) {
    await stopNginx?.();
    const config = buildConfig({
      port,
      tlsFiles,
      upstreamUrl: isUpstreamDown
        ? `http://unix:${directory}/absent.sock:`
        : upstreamUrl,
      isLoginRequired,
    });
    writeFileSync(join(directory, 'nginx.conf'), config);
    const args = ['-p', directory, '-c', 'nginx.conf', '-e', 'error.log'];
    stopNginx = await startProgram('nginx', args, { port, caCertificate });
  }

  await restart();
  return {
    url: `https://127.0.0.1:${port}/oncall`,
    caCertificate,
    restart,
    readAccessLog: () => readFileSync(join(directory, 'access.log'), 'utf8'),
  };
}
