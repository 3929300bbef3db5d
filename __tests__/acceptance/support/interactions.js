import { act, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

const SWIPE_TRANSLATIONS = { left: -160, right: 160 };

export function findButton(name) {
  return screen.findByRole('button', { name });
}

export function findRow(alertId) {
  return screen.findByTestId(`alert-row-${alertId}`);
}

export async function findRowText(alertId, text) {
  return within(await findRow(alertId)).findByText(text);
}

export async function swipeRow(alertId, direction) {
  const translationX = SWIPE_TRANSLATIONS[direction];
  await findRow(alertId);
  await act(() =>
    fireGestureHandler(getByGestureTestId(`alert-swipe-${alertId}`), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX },
    ]),
  );
}

export async function pullToRefresh() {
  const { refreshControl } = screen.getByTestId('open-alert-list').props;
  await act(() => refreshControl.props.onRefresh());
}
