// The server in local mode on the LAN, and Metro pointed at it, for Expo Go.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { bin, EXPO_ENV, installIfNeeded, MOBILE, ROOT } from './project.js';
import { buildWebIfStale } from './webBuild.js';

installIfNeeded();
await buildWebIfStale();

const interfaces = Object.values(networkInterfaces()).flat();
const host = process.env.HOST ?? interfaces.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
if (!host) {
  console.error('This computer is on no network that a phone could reach. Join one, or set HOST to its address.');
  process.exit(1);
}
const { PORT = '3000' } = process.env;
const address = `http://${host}:${PORT}`;

const server = spawn(process.execPath, [join(ROOT, 'scripts/start.js')], {
  env: { ...process.env, HOST: host, PORT, PUBLIC_URL: address },
  stdio: ['ignore', 'inherit', 'inherit'],
});
const metro = spawn(process.execPath, [bin('expo/bin/cli'), 'start', '--go', ...process.argv.slice(2)], {
  cwd: MOBILE,
  env: { ...process.env, ...EXPO_ENV, EXPO_PUBLIC_API_URL: address, REACT_NATIVE_PACKAGER_HOSTNAME: host },
  stdio: 'inherit',
});

function stopBoth() {
  server.kill();
  metro.kill();
}
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopBoth);
for (const child of [server, metro]) {
  child.on('exit', (code) => {
    process.exitCode ||= code ?? 0;
    stopBoth();
  });
}
