export * from './backend';
export * from './config';
