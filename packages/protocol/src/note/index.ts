export * from './limits.ts';
export * from './measure.ts';
export * from './rules.ts';
export * from './schema.ts';
