import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { runDevProcess, startDevProcess } from './support/devProcess.mjs';

const INVALID_INVOCATIONS = [
  ['an unknown option', ['--prot', '1'], /Unknown option '--prot'/],
  ['an option without its value', ['--port'], /--port.* missing/],
  ['a port that is not a number', ['--port', 'abc'], /--port must be/],
  ['a port out of range', ['--port', '70000'], /--port must be/],
  ['a negative port', ['--port', '-1'], /--port/],
  [
    'a missing alerts file',
    ['--port', '0', '--alerts', 'absent.json'],
    /Cannot load alerts from absent\.json/,
  ],
  [
    'an alerts file that is not JSON',
    ['--port', '0', '--alerts', import.meta.filename],
    /Cannot load alerts from/,
  ],
];

function assertOneLineError({ status, stdout, stderr }, expectedPattern) {
  assert.equal(status, 1);
  assert.equal(stdout, '');
  assert.match(stderr, /^.+\n$/);
  assert.match(stderr, expectedPattern);
}

for (const [description, args, expectedPattern] of INVALID_INVOCATIONS) {
  test(`reports ${description} in one line`, () => {
    assertOneLineError(runDevProcess(args), expectedPattern);
  });
}

test('reports a port in use in one line', async context => {
  const listener = createServer().listen(0, '127.0.0.1');
  context.after(() => listener.close());
  await once(listener, 'listening');

  const result = runDevProcess(['--port', String(listener.address().port)]);

  assertOneLineError(result, /^Port \d+ is in use/);
});

test('stops the preview and the dev server on Ctrl-C', async () => {
  const { url, stop } = await startDevProcess();
  const { httpUrl } = await (await fetch(`${url}/config.json`)).json();

  await stop();

  await assert.rejects(fetch(url));
  await assert.rejects(fetch(httpUrl));
});
