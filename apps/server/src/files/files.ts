export async function addFiles(..._: unknown[]): Promise<void> {}
