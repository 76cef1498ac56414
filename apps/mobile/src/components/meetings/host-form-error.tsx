import { useNavigation } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { FormError } from '@/components/form';

/** A host whose session has run out can sign in and come back to the form as they left it. */
export function HostFormError() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { setStatus } = useFormikContext();
  const signIn = () => {
    setStatus(undefined);
    navigation.navigate('SignIn');
  };
  return <FormError remedies={{ unauthorized: { label: t('account.signIn'), onPress: signIn } }} />;
}
