export * from './dialogs';
export * from './errors';
export type * from './feature-ui';
export * from './FeatureGate';
export * from './navigation';
export * from './phones';
export * from './settings';
export * from './shortcuts';
export * from './use-now';
