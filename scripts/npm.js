import { spawnSync } from 'node:child_process';
import { statSync } from 'node:fs';
import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '..');

/** Progress goes to standard error, which keeps the output of `npm pack --json` readable. */
export const say = (message) => console.error(`› ${message}`);

/** Runs the npm that started this script, which needs no shell on any system. */
export function npm(args, env = {}) {
  const { status } = spawnSync(process.execPath, [process.env.npm_execpath, ...args], {
    cwd: ROOT,
    stdio: ['ignore', process.stderr, process.stderr],
    // A surrounding `npm install --global` or `npm pack --dry-run` passes its flags down.
    env: { ...process.env, npm_config_global: 'false', npm_config_dry_run: 'false', ...env },
  });
  if (status !== 0) process.exit(status ?? 1);
}

const changedAt = (file) => statSync(join(ROOT, file), { throwIfNoEntry: false })?.mtimeMs ?? 0;

export function installIfNeeded() {
  if (changedAt('node_modules/.package-lock.json') >= changedAt('package-lock.json')) return;
  say('Installing dependencies. The first time takes a minute or two.');
  npm(['install', '--include=dev', '--no-save', '--no-audit', '--no-fund']);
}
