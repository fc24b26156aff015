import { randomUUID } from 'node:crypto';

import {
  CURSOR_START,
  type PullReply,
  type PushResult,
} from '@camper/domain/sync';

export interface Change {
  entity: string;
  record: { id: string; [field: string]: unknown };
  baseRev?: string;
}

/** The HTTP contract as a client sees it, holding one token or none. */
export function clientOf(url: string, token?: string) {
  async function call(method: string, path: string, body?: object) {
    const isJson = body !== undefined && !ArrayBuffer.isView(body);
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && {
          'content-type': isJson ? 'application/json' : 'image/jpeg',
        }),
      },
      body: isJson ? JSON.stringify(body) : (body as BodyInit | undefined),
    });
    const { status, headers } = response;
    const bytes = Buffer.from(await response.arrayBuffer());
    const hasJson = headers.get('content-type')?.includes('json');
    const json = hasJson ? JSON.parse(bytes.toString()) : undefined;
    return { status, headers, bytes, json };
  }

  /** The JSON of a call that must succeed. */
  async function ok(method: string, path: string, body?: object) {
    const { status, json, bytes } = await call(method, path, body);
    if (status >= 300) throw new Error(`${method} ${path}: ${status} ${bytes}`);
    return json;
  }

  async function push(...changes: Change[]): Promise<PushResult[]> {
    return (await ok('POST', '/sync', { batchId: randomUUID(), changes }))
      .results;
  }

  function page(since: string, tripId?: string): Promise<PullReply> {
    const query = new URLSearchParams({ since, ...(tripId && { tripId }) });
    return ok('GET', `/sync?${query}`);
  }

  /** Follows the pages to their end. */
  async function pull(since = CURSOR_START, tripId?: string) {
    const changes: Change[] = [];
    let reply: PullReply;
    let wasReset = false;
    do {
      reply = await page(since, tripId);
      changes.push(...(reply.changes as Change[]));
      wasReset ||= Boolean(reply.reset);
      since = reply.next;
    } while (reply.hasMore);
    const records = changes.map(({ record }) => record);
    return {
      changes,
      records,
      ids: records.map(({ id }) => id),
      next: since,
      wasReset,
    };
  }

  return { url, token, call, ok, push, page, pull };
}

export type Client = ReturnType<typeof clientOf>;

export async function newDevice(url: string) {
  const { userId, deviceId, token } = await clientOf(url).ok(
    'POST',
    '/devices'
  );
  return { ...clientOf(url, token), userId, deviceId };
}

export type TestDevice = Awaited<ReturnType<typeof newDevice>>;

/** Merges the device's logbook into that of `target`. */
export async function link(device: Client, target: Client) {
  const { code } = await target.ok('POST', '/devices/link-code');
  return device.ok('POST', '/devices/link', { code });
}

export async function secondDeviceOf(first: Client): Promise<TestDevice> {
  const device = await newDevice(first.url);
  return { ...device, ...(await link(device, first)) };
}

/** Shares a trip with a new device. `member` holds that device's member token. */
export async function invite(owner: Client, tripId: string) {
  const { shareId, code } = await owner.ok('POST', '/shares', { tripId });
  const device = await newDevice(owner.url);
  const { memberToken } = await device.ok('POST', '/shares/join', { code });
  const member = clientOf(owner.url, memberToken);
  const path = `/shares/${shareId}/members/${device.userId}`;
  return { shareId, code, device, member, path };
}
