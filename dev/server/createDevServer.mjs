import http from 'node:http';
import https from 'node:https';
import { format as formatUrl } from 'node:url';
import cors from 'cors';
import express from 'express';
import { createApiRouter } from './api/createApiRouter.mjs';
import { attachSocketServer } from './attachSocketServer.mjs';
import { generateServerCertificate } from './certificates.mjs';
import { createContext } from './createContext.mjs';
import { createControlRouter } from './createControlRouter.mjs';
import { createControls } from './createControls.mjs';
import { getPublicHost } from './getPublicHost.mjs';
import { loadKeys } from './loadKeys.mjs';
import {
  LOOPBACK_ORIGIN_PATTERN,
  requireLoopbackOrigin,
} from './loopbackOrigin.mjs';
import { createProfileRouter } from './profile/createProfileRouter.mjs';
import { startListener } from './startListener.mjs';

const LOOPBACK_ADDRESS = '127.0.0.1';

// Starts two listeners over one state. HTTPS, on `host`, serves the API and the
// CA certificate. HTTP, always on loopback, adds the profile page and the
// controls, which have no authentication.
//
// `alerts` replaces the open samples. `pushAgent` is the https.Agent for Web
// Push requests.
export async function createDevServer({
  httpsPort,
  httpPort,
  host = LOOPBACK_ADDRESS,
  alerts,
  keysDirectory,
  pushAgent,
}) {
  const publicHost = getPublicHost(host);
  const { certificateAuthority, vapidKeys } = await loadKeys(keysDirectory);
  const caCertificate = certificateAuthority.cert;
  const serverCertificate = await generateServerCertificate(
    certificateAuthority,
    [...new Set([publicHost, LOOPBACK_ADDRESS, 'localhost'])],
  );

  const context = createContext({ vapidKeys, pushAgent });
  const publicRouter = createPublicRouter(context, caCertificate);
  const loopbackApp = express().use(requireLoopbackOrigin, publicRouter);
  const httpsServer = https.createServer(
    serverCertificate,
    express().use(publicRouter),
  );
  const httpServer = http.createServer(loopbackApp);
  attachSocketServer(httpsServer, context);
  attachSocketServer(httpServer, context);

  const httpsListener = await startListener(httpsServer, httpsPort, host);
  let httpListener;
  try {
    httpListener = await startListener(httpServer, httpPort, LOOPBACK_ADDRESS);
  } catch (error) {
    await httpsListener.close();
    throw error;
  }

  const url = formatUrl({
    protocol: 'https',
    hostname: publicHost,
    port: httpsListener.port,
  });
  const httpUrl = `http://${LOOPBACK_ADDRESS}:${httpListener.port}`;
  const closeController = new AbortController();
  const { onPush } = context.pushSender;
  const controls = createControls(context, {
    url,
    initialAlerts: alerts,
    closeSignal: closeController.signal,
  });
  controls.resetAlerts();
  loopbackApp
    .use('/dev', createControlRouter({ controls, onPush }))
    .use(createProfileRouter({ controls, caCertificate }));

  async function close() {
    closeController.abort();
    await Promise.all([httpsListener.close(), httpListener.close()]);
  }

  return {
    url,
    httpUrl,
    profileUrl: `${httpUrl}/profile`,
    caCertificate,
    alertStore: context.alertStore,
    controls,
    onPush,
    close,
  };
}

function createPublicRouter(context, caCertificate) {
  return express
    .Router()
    .use(cors({ origin: LOOPBACK_ORIGIN_PATTERN }), disableCaching)
    .use('/api/v1', createApiRouter(context))
    .get('/pagebell-dev-ca.crt', (request, response) =>
      response.type('application/x-x509-ca-cert').send(caCertificate),
    );
}

function disableCaching(request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}
