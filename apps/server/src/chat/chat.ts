export function addChat(..._: unknown[]): void {}
