import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { registerCleanup } from './testCleanup';

export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'pagebell-'));
  registerCleanup(() => rmSync(directory, { recursive: true }));
  return directory;
}
