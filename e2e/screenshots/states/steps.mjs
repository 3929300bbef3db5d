// An alias for display: the preview maps it to the dev server's loopback listener.
export const SERVER_URL = 'https://alerts.example.com';

// The titles of three of the dev server's sample alerts.
export const CRITICAL_TITLE = 'Primary database is refusing new connections';
export const HIGH_TITLE = 'Invoice worker restarted 7 times in 10 minutes';
export const ACKNOWLEDGED_TITLE = 'Sign-in is failing for 18% of requests';

export const LONG_TITLE =
  '[FIRING:14] LedgerReconciliationMismatchAcrossSettlementRegions: balances in ' +
  'prod-fra-2, prod-iad-1 and prod-sin-3 differ from the bank statement by more than ' +
  '0.5% for three consecutive runs of settlement-reconciler-7d9f8c6b5-q4wzn';

export async function pairDevice(app) {
  await app.callControl('pairDevice');
  await app.waitForText(/^Live/);
  await app.page.getByLabel('Loading alerts').waitFor({ state: 'hidden' });
}

export async function openAlert(app, title) {
  await app.getRow(title).click();
  await app.page.getByTestId('timeline').waitFor();
}

/** Requests whose URL matches `urlPattern` never get a reply. */
export function suspendRequests(app, urlPattern) {
  return app.page.route(urlPattern, () => {});
}

/** Calls to the fake's method never settle. */
export function suspendAdapterMethod(app, adapterName, methodName) {
  return app.page.evaluate(
    names => {
      const adapter = window.devControls.phone[names.adapterName];
      adapter[names.methodName] = () => new Promise(() => {});
    },
    { adapterName, methodName },
  );
}
