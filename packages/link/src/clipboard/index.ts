export * from './clip-exchange';
export type * from './types';
