import { renderOpenAlerts } from './alertScreens';
import { buildAlert } from './fixtures';
import { openTab } from './userActions';

export function buildClosedAlert(id, resolvedAt = Date.now()) {
  return buildAlert({
    id,
    status: 'resolved',
    resolvedAt: new Date(resolvedAt).toISOString(),
  });
}

/** `prepare(context)` runs after launch and before the tab opens. */
export async function renderClosedAlerts({
  alerts = [buildClosedAlert('a-1')],
  prepare,
} = {}) {
  const context = await renderOpenAlerts({ alerts });
  await prepare?.(context);
  await openTab(context.user, 'Closed');
  return context;
}
