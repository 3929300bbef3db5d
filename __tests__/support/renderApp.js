import { render, userEvent } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createFakeCamera } from '../../dev/fakes/createFakeCamera';
import { FakeShimmer } from '../../dev/fakes/FakeShimmer';
import { App } from '../../src/App';

const FRAME = { x: 0, y: 0, width: 390, height: 844 };
const DEFAULT_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

function rethrowError(error) {
  throw error;
}

/** Renders `element` with the safe area that a phone would report. */
export function renderOnPhone(element, insets) {
  const metrics = { frame: FRAME, insets: { ...DEFAULT_INSETS, ...insets } };
  return render(
    <SafeAreaProvider initialMetrics={metrics}>{element}</SafeAreaProvider>,
  );
}

export async function renderApp({
  application,
  phone,
  insets,
  camera = createFakeCamera(),
  Shimmer = FakeShimmer,
  onError = rethrowError,
}) {
  await renderOnPhone(
    <App
      application={application}
      QrCamera={camera.QrCamera}
      cameraPermission={phone.cameraPermission}
      Shimmer={Shimmer}
      haptics={phone.haptics}
      onError={onError}
    />,
    insets,
  );
  return { user: userEvent.setup(), camera };
}
