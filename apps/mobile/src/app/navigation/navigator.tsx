import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { TapWatcher } from '@/components/ui';
import { useTheme } from '@/hooks';
import { CallRoute } from '../call-route';
import { HomeScreen } from '../home';
import { JoinLinkScreen, JoinScreen } from '../join';
import {
  ChangePasswordRoute,
  CreateMeetingRoute,
  DeleteAccountRoute,
  EditMeetingRoute,
  MeetAgainRoute,
  MeetingDetailRoute,
  RecordsRoute,
  RequestLanguageRoute,
  TermsRoute,
} from '../lazy-routes';
import { SignInScreen } from '../sign-in';
import { linking } from './linking';
import { navigationRef } from './navigation-ref';
import { Stack } from './stack';

export function Navigator() {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={{ ...base, colors: { ...base.colors, background: colors.background } }}
      documentTitle={{ formatter: () => t('app.name') }}
    >
      <TapWatcher>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Home" component={HomeScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="ChangePassword" component={ChangePasswordRoute} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountRoute} />
          <Stack.Screen name="CreateMeeting" component={CreateMeetingRoute} />
          <Stack.Screen name="EditMeeting" component={EditMeetingRoute} />
          <Stack.Screen name="MeetAgain" component={MeetAgainRoute} />
          <Stack.Screen name="MeetingDetail" component={MeetingDetailRoute} />
          <Stack.Screen name="Terms" component={TermsRoute} />
          <Stack.Screen name="Records" component={RecordsRoute} />
          <Stack.Screen name="RequestLanguage" component={RequestLanguageRoute} />
          <Stack.Screen name="Join" component={JoinScreen} />
          <Stack.Screen name="JoinLink" component={JoinLinkScreen} />
          {/* A stray swipe must not hang up. */}
          <Stack.Screen name="Call" component={CallRoute} options={{ gestureEnabled: false }} />
        </Stack.Navigator>
      </TapWatcher>
    </NavigationContainer>
  );
}
