import { identitySchema, membershipSchema } from '@camper/domain/sync';

import type { CallOptions } from '@/shared/api';

import { sharesOf } from './channels';
import { checked, isUnauthorized, SyncRefusal } from './errors';
import type { SyncParts } from './parts';
import { beginResetOfAll } from './reset';
import {
  type Account,
  accounts,
  changeSettings,
  settingsOf,
  valueIn,
} from './state';

/** This device on its server. `options` carry the device token. */
export interface Connection {
  account: Account;
  options: CallOptions;
}

// With the device's id in the key, no token can ever be sent to another server.
const deviceKey = (deviceId: string) => `device.${deviceId}`;
export const memberKey = ({ deviceId }: Account, shareId: string) =>
  `member.${deviceId}.${shareId}`;

export function serverUrlOf({
  logbook,
  defaultServerUrl,
}: SyncParts): string | undefined {
  return settingsOf(logbook.store).serverUrl ?? defaultServerUrl;
}

function requireServerUrl(parts: SyncParts): string {
  const url = serverUrlOf(parts);
  if (!url) throw new SyncRefusal('noServer');
  return url;
}

export function accountOf(parts: SyncParts): Account | undefined {
  return valueIn(parts.logbook.store, accounts, serverUrlOf(parts) ?? '');
}

/** What another identity's logbook held says nothing about this one's. */
function adopt(
  { logbook: { store } }: SyncParts,
  account: Account,
  sharesUnchecked: boolean
) {
  return store.transact(async (tx) => {
    (await tx.open(accounts)).put({ record: account });
    await beginResetOfAll(tx, store);
    await changeSettings(tx, { deviceId: account.deviceId, sharesUnchecked });
  });
}

export async function forgetTokens(
  parts: SyncParts,
  account: Account
): Promise<void> {
  await parts.secrets.remove(deviceKey(account.deviceId));
  for (const { shareId } of sharesOf(parts.logbook.store).values())
    await parts.secrets.remove(memberKey(account, shareId));
}

/** Takes a new identity, with an empty logbook on the server. */
export async function register(parts: SyncParts): Promise<Connection> {
  const { api, secrets, platform } = parts;
  const baseUrl = requireServerUrl(parts);
  const former = accountOf(parts);
  const { token, ...ids } = await checked(
    identitySchema,
    api.registerDevice({ platform }, { baseUrl })
  );
  const account = { id: baseUrl, ...ids };
  await secrets.set(deviceKey(account.deviceId), token);
  await adopt(parts, account, false);
  if (former) await forgetTokens(parts, former);
  return { account, options: { baseUrl, token } };
}

/** `undefined` while the device has no identity, or no token for it. It changes nothing. */
export async function storedConnection(
  parts: SyncParts
): Promise<Connection | undefined> {
  const account = accountOf(parts);
  const token =
    account && (await parts.secrets.get(deviceKey(account.deviceId)));
  return account && token
    ? { account, options: { baseUrl: account.id, token } }
    : undefined;
}

/** Registers the device if this server has never seen it. */
export async function connect(parts: SyncParts): Promise<Connection> {
  if (!accountOf(parts)) return register(parts);
  const connection = await storedConnection(parts);
  // A phone's backup restores the records, but never the keychain's tokens.
  if (!connection) throw new SyncRefusal('needsRejoin');
  if (settingsOf(parts.logbook.store).deviceId !== connection.account.deviceId)
    await adopt(parts, connection.account, true);
  return connection;
}

export const lostIdentity = (error: unknown): boolean =>
  isUnauthorized(error) ||
  (error instanceof SyncRefusal && error.problem === 'needsRejoin');

/** Joins by code, or by id as a member already, and keeps the member token. */
export async function fetchMemberToken(
  { api, secrets }: SyncParts,
  { account, options }: Connection,
  invitation: { code: string } | { shareId: string }
) {
  const membership = await checked(
    membershipSchema,
    api.joinShare(invitation, options)
  );
  await secrets.set(
    memberKey(account, membership.shareId),
    membership.memberToken
  );
  return membership;
}
