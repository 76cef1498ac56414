export { Invitation } from './invitation';
export type { InvitedMeeting } from './invitation-text';
export { copyLink, useInvite } from './use-invite';
