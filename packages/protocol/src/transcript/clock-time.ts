/** A span of time as a clock shows it: 4:07, or 1:04:07. */
export function clockTime(ms: number): string {
  const seconds = Math.max(0, Math.floor(ms / 1000));
  const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
  const pad = (count: number) => String(count).padStart(2, '0');
  return `${hours > 0 ? `${hours}:${pad(minutes)}` : minutes}:${pad(seconds % 60)}`;
}

/** A gap's length, which never shows as none. */
export const gapLength = (durationMs: number): string => clockTime(Math.max(1000, durationMs));
