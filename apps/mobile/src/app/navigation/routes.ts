import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { RecordKind } from '@/features/records/kinds';

export type Routes = {
  Home: undefined;
  /** Without `next`, signing in leads back to where it was asked for. */
  SignIn: { next?: 'create' } | undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  CreateMeeting: undefined;
  EditMeeting: { id: string };
  MeetAgain: { id: string };
  MeetingDetail: { id: string };
  Terms: { id: string };
  Records: { id: string; kind: RecordKind };
  RequestLanguage: undefined;
  Join: undefined;
  JoinLink: { code: string; server?: string; for?: string };
  Call: { code: string };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way of typing `useNavigation`.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
