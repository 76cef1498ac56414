import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Choice, Text } from '@/components/ui';
import { useCall } from '@/features/call/hooks/use-call';
import { CHINESE_SCRIPTS, type ChineseScript } from '@/features/captions/chinese-script';
import { useMeetingHasChinese, usePrepareScript } from '@/features/captions/hooks/use-viewer';
import { rememberForCaptions, useChineseScript } from '@/features/captions/preferences';

const SCRIPTS = Object.keys(CHINESE_SCRIPTS) as ChineseScript[];

/** Offered to those who read Chinese. With `forOriginals`, also to anyone who may see it as an original. */
export function ChineseScriptChoice({ forOriginals = false }: { forOriginals?: boolean }) {
  const { t } = useTranslation('captions');
  const chosen = useChineseScript();
  const readsChinese = useCall(({ captionLanguage }) => captionLanguage === 'zh');
  const hasChinese = useMeetingHasChinese();
  usePrepareScript();
  if (!(forOriginals ? hasChinese : readsChinese)) return null;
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
