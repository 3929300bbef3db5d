import {
  applyFirstPage,
  applyNextPage,
  CLOSED_RETENTION_MS,
} from '../../domain/closedRange';

/** Pages through the alerts that were resolved in the last seven days. */
export function createClosedAlerts({ scope, api, ingestion, persistence }) {
  let isVisible = false;
  let requestCount = 0;

  function setStatus(status) {
    scope.setState({ closedList: { ...scope.getState().closedList, status } });
  }

  async function loadPage({ query, applyPage, loadingStatus, failedStatus }) {
    requestCount += 1;
    const requestNumber = requestCount;
    setStatus(loadingStatus);
    await persistence.waitForCache();
    const page = await api.listClosedAlerts(query).catch(() => null);
    // A newer first page may have replaced the range that this page extends.
    if (requestNumber !== requestCount) {
      return;
    }
    if (!page) {
      setStatus(failedStatus);
      return;
    }
    const closedRange = applyPage(scope.getState().closedRange, page);
    ingestion.storeClosedPage(page, {
      closedRange,
      closedList: { status: 'ready', hasMore: closedRange.nextCursor !== null },
    });
  }

  async function loadFirstPage() {
    const since = Date.now() - CLOSED_RETENTION_MS;
    await loadPage({
      query: { since },
      applyPage: (range, page) => applyFirstPage(range, page, since),
      loadingStatus: 'loading',
      failedStatus: 'failed',
    });
  }

  async function loadNextPage() {
    const { closedList, closedRange } = scope.getState();
    const isLoading = ['loading', 'loadingMore'].includes(closedList.status);
    if (closedList.hasMore && !isLoading) {
      await loadPage({
        query: { since: closedRange.since, cursor: closedRange.nextCursor },
        applyPage: applyNextPage,
        loadingStatus: 'loadingMore',
        failedStatus: 'pageFailed',
      });
    }
  }

  async function refreshIfVisible() {
    if (isVisible) {
      await loadFirstPage();
    }
  }

  function watchClosedList() {
    isVisible = true;
    loadFirstPage();
    return () => {
      isVisible = false;
    };
  }

  return {
    loadFirstPage,
    loadNextPage,
    refreshIfVisible,
    watchClosedList,
  };
}
