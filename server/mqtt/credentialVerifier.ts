import type { ServerContext } from '../context';
import { createBatchQueue } from '../database/batchQueue';
import { hashSecret } from '../secrets';
import { findCredentialsByUsername } from './credentialRepository';
import type { ControllerIdentity } from './drivers/driver';

/** Resolves with null for an unknown username or a wrong password. Rejects when the database is unreachable. */
type CredentialVerifier = (username: string, password: string) => Promise<ControllerIdentity | null>;

/** The lookups are batched: when every controller reconnects at once, they use one pooled connection, not all. */
export function createCredentialVerifier({ database, controllerConnections }: ServerContext): CredentialVerifier {
  const lookups = createBatchQueue((usernames: string[]) => findCredentialsByUsername(database, usernames));

  return async function verifyCredential(username, password): Promise<ControllerIdentity | null> {
    // PostgreSQL refuses U+0000, which would fail the whole batch.
    if (username.includes('\0')) return null;
    const revocationCount = controllerConnections.getRevocationCount();
    const credential = (await lookups.addItems([username])).get(username);
    if (credential?.passwordHash !== hashSecret(password)) return null;
    const mayBeRevoked = controllerConnections.getRevocationCount() !== revocationCount;
    return mayBeRevoked ? verifyCredential(username, password) : credential;
  };
}
