import { screen, waitFor, within } from '@testing-library/react-native';
import {
  findButton,
  findRow,
  findRowText,
  swipeRow,
} from './support/interactions';
import { startPairedApp } from './support/startApp';

function startWithAlert(status) {
  return startPairedApp({
    alerts: [{ id: 'disk', title: 'Disk full', status }],
  });
}

describe('swiping to acknowledge', () => {
  test('changes the chip', async () => {
    await startWithAlert('triggered');

    await swipeRow('disk', 'right');
    await screen.findByText('Alert acknowledged');

    expect(await findRowText('disk', 'Acknowledged')).toBeOnTheScreen();
  });

  test('puts the responder in the timeline on the server', async () => {
    const { server } = await startWithAlert('triggered');

    await swipeRow('disk', 'right');
    await screen.findByText('Alert acknowledged');

    expect(server.alertStore.getDetail('disk').events).toMatchObject([
      { type: 'triggered' },
      { type: 'acknowledged', actor: 'Dev Responder' },
    ]);
  });
});

describe('resolving with a note', () => {
  async function resolveWithNote(note) {
    const { user } = await startWithAlert('acknowledged');
    await swipeRow('disk', 'left');
    await user.type(await screen.findByLabelText(/^Note/), note);
    await user.press(await findButton('Resolve'));
    await screen.findByText('Alert resolved');
    return { user };
  }

  test('moves the alert from the open to the closed list', async () => {
    const { user } = await resolveWithNote('Rotated logs');
    expect(await screen.findByText('No open alerts')).toBeOnTheScreen();

    await user.press(screen.getByText('Closed'));

    expect(await findRowText('disk', 'Resolved')).toBeOnTheScreen();
  });

  test('shows the note in the timeline', async () => {
    const { user } = await resolveWithNote('Rotated logs');

    await user.press(screen.getByText('Closed'));
    await user.press(await findRow('disk'));

    const timeline = within(await screen.findByTestId('timeline'));
    expect(await timeline.findByText('Rotated logs')).toBeOnTheScreen();
  });
});

describe('acknowledging in airplane mode', () => {
  async function acknowledgeOffline() {
    const app = await startWithAlert('triggered');
    app.phone.network.setOnline(false);
    await swipeRow('disk', 'right');
    await findRowText('disk', 'Not sent yet');
    return app;
  }

  test('shows the change on the phone only', async () => {
    const { server } = await acknowledgeOffline();

    expect(await findRowText('disk', 'Acknowledged')).toBeOnTheScreen();
    expect(server.alertStore.getDetail('disk').alert.status).toBe('triggered');
  });

  test('reaches the server after reconnecting', async () => {
    const { server, phone } = await acknowledgeOffline();

    phone.network.setOnline(true);
    await waitFor(() =>
      expect(screen.queryByText('Not sent yet')).not.toBeOnTheScreen(),
    );

    expect(server.alertStore.getDetail('disk').alert.status).toBe(
      'acknowledged',
    );
  });
});

describe('acknowledging an alert that someone else has resolved', () => {
  async function acknowledgeStaleAlert() {
    const { server, user } = await startWithAlert('triggered');
    await user.press(await findRow('disk'));
    await screen.findByTestId('timeline');
    await server.controls.applyRemoteAction({
      action: 'resolve',
      shouldNotify: false,
    });
    await user.press(await findButton('Acknowledge'));
  }

  test('says who handled it', async () => {
    await acknowledgeStaleAlert();

    expect(
      await screen.findByText('Already handled by Dev Teammate'),
    ).toBeOnTheScreen();
  });

  test('shows the alert as resolved', async () => {
    await acknowledgeStaleAlert();

    await findButton('Ask AI');

    const detail = screen.getByTestId('alert-detail');
    expect(detail).toHaveTextContent(/Resolved.*Disk full/);
    expect(detail).not.toHaveTextContent(/Acknowledged/);
  });
});
