import { parseArgs } from 'node:util';

const DEFAULT_PORT = 7400;
// The dev server takes the two ports that follow the preview's.
const MAX_PORT = 65533;

/** Throws an Error with a one-line message for an invalid argument. */
export function parseOptions(args) {
  const { values } = parseArgs({
    args,
    options: {
      port: { type: 'string', default: String(DEFAULT_PORT) },
      alerts: { type: 'string' },
      host: { type: 'boolean', default: false },
    },
  });
  const port = Number(values.port);
  if (!/^\d+$/.test(values.port) || port > MAX_PORT) {
    throw new Error(
      `--port must be an integer from 0 to ${MAX_PORT}, not "${values.port}".`,
    );
  }

  return {
    previewPort: port,
    // Port 0 lets the operating system choose all three.
    httpsPort: port === 0 ? 0 : port + 1,
    httpPort: port === 0 ? 0 : port + 2,
    alertsPath: values.alerts,
    isExposed: values.host,
  };
}
