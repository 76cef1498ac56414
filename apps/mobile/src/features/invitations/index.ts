export { Invitation } from './invitation';
export type { InvitedMeeting } from './invitation-text';
export { useInvite } from './use-invite';
