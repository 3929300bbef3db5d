const POLL_INTERVAL_MS = 30_000;

/** Fetches the open list and alert details. */
export function createAlertSync({
  scope,
  api,
  ingestion,
  persistence,
  closedAlerts,
}) {
  let listRequestCount = 0;
  let lastStoredRequestNumber = 0;

  async function fetchOpenList() {
    await persistence.waitForCache();
    listRequestCount += 1;
    const requestNumber = listRequestCount;
    const checkpoint = ingestion.createCheckpoint();
    const isOnlineAtStart = scope.getState().isOnline;
    const reply = await api.listOpenAlerts().catch(() => null);
    if (requestNumber < lastStoredRequestNumber) {
      return;
    }
    if (!reply) {
      scope.setState({ hasSyncError: true });
      return;
    }
    lastStoredRequestNumber = requestNumber;
    ingestion.storeOpenList(checkpoint, reply, {
      lastSyncAt: Date.now(),
      hasSyncError: false,
      omittedAlertCount: reply.omittedAlertCount,
      malformedAlertCount: reply.malformedAlertCount,
      // The system reports some VPNs as no network; a reply proves otherwise.
      ...(!isOnlineAtStart && { isOnline: true }),
    });
  }

  async function fetchAlert(alertId) {
    await persistence.waitForCache();
    const checkpoint = ingestion.createCheckpoint();
    try {
      const reply = await api.getAlert(alertId);
      ingestion.storeDetails([{ ...reply, checkpoint }]);
    } catch (error) {
      const code = error.code === 'notFound' ? 'notFound' : 'failed';
      if (scope.getState().visibleAlertId === alertId) {
        scope.setState({ detailError: { alertId, code } });
      }
      if (code === 'notFound') {
        ingestion.removeMissingAlert(checkpoint, alertId);
      }
    }
  }

  async function refresh() {
    const { visibleAlertId } = scope.getState();
    await scope.trackWork(
      Promise.all([
        fetchOpenList(),
        visibleAlertId && fetchAlert(visibleAlertId),
        closedAlerts.refreshIfVisible(),
      ]),
    );
  }

  function watchOpenList() {
    const intervalId = setInterval(() => {
      if (scope.getState().isForeground) {
        refresh();
      }
    }, POLL_INTERVAL_MS);
    return scope.addCleanup(() => clearInterval(intervalId));
  }

  function watchAlertDetail(alertId) {
    scope.setState({ visibleAlertId: alertId, detailError: null });
    fetchAlert(alertId);
    return () => {
      if (scope.getState().visibleAlertId === alertId) {
        scope.setState({ visibleAlertId: null });
      }
    };
  }

  return { refresh, fetchAlert, watchOpenList, watchAlertDetail };
}
