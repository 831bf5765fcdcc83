const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { createServer } = require('node:net');
const { createInterface } = require('node:readline');

/** Starts the real Flask server twice, on temporary databases, for the acceptance tests. */
module.exports = async function startServers() {
  globalThis.serverProcesses = [];
  [process.env.LIVE_SERVER_HOST, process.env.TEST_SERVER_HOST] = await Promise.all([
    startServer('live'),
    startServer('test'),
  ]);
};

async function startServer(name) {
  const port = await findFreePort();
  const command = `-C server run python -m dev serve ${name} --port ${port} --temporary`;
  const serverProcess = spawn('poetry', command.split(' '));
  // The tests cause warnings on purpose, such as that of a revocation.
  createInterface({ input: serverProcess.stderr }).on('line', (line) => {
    if (!line.includes(' WARNING ')) console.error(line);
  });
  globalThis.serverProcesses.push(serverProcess);
  process.once('exit', () => serverProcess.kill());

  await new Promise((resolve, reject) => {
    serverProcess.stdout.on('data', (output) => output.includes('is ready') && resolve());
    serverProcess.once('exit', (code) =>
      reject(new Error(`Server ${name} exited with code=${code}`)),
    );
  });
  return `http://127.0.0.1:${port}`;
}

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  server.close();
  return port;
}
