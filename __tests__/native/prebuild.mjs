import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import process from 'node:process';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins', 'targets'];

/** Generates `ios/` and `android/` in a temporary copy of the app, and returns its directory. */
export function generateNativeProjects() {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'staffroom-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    cpSync(input, path.join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  runCommand(projectDirectory, ['expo', 'prebuild', '--no-install']);
  return projectDirectory;
}

export function findAutolinkedModule(projectDirectory, platform, packageName) {
  const command = ['expo-modules-autolinking', 'resolve', '--platform', platform, '--json'];
  const { modules } = JSON.parse(runCommand(projectDirectory, command));
  return modules.find((module) => module.packageName === packageName);
}

function runCommand(projectDirectory, [executable, ...args]) {
  return execFileSync(path.resolve('node_modules/.bin', executable), args, {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
