import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/** A button's or a banner's action. Sign in opens over the present screen, and leads back to it as it was. */
export function useAskSignIn(beforeLeaving?: () => void): { label: string; onPress: () => void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    label: t('account.signIn'),
    onPress: () => {
      beforeLeaving?.();
      navigation.navigate('SignIn');
    },
  };
}
