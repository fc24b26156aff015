import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';

const SLICE_BYTES = 5000;

/** A way to a server on loopback that carries so many bytes a second in each direction. */
export async function slowLink(serverUrl, bytesPerSecond) {
  async function* throttled(source) {
    for await (const bytes of source) {
      for (let from = 0; from < bytes.length; from += SLICE_BYTES) {
        const slice = bytes.subarray(from, from + SLICE_BYTES);
        await sleep((slice.length / bytesPerSecond) * 1000);
        yield slice;
      }
    }
  }
  const proxy = createServer({ allowHalfOpen: true }, (client) => {
    const server = connect({
      host: '127.0.0.1',
      port: new URL(serverUrl).port,
      allowHalfOpen: true,
    });
    pipeline(client, throttled, server).catch(() => {});
    pipeline(server, throttled, client).catch(() => {});
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    close: () => proxy.close(),
  };
}
