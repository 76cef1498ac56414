import type { LinkingOptions } from '@react-navigation/native';
import { APP_PREFIX } from '@/features/joining/app-link';
import { RECORD_KINDS } from '@/features/records/kinds';
import { incomingLinks } from './incoming-links';
import type { Routes } from './routes';

/** The server's REST routes sit at the root, so the app keeps to `/`, `/j/` and `/app/`. */
export const linking: LinkingOptions<Routes> = {
  prefixes: [APP_PREFIX],
  ...incomingLinks,
  config: {
    initialRouteName: 'Home',
    screens: {
      Home: '',
      JoinLink: 'j/:code',
      Join: 'app/join',
      SignIn: 'app/sign-in',
      ChangePassword: 'app/account/password',
      DeleteAccount: 'app/account/delete',
      CreateMeeting: 'app/new',
      MeetingDetail: 'app/meetings/:id',
      EditMeeting: 'app/meetings/:id/edit',
      MeetAgain: 'app/meetings/:id/again',
      Terms: 'app/meetings/:id/terms',
      Records: `app/meetings/:id/:kind(${RECORD_KINDS.join('|')})`,
      RequestLanguage: 'app/request-language',
      Call: 'app/call/:code',
    },
  },
};
