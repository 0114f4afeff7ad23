import {once} from 'node:events';
import {createServer, type RequestListener} from 'node:http';
import {isIPv6, type AddressInfo} from 'node:net';

import {SECOND_MS} from '@lidwell/core';

// Longer than the 60 s idle timeout of common proxies, so that a proxy never reuses a closing connection.
const KEEP_ALIVE_TIMEOUT_MS = 65 * SECOND_MS;
const SHUTDOWN_TIMEOUT_MS = 10 * SECOND_MS;
const WILDCARD_ADDRESSES = ['::', '0.0.0.0'];

type HttpServer = {url: string; port: number; stop(): Promise<void>};

const formatUrl = ({address, port}: AddressInfo): string => {
  const host = WILDCARD_ADDRESSES.includes(address) ? '127.0.0.1' : address;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
};

export const startHttpServer = async (
  listener: RequestListener,
  port: number,
  host?: string,
): Promise<HttpServer> => {
  const server = createServer(
    {keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS},
    listener,
  );
  await once(server.listen(port, host), 'listening');
  const address = server.address() as AddressInfo;
  return {
    url: formatUrl(address),
    port: address.port,
    stop: async () => {
      const timer = setTimeout(
        () => server.closeAllConnections(),
        SHUTDOWN_TIMEOUT_MS,
      );
      await once(server.close(), 'close');
      clearTimeout(timer);
    },
  };
};
