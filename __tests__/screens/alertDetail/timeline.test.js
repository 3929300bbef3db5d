import { screen } from '@testing-library/react-native';
import { applyChange, renderAlertDetail } from '../../support/alertScreens';
import { OTHER_USER_NAME } from '../../support/fixtures';

jest.useFakeTimers();

function renderTimeline(eventCount) {
  const events = Array.from({ length: eventCount }, (_, index) => ({
    type: 'note',
    note: `Step ${index + 1}`,
    at: new Date(index * 1000).toISOString(),
  }));
  return renderAlertDetail({ events });
}

async function renderUnavailableTimeline() {
  let restoreRequests;
  const context = await renderAlertDetail(
    {},
    {
      configure({ server }) {
        restoreRequests = server.failRequests('GET /alerts/a-1');
      },
    },
  );
  return { ...context, restoreRequests };
}

function getShownNotes() {
  return screen.getAllByText(/^Step/).flatMap(note => note.children);
}

test('adds a teammate’s action to the timeline as it happens', async () => {
  const { server } = await renderAlertDetail();

  await applyChange(() => server.applyRemoteAction('a-1', 'acknowledge'));

  expect(screen.getByTestId('timeline')).toHaveTextContent(
    new RegExp(`Acknowledged.*${OTHER_USER_NAME}`),
  );
});

test('says when the timeline cannot be loaded', async () => {
  await renderUnavailableTimeline();

  expect(screen.getByText('Timeline unavailable')).toBeOnTheScreen();
});

test('loads an unavailable timeline on Retry', async () => {
  const { pressButton, restoreRequests } = await renderUnavailableTimeline();
  restoreRequests();

  await pressButton('Retry');

  expect(screen.getByTestId('timeline')).toHaveTextContent(/Triggered/);
});

test('shows a timeline of eight events in full', async () => {
  await renderTimeline(8);

  expect(getShownNotes()).toHaveLength(8);
});

test('collapses a longer timeline to its latest events', async () => {
  await renderTimeline(9);

  expect(getShownNotes()).toEqual([
    'Step 5',
    'Step 6',
    'Step 7',
    'Step 8',
    'Step 9',
  ]);
});

test('expands a collapsed timeline', async () => {
  const { pressButton } = await renderTimeline(9);

  await pressButton('Show all 9 events');

  expect(getShownNotes()).toHaveLength(9);
});
