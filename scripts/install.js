import { installIfNeeded } from './npm.js';

installIfNeeded();
