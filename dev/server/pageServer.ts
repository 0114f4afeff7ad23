import {mkdtemp, rm} from 'node:fs/promises';
import type {AddressInfo} from 'node:net';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import type {Plugin, PreviewServer, ViteDevServer} from 'vite';

import type {BenchBackend} from './benchBackend';
import {API_PATH, CONTROL_PATH} from './benchProtocol';
import {createControlApp} from './controlApp';

const configFile = join(__dirname, '../browser/vite.config.mts');

export type PageBuild = {directory: string; remove: () => Promise<void>};

export type PageOptions = {
  /** Defaults to a free port. */
  pagePort?: number;
  /** Serves this output of `buildPage` in place of the source files. */
  buildDirectory?: string;
};

/** Builds the bench page for production, into a new temporary directory. */
export const buildPage = async (): Promise<PageBuild> => {
  // Vite is an ES module, and this file runs as CommonJS.
  const {build} = await import('vite');
  const directory = await mkdtemp(join(tmpdir(), 'lidwell-bench-'));
  const remove = () => rm(directory, {recursive: true, force: true});
  try {
    await build({configFile, build: {outDir: directory, emptyOutDir: false}});
  } catch (error) {
    await remove();
    throw error;
  }
  return {directory, remove};
};

/** Serves the bench page, its control routes and a proxy to the API, on loopback. */
export const startPageServer = async (
  backend: BenchBackend,
  {pagePort = 0, buildDirectory}: PageOptions,
): Promise<{url: string; stop: () => Promise<void>}> => {
  const {createServer, preview} = await import('vite');
  const controlApp = createControlApp(backend);
  const mountControlApp = ({middlewares}: ViteDevServer | PreviewServer) => {
    middlewares.use(CONTROL_PATH, controlApp);
  };
  const plugins: Plugin[] = [
    {
      name: 'bench-controls',
      configureServer: mountControlApp,
      configurePreviewServer: mountControlApp,
    },
  ];
  const serverOptions = {
    host: '127.0.0.1',
    port: pagePort,
    strictPort: true,
    cors: false,
    proxy: {
      [`${API_PATH}/`]: {
        target: backend.apiUrl,
        rewrite: (path: string) => path.slice(API_PATH.length),
      },
    },
  };

  const startSourceServer = async () => {
    const server = await createServer({
      configFile,
      plugins,
      server: serverOptions,
    });
    return server.listen().catch(async (error: unknown) => {
      await server.close();
      throw error;
    });
  };
  const server = buildDirectory
    ? await preview({
        configFile,
        plugins,
        preview: serverOptions,
        build: {outDir: buildDirectory},
      })
    : await startSourceServer();
  const {port} = server.httpServer?.address() as AddressInfo;
  return {url: `http://localhost:${port}`, stop: () => server.close()};
};
