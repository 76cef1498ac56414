import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button, Dialog } from '@/components/ui';
import type { Paste } from '@/features/terms/use-paste';

export function PasteActions({ paste }: { paste: Paste }) {
  const { t } = useTranslation(['terms', 'app']);
  const [clearing, setClearing] = useState(false);
  const keep = () => setClearing(false);
  const { problem, isAsking, added } = paste;
  return (
    <>
      {problem !== undefined && <Banner status={isAsking ? 'muted' : 'error'} message={problem} />}
      <View className="flex-row flex-wrap gap-2">
        <Button variant="outline" label={t('terms.clear')} onPress={() => setClearing(true)} />
        <Button
          className="grow"
          label={t('terms.add')}
          disabled={problem !== undefined || added.length === 0}
          onPress={paste.add}
        />
      </View>
      <Dialog
        visible={clearing}
        icon="create-outline"
        title={t('app:form.discardTitle')}
        message={t('app:form.discardMessage')}
        onClose={keep}
        actions={
          <>
            <Button compact variant="outline" label={t('app:form.keepEditing')} onPress={keep} />
            <Button compact variant="destructive" label={t('app:form.discard')} onPress={paste.clear} />
          </>
        }
      />
    </>
  );
}
