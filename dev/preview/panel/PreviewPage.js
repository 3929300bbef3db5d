import { usePolledValue } from '../usePolledValue';
import { ControlPanel } from './ControlPanel';
import { NotificationTray } from './NotificationTray';
import { PageHeader } from './PageHeader';
import { PhoneFrame } from './PhoneFrame';

export function PreviewPage() {
  // The embedded document publishes devControls once the app has launched.
  const state = usePolledValue(() => window.devControls?.getPanelState());
  const controls = window.devControls;

  return (
    <div className="page" data-color-scheme={state?.colorScheme}>
      <PhoneFrame isRinging={state?.isRinging} />
      <main className="panel">
        {state && (
          <>
            <PageHeader controls={controls} state={state} />
            <ControlPanel controls={controls} state={state} />
            <NotificationTray controls={controls} state={state} />
          </>
        )}
      </main>
    </div>
  );
}
