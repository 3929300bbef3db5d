import { createRoot } from 'react-dom/client';
import { PreviewPage } from './panel/PreviewPage';
import { PhoneScreen } from './phone/PhoneScreen';
import { startSimulator } from './phone/startSimulator';

const root = createRoot(document.getElementById('root'));
const query = new URLSearchParams(window.location.search);

async function renderPhoneScreen() {
  const { simulator, controls } = await startSimulator({
    platform: query.get('platform') === 'ios' ? 'ios' : 'android',
    shouldPair: query.get('paired') !== 'false',
  });
  root.render(
    <PhoneScreen
      simulator={simulator}
      hasSystemUi={query.get('frame') === 'screen'}
    />,
  );
  window.devControls = controls;
  window.parent.devControls = controls;
}

// The preview page embeds this document again, with frame=screen, as the phone's display.
if (['off', 'screen'].includes(query.get('frame'))) {
  renderPhoneScreen();
} else {
  root.render(<PreviewPage />);
}
