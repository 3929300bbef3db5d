import { readRecords, writeTag } from '../storage/records';

// A keystore can stop responding, and a push must not wait for it forever.
const KEYCHAIN_TIMEOUT_MS = 10_000;

function readKeychain(keychain) {
  return new Promise((resolve, reject) => {
    const timerId = setTimeout(reject, KEYCHAIN_TIMEOUT_MS);
    keychain
      .readConnection()
      .then(resolve, reject)
      .finally(() => clearTimeout(timerId));
  });
}

function isSameConnection(left, right) {
  return left.serverUrl === right.serverUrl && left.deviceId === right.deviceId;
}

/**
 * Reads the keychain and the small records, and returns the phase that they
 * imply. A read error is 'unreadable', never 'unpaired', and still yields a
 * `deviceId` if either store could be read. 'unpaired' comes with `records`
 * when the keychain has lost their connection.
 */
export async function readStoredConnection({ keychain, storage }) {
  const [keychainRead, storageRead] = await Promise.allSettled([
    readKeychain(keychain),
    readRecords(storage),
  ]);
  const connection = keychainRead.value ?? null;
  if (storageRead.status === 'rejected') {
    return { phase: 'unreadable', connection, deviceId: connection?.deviceId };
  }
  const { tag, ...stored } = storageRead.value;
  // The iOS keychain survives an uninstall, so an entry without a tag is stale.
  if (!tag) {
    return { phase: 'unpaired' };
  }
  const session = { ...stored, connection, deviceId: tag.deviceId };
  if (keychainRead.status === 'rejected') {
    return { ...session, phase: 'unreadable' };
  }
  return connection && isSameConnection(connection, tag)
    ? { ...session, phase: 'paired' }
    : { phase: 'unpaired', records: stored.records };
}

export async function writeStoredConnection(
  { keychain, storage },
  { connection, records },
) {
  try {
    await storage.clear();
    await writeTag(storage, connection, records);
    await keychain.writeConnection(connection);
  } catch (error) {
    await eraseStoredConnection({ keychain, storage });
    throw error;
  }
}

/** If one store cannot be erased, the next launch finds the mismatch. */
export async function eraseStoredConnection({ keychain, storage }) {
  await Promise.allSettled([keychain.clearConnection(), storage.clear()]);
}
