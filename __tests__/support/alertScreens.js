import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { buildAlert, buildPushForAlert } from './fixtures';
import { renderApp } from './renderApp';
import { advanceTime, startApplication } from './startApplication';

const DRAG_SETTLE_MS = 300;

/** Applies a change from outside the UI, then lets `durationMs` pass. */
export function applyChange(change, durationMs = 0) {
  return act(async () => {
    change();
    await advanceTime(durationMs);
  });
}

export function advanceClock(durationMs) {
  return act(() => advanceTime(durationMs));
}

/** Takes the options of `startApplication`, and `insets`. */
export async function renderOpenAlerts({ insets, ...options } = {}) {
  const context = await startApplication({
    alerts: [buildAlert()],
    ...options,
  });
  const { user } = await renderApp({ ...context, insets });
  const { phone, server } = context;

  return {
    ...context,
    user,
    async pressButton(name) {
      await user.press(screen.getByRole('button', { name }));
      await advanceClock();
    },
    getServerAlert: alertId => server.alertStore.getDetail(alertId).alert,
    setOnline: isOnline => applyChange(() => phone.network.setOnline(isOnline)),
    addAlert: fields =>
      applyChange(() => server.alertStore.addAlert(buildAlert(fields))),
    sendPush: (alert, fields) =>
      applyChange(() =>
        phone.pushService.deliver(buildPushForAlert(alert, fields)),
      ),
  };
}

export async function renderAlertDetail(alertFields, options) {
  const alert = buildAlert(alertFields);
  const context = await renderOpenAlerts({ alerts: [alert], ...options });
  await context.user.press(getRow(alert.id));
  await advanceClock();
  return context;
}

export function getRow(alertId) {
  return screen.getByTestId(`alert-row-${alertId}`);
}

export function getRowText(alertId, text) {
  return within(getRow(alertId)).getByText(text);
}

export function getListedIds() {
  return screen
    .queryAllByTestId(/^alert-row-/)
    .map(row => row.props.testID.replace('alert-row-', ''));
}

export async function runRowAction(alertId, actionName) {
  await fireEvent(getRow(alertId), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await advanceClock();
}

/** Drags the gesture `testId` by `translation` and keeps the finger down. */
export async function startDrag(testId, translation) {
  const gesture = createGestureController(testId);
  await applyChange(() => gesture.begin());
  await applyChange(() => gesture.activate());
  await applyChange(() => gesture.update(translation));

  async function finishDrag(emitLastEvent) {
    await applyChange(emitLastEvent);
    await advanceClock(DRAG_SETTLE_MS);
  }

  return {
    release: () => finishDrag(() => gesture.end(translation)),
    cancel: () => finishDrag(() => gesture.cancel(translation)),
  };
}
