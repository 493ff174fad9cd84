export * from './surfaces';
export * from './tokens';
export * from './typography';
