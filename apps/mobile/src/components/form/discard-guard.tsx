import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog } from '@/components/ui';

/** Asks before the screen of a form with unsaved changes is left. */
export function DiscardGuard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dirty, isSubmitting } = useFormikContext();
  const [leaving, setLeaving] = useState<NavigationAction>();
  const stay = () => setLeaving(undefined);
  const leave = () => {
    stay();
    if (leaving) navigation.dispatch(leaving);
  };

  usePreventRemove(dirty && !isSubmitting, ({ data }) => setLeaving(data.action));

  return (
    <Dialog
      visible={leaving !== undefined}
      icon="create-outline"
      title={t('form.discardTitle')}
      message={t('form.discardMessage')}
      onClose={stay}
      actions={
        <>
          <Button compact variant="outline" label={t('form.keepEditing')} onPress={stay} />
          <Button compact variant="destructive" label={t('form.discard')} onPress={leave} />
        </>
      }
    />
  );
}
