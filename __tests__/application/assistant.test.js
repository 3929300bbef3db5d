import { advanceTime, startApplication } from '../support/startApplication';

jest.useFakeTimers();

const ROUTE = 'POST /assistant';

test.each([
  ['answered', { status: 200, body: { text: 'The disk filled up.' } }],
  ['notEnabled', { status: 404, body: '<html></html>', isHtml: true }],
  ['notEnabled', { status: 501, body: { error: 'no_assistant' } }],
  ['failed', { status: 500 }],
  ['failed', { status: 200, body: { text: ' ' } }],
])('ends as %s for %j', async (expectedStatus, response) => {
  const { application, server, getState } = await startApplication();
  server.stubResponse(ROUTE, response);

  await application.askAssistant('a-1');

  expect(getState().assistant.status).toBe(expectedStatus);
});

test('aborts the request when the sheet closes', async () => {
  const { application, server, getState } = await startApplication();
  const releaseReply = server.deferNextReply(ROUTE);
  application.askAssistant('a-1');
  await advanceTime();

  application.closeAssistant();
  releaseReply();
  await advanceTime();

  expect(server.requests[0].signal.aborted).toBe(true);
  expect(getState().assistant).toBeNull();
});

test('asks once for an alert that it has an answer for', async () => {
  const { application, server } = await startApplication();
  await application.askAssistant('a-1');
  application.closeAssistant();

  await application.askAssistant('a-1');

  expect(server.getRoutes()).toEqual([ROUTE]);
});

test('writes no answer to storage', async () => {
  const { application, phone, getState } = await startApplication();

  await application.askAssistant('a-1');
  await advanceTime();

  const storedText = JSON.stringify(phone.storage.getEntries());
  expect(storedText).not.toContain(getState().assistant.text);
});
