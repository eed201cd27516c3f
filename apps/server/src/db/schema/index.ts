export * from './accounts';
export * from './center';
export * from './classes';
export * from './community';
export * from './door';
export * from './notifications';
export * from './passes';
