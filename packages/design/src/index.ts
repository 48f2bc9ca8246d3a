export * from './avatars';
export * from './connection-advice';
export * from './feature-texts';
export * from './formatters';
export * from './mark';
export * from './palettes';
export * from './search';
export * from './tokens';
