import { renderOpenAlerts } from './alertScreens';
import { openTab } from './userActions';

/** Takes the options of `startApplication`. */
export async function renderSettings(options) {
  const context = await renderOpenAlerts(options);
  await openTab(context.user, 'Settings');
  return context;
}
