export * from './formats';
export * from './locale';
export * from './notices';
