export { RADII, SPACING } from '@nearside/design';
export * from './metrics';
export * from './palette';
export * from './typography';
