export * from './caller';
export * from './command';
export * from './postgres-cluster';
export * from './server-process';
export * from './stage';
export * from './town';
export * from './volunteer';
