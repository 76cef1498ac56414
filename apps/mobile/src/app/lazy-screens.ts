// All that a guest's first page can do without.
export * from './call';
export { default } from './call';
export { AttendedList } from './call/records';
export { ChangePasswordScreen } from './change-password';
export { DeleteAccountScreen } from './delete-account';
export { MeetAgainScreen } from './meet-again';
export { MeetingDetailScreen } from './meeting-detail';
export { CreateMeetingScreen, EditMeetingScreen } from './meeting-form';
export { RequestLanguageScreen } from './request-language';
