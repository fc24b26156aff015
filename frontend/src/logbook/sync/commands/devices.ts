import {
  deviceSchema,
  identitySchema,
  linkCodeSchema,
  readLinkCode,
} from '@camper/domain/sync';
import { z } from 'zod';

import { forgetTokens, register, serverUrlOf } from '../account';
import { sharesOf } from '../channels';
import { checked, SyncRefusal } from '../errors';
import { beginReset } from '../reset';
import { setShare } from '../shareState';
import { accounts, changeSettings, OWN_HOME, settingsOf } from '../state';
import type { CommandParts } from './commandParts';

const healthSchema = z.object({ status: z.literal('ok') });
const FRESH_START = { needsRejoin: false, syncFailures: 0 };

export function deviceCommands({
  parts,
  runner,
  command,
  query,
}: CommandParts) {
  const {
    api,
    logbook: { store },
  } = parts;

  async function changeAndSync(change: Parameters<typeof runner.save>[0]) {
    await runner.save(change);
    runner.activity.setState({ problem: undefined, photoProblem: undefined });
    void runner.syncRecords();
  }

  return {
    setDeviceSync: (deviceSync: boolean) =>
      changeAndSync({ deviceSync, syncFailures: 0 }),

    /** `undefined` goes back to the app's own address. Each server gets an identity of its own. */
    async setServerUrl(serverUrl: string | undefined) {
      if ((serverUrl ?? parts.defaultServerUrl) === serverUrlOf(parts)) return;
      // A mistyped address must not cut the device off from its logbook.
      if (serverUrl)
        await checked(healthSchema, api.getHealth({ baseUrl: serverUrl }));
      await changeAndSync({
        ...FRESH_START,
        serverUrl,
        lastSyncAt: undefined,
        sharesUnchecked: true,
      });
    },

    listDevices: () =>
      query(({ options }) =>
        checked(deviceSchema.array(), api.listDevices(options))
      ),

    createLinkCode: () =>
      query(({ options }) =>
        checked(linkCodeSchema, api.createLinkCode(options))
      ),

    /** Merges this device's logbook with the one that the code opens, and turns device sync on. */
    linkDevice: (typed: string) =>
      command(async () => {
        const code = readLinkCode(typed);
        if (!code) throw new SyncRefusal('codeNotValid');
        await runner.withDevice(async ({ account, options }) => {
          const { userId } = await checked(
            identitySchema,
            api.linkDevice({ code }, options)
          );
          await store.transact(async (tx) => {
            (await tx.open(accounts)).put({ record: { ...account, userId } });
            await beginReset(tx, OWN_HOME);
            await changeSettings(tx, { ...FRESH_START, deviceSync: true });
          });
        }, true);
      }),

    /** After a 401: sends all that this device holds to a new logbook. */
    startAnew: () =>
      command(async () => {
        if (settingsOf(store).needsRejoin) await register(parts);
        await runner.save(FRESH_START);
      }),

    /** A device keeps its records when it is unlinked. The last one takes the server's copy with it. */
    unlinkDevice: (deviceId: string) =>
      command(() =>
        runner.withDevice(async ({ account, options }) => {
          await api.unlinkDevice(deviceId, options);
          if (deviceId !== account.deviceId) return;
          await forgetTokens(parts, account);
          await store.transact(async (tx) => {
            (await tx.open(accounts)).drop(account.id);
            for (const share of sharesOf(store).values()) {
              const ended = { ...share, ended: true, leaving: false };
              await setShare(
                tx,
                share.id,
                share.role === 'member' ? ended : undefined
              );
            }
            await changeSettings(tx, {
              ...FRESH_START,
              deviceSync: false,
              lastSyncAt: undefined,
            });
          });
        })
      ),
  };
}
