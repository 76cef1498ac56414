export * from './schemas/chat.ts';
export * from './schemas/downloads.ts';
export * from './schemas/events.ts';
export * from './schemas/files.ts';
export * from './schemas/note.ts';
export * from './schemas/records.ts';
export * from './schemas/routes.ts';
