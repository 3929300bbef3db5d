import { readRecords, writeTag } from '../storage/records';

function isSameConnection(left, right) {
  return left.serverUrl === right.serverUrl && left.deviceId === right.deviceId;
}

/**
 * Reads the keychain and the small records, and returns the phase that they
 * imply. A read error is 'unreadable', never 'unpaired', and still yields a
 * `deviceId` if either store could be read.
 */
export async function readStoredConnection({ keychain, storage }) {
  const [keychainRead, storageRead] = await Promise.allSettled([
    keychain.readConnection(),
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
    : { phase: 'unpaired' };
}

export async function writeStoredConnection(
  { keychain, storage },
  { connection, records },
) {
  await storage.clear();
  await writeTag(storage, connection, records);
  await keychain.writeConnection(connection);
}

/** If one store cannot be erased, the next launch finds the mismatch. */
export async function eraseStoredConnection({ keychain, storage }) {
  await Promise.allSettled([keychain.clearConnection(), storage.clear()]);
}
