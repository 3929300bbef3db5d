import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { ROOT_DIRECTORY } from './projectFiles';

function populateProject(directory, firebasePaths) {
  for (const path of ['package.json', 'react-native.config.js']) {
    fs.copyFileSync(join(ROOT_DIRECTORY, path), join(directory, path));
  }
  fs.symlinkSync(
    join(ROOT_DIRECTORY, 'node_modules'),
    join(directory, 'node_modules'),
    'junction',
  );
  for (const path of firebasePaths) {
    fs.mkdirSync(join(directory, dirname(path)), { recursive: true });
    fs.writeFileSync(join(directory, path), '');
  }
}

/**
 * Runs `react-native config` in a temporary project whose only Firebase files
 * are `firebasePaths`. Returns the linked package names of each platform.
 */
export function listLinkedPackages(firebasePaths) {
  const directory = fs.mkdtempSync(join(tmpdir(), 'pagebell-autolinking-'));
  try {
    populateProject(directory, firebasePaths);
    const output = execFileSync(
      process.execPath,
      ['node_modules/react-native/cli.js', 'config'],
      { cwd: directory },
    );
    const dependencies = Object.values(JSON.parse(output).dependencies);
    const listNames = platform =>
      dependencies
        .filter(({ platforms }) => platforms[platform])
        .map(({ name }) => name);
    return { android: listNames('android'), ios: listNames('ios') };
  } finally {
    fs.rmSync(directory, { recursive: true });
  }
}
