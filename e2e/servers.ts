/** The servers of the browser tests listen on consecutive ports, starting at `E2E_PORT`. */
const FIRST_PORT = Number(process.env.E2E_PORT ?? 8020);
const START_TIMEOUT_MS = 600_000;

export const PORTS = {
  live: FIRST_PORT,
  // The development entry expects the test server one port above the live server.
  test: FIRST_PORT + 1,
  preview: FIRST_PORT + 2,
  portal: FIRST_PORT + 3,
};

export function getOrigin(port: number): string {
  return `http://localhost:${port}`;
}

/** Returns the `webServer` entry of a demo company with a temporary database. */
export function defineDemoServer(name: 'live' | 'test', port: number) {
  return definePythonServer(`-m dev serve ${name} --temporary`, port);
}

/** Returns the `webServer` entry of the development entry's production-mode browser build. */
export function definePreviewServer(exportOptions = '') {
  return {
    // http.server logs each request to stderr.
    command: `expo export --platform web ${exportOptions} dev && python3 -m http.server --bind 127.0.0.1 --directory dev/dist ${PORTS.preview} 2>/dev/null`,
    env: { EXPO_OFFLINE: '1' },
    url: getOrigin(PORTS.preview),
    timeout: START_TIMEOUT_MS,
  };
}

export function definePythonServer(pythonArguments: string, port: number) {
  return {
    command: `poetry -C server run python ${pythonArguments} --port ${port}`,
    url: `${getOrigin(port)}/health`,
    timeout: START_TIMEOUT_MS,
    // Lets the server drop its temporary database.
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
  } as const;
}
