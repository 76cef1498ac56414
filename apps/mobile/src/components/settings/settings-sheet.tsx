import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Choice, Sheet, Text } from '@/components/ui';
import { CAN_CHANGE_SERVER } from '@/config/default-server';
import { remember, usePreferences } from '@/state/preferences';
import { useSession } from '@/state/session';
import { AccountCard, SignInCard } from './account-card';
import { InterfaceLanguagePicker } from './interface-language-picker';
import { ServerForm } from './server-form';

const THEMES = [undefined, 'light', 'dark'] as const;

export function SettingsSheet({ visible, onClose }: { visible: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const session = useSession();
  const chosenTheme = usePreferences(({ theme }) => theme);

  return (
    <Sheet visible={visible} title={t('settings.title')} onClose={onClose}>
      <InterfaceLanguagePicker />
      <View className="gap-2">
        <Text variant="label">{t('settings.theme')}</Text>
        <View role="radiogroup" aria-label={t('settings.theme')} className="flex-row flex-wrap gap-2">
          {THEMES.map((theme) => (
            <Choice
              key={theme ?? 'system'}
              label={t(`settings.theme.${theme ?? 'system'}`)}
              chosen={theme === chosenTheme}
              onPress={() => remember({ theme })}
            />
          ))}
        </View>
      </View>
      {CAN_CHANGE_SERVER && <ServerForm />}
      {session ? <AccountCard user={session.user} onLeave={onClose} /> : <SignInCard onLeave={onClose} />}
    </Sheet>
  );
}
