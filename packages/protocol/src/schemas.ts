export * from './schemas/events.ts';
export * from './schemas/records.ts';
export * from './schemas/routes.ts';
