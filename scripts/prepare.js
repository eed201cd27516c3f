// npm runs `prepare` for `npm pack` and for an install from a git URL, which need the build, and
// also after every install in a checkout, which does not.
import { realpathSync } from 'node:fs';
import { ROOT } from './npm.js';

const { npm_command, npm_config_global, npm_config_local_prefix } = process.env;
const makesPackage =
  ['pack', 'publish', 'link'].includes(npm_command) ||
  npm_config_global === 'true' ||
  realpathSync(npm_config_local_prefix) !== ROOT;

if (makesPackage) await import('./build.js');
