import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Choice, Text } from '@/components/ui';
import { useCall, useCallSession } from '@/features/call/hooks/use-call';
import { seatOf } from '@/features/call/state/call-state';
import { CHINESE_SCRIPTS, type ChineseScript } from '@/features/captions/chinese-script';
import { rememberForCaptions, useChineseScript } from '@/features/captions/preferences';

const SCRIPTS = Object.keys(CHINESE_SCRIPTS) as ChineseScript[];

/** Offered to those who read Chinese. With `forOriginals`, also to anyone who may see it as an original. */
export function ChineseScriptChoice({ forOriginals = false }: { forOriginals?: boolean }) {
  const { t } = useTranslation('captions');
  const { preview } = useCallSession().entry;
  const chosen = useChineseScript();
  const offered = useCall(({ phase, captionLanguage }) =>
    forOriginals ? (seatOf(phase)?.meeting ?? preview).languages.includes('zh') : captionLanguage === 'zh',
  );
  if (!offered) return null;
  return (
    <View className="gap-2">
      <Text variant="label">{t('options.script')}</Text>
      <View role="radiogroup" aria-label={t('options.script')} className="flex-row flex-wrap gap-2">
        {SCRIPTS.map((script) => (
          <Choice
            key={script}
            label={CHINESE_SCRIPTS[script]}
            lang={script}
            chosen={script === chosen}
            onPress={() => rememberForCaptions({ chineseScript: script })}
          />
        ))}
      </View>
    </View>
  );
}
