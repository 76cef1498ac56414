import type { LinkingOptions } from '@react-navigation/native';
import { APP_PREFIX } from '@/features/joining/app-link';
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
      CreateMeeting: 'app/new',
      MeetingDetail: 'app/meetings/:id',
      EditMeeting: 'app/meetings/:id/edit',
      Terms: 'app/meetings/:id/terms',
      RequestLanguage: 'app/request-language',
      Call: 'app/call/:code',
    },
  },
};
