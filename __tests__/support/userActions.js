import { screen } from '@testing-library/react-native';
import { advanceClock, applyChange } from './alertScreens';

export async function pressByRole(user, role, name) {
  await user.press(screen.getByRole(role, { name }));
  await advanceClock();
}

/** Finds the tab by its text, because its role differs between the platforms. */
export async function openTab(user, title) {
  await user.press(screen.getByText(title));
  await advanceClock();
}

/** Leaves the app, applies `change`, and returns to the app. */
export async function changeSystemSetting(phone, change) {
  await applyChange(() => phone.appState.setForeground(false));
  change();
  await applyChange(() => phone.appState.setForeground(true));
}
