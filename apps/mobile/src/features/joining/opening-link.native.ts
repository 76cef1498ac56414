/** A link may name any server, and nothing is sent there before the person agrees. */
export const openingLinkLookedUp: Promise<unknown> = Promise.resolve();
