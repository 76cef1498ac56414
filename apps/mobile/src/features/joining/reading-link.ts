const PURPOSES = ['reading', 'projector'] as const;

/** What a link may be for, other than taking part in full. Neither asks for a device or plays sound. */
export type Purpose = (typeof PURPOSES)[number];

/** The purpose that a link or a pasted text names. */
export const purposeOf = (text: string): Purpose | undefined =>
  PURPOSES.find((purpose) => new RegExp(`[?&]for=${purpose}\\b`, 'i').test(text));

/** Leads straight to Subtitles. */
export const readingLink = ({ link }: { link: string }): string => `${link}?for=reading`;

/** Leads straight to the projector page, on a seat of its own. */
export const projectorLink = ({ link }: { link: string }): string => `${link}?for=projector`;
