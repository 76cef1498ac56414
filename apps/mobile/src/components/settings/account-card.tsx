import type { User } from '@mvm/protocol';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, LinkRow, Text } from '@/components/ui';
import { signOut } from '@/features/accounts';
import { useAskSignIn } from '@/features/accounts/use-ask-sign-in';
import { useFewWords } from '@/hooks';

export function SignInCard({ onLeave }: { onLeave: () => void }) {
  const { t } = useTranslation();
  const signIn = useAskSignIn(onLeave);
  return (
    <Card className="gap-3">
      <Text variant="original" color="muted">
        {t('account.why')}
      </Text>
      <Button compact variant="outline" {...signIn} />
    </Card>
  );
}

/** `onLeave` closes whatever holds the card, before each of its actions. */
export function AccountCard({ user, onLeave }: { user: User; onLeave: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stacked = useFewWords();
  const leaveTo = (action: () => void) => () => {
    onLeave();
    action();
  };

  return (
    <Card className="pb-1">
      <View className={`gap-3 pb-2 ${stacked ? '' : 'flex-row items-center'}`}>
        <Text variant="original" className={stacked ? '' : 'flex-1'}>
          {t('settings.signedInAs', { name: user.displayName })}
        </Text>
        <Button compact variant="outline" label={t('settings.signOut')} onPress={leaveTo(signOut)} />
      </View>
      <LinkRow
        icon="key-outline"
        label={t('account.changePassword')}
        onPress={leaveTo(() => navigation.navigate('ChangePassword'))}
      />
      <LinkRow
        icon="trash-outline"
        label={t('account.delete')}
        onPress={leaveTo(() => navigation.navigate('DeleteAccount'))}
      />
    </Card>
  );
}
