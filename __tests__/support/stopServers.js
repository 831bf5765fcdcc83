const { once } = require('node:events');

module.exports = async function stopServers() {
  const signalledProcesses = globalThis.serverProcesses.filter((server) => server.kill());
  await Promise.all(signalledProcesses.map((server) => once(server, 'exit')));
};
