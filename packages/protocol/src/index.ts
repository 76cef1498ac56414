// The zod schemas have their own entry, `@mvm/protocol/schemas`, which keeps zod out of the app.
export * from './chat.ts';
export * from './direction.ts';
export * from './errors.ts';
export type * from './events.ts';
export * from './files.ts';
export * from './gap.ts';
export * from './languages.ts';
export * from './limits.ts';
export * from './meeting-code.ts';
export * from './note.ts';
export * from './permissions.ts';
export type * from './records.ts';
export * from './routes.ts';
export * from './schedule.ts';
export * from './text.ts';
