/** Something the operator can mend. Its message is one line that names the cause and the remedy. */
export class Problem extends Error {
  override name = 'Problem';
}

export const messageOf = (error: unknown): string => (error instanceof Error ? error.message : String(error));
