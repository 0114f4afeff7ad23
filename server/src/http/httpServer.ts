import {once} from 'node:events';
import {createServer, type RequestListener, type Server} from 'node:http';
import {isIPv6, type AddressInfo} from 'node:net';

import {SECOND_MS} from '@lidwell/core';

// Longer than the 60 s idle timeout of common proxies, so that a proxy never reuses a closing connection.
const KEEP_ALIVE_TIMEOUT_MS = 65 * SECOND_MS;
const SHUTDOWN_TIMEOUT_MS = 10 * SECOND_MS;
const IDLE_CHECK_INTERVAL_MS = 100;
const WILDCARD_ADDRESSES = ['::', '0.0.0.0'];

type HttpServer = {url: string; port: number; stop(): Promise<void>};

const formatUrl = ({address, port}: AddressInfo): string => {
  const host = WILDCARD_ADDRESSES.includes(address) ? '127.0.0.1' : address;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
};

/** Lets the requests in progress finish, for at most `SHUTDOWN_TIMEOUT_MS`. */
const closeServer = async (server: Server): Promise<void> => {
  // `close` alone keeps a connection alive if it was busy at the time of the call.
  const idleTimer = setInterval(
    () => server.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS,
  );
  const deadlineTimer = setTimeout(
    () => server.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS,
  );
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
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
    stop: () => closeServer(server),
  };
};
