/** The servers of the browser tests listen on consecutive ports, starting at `E2E_PORT`. */
const FIRST_PORT = Number(process.env.E2E_PORT ?? 8020);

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
  return {
    command: `poetry -C server run python -m dev serve ${name} --temporary --port ${port}`,
    url: `${getOrigin(port)}/health`,
    timeout: 120_000,
    // Lets the server drop its temporary database.
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
  } as const;
}
