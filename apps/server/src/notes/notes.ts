export function addNotes(..._: unknown[]): void {}
