/** The installed app is no browser, and has none of their limits. */
export const USER_AGENT = '';

export const hasWebRtc = (): boolean => true;
export const canCapture = (): boolean => true;
