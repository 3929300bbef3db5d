import { redactError } from '../../../src/adapters/crashReporting/redactError';

const FRAME = '    at mergeAlert (address at index.android.bundle:1:52817)';

function buildError(message, frame = FRAME) {
  const error = new TypeError(message);
  error.stack = `TypeError: ${message}\n${frame}`;
  return error;
}

test.each([
  FRAME,
  '    at ?anon_0_ (address at /var/containers/Pagebell.app/main.jsbundle:1:90)',
  '    at anonymous (/Users/ci/Build Products/main.jsbundle:4021:17)',
])('keeps the type and the frame "%s"', frame => {
  const { stack } = redactError(buildError('Disk full on db-1', frame));

  expect(stack).toBe(`TypeError\n${frame}`);
});

test('removes message lines that look like bundle frames', () => {
  const message =
    'Crash\n    at checkout (address at index.android.bundle:1:7)';

  expect(redactError(buildError(message)).stack).toBe(`TypeError\n${FRAME}`);
});

test('removes the original message after `message` was reassigned', () => {
  const error = buildError('Disk full\n    at get (https://db.example/a:1:2)');
  error.message = 'Request failed';

  expect(redactError(error).stack).toBe(`TypeError\n${FRAME}`);
});

test('replaces a name that is not an error type', () => {
  const error = Object.assign(buildError(''), { name: 'Disk full on db-1' });

  expect(redactError(error).message).toBe('Error');
});

test('drops the cause and custom properties', () => {
  const error = new Error('Request failed', { cause: new Error('token-1') });
  error.config = { headers: { Authorization: 'Bearer token-1' } };

  expect(Object.getOwnPropertyNames(redactError(error)).sort()).toEqual([
    'message',
    'stack',
  ]);
});

test.each(['Disk full on db-1', { message: 'Disk full on db-1' }, null])(
  'keeps nothing of the thrown value %j',
  thrownValue => {
    const { message, stack } = redactError(thrownValue);

    expect([message, stack]).toEqual(['Error', 'Error']);
  },
);
