/** What phones' file systems allow. */
const MAX_NAME_BYTES = 255;

const byteLength = (characters: string[]) => new TextEncoder().encode(characters.join('')).length;

/** A name that stays inside its folder, and keeps the ending by which other apps know the file. */
export function nameOnDisk(name: string): string {
  const characters = Array.from(name.replace(/[\\/:*?"<>|%#]|^\./g, '_'));
  while (byteLength(characters) > MAX_NAME_BYTES) characters.splice(characters.length / 2, 1);
  return characters.join('');
}
