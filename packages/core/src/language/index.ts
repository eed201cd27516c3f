export * from './formats';
export * from './locale';
