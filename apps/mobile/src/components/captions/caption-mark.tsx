import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, showToast, Text, Touchable } from '@/components/ui';
import type { Reading } from '@/features/captions/reading';

/** Says why a line is not, or not yet, in the viewer's language. */
export function CaptionMark({ mark }: Pick<Reading, 'mark'>) {
  const { t } = useTranslation('captions');
  if (!mark) return null;
  if (mark === 'translating') {
    return (
      <Text variant="note" color="muted" numberOfLines={1}>
        {t('captions.translating')}
      </Text>
    );
  }
  const explanation = t(`captions.${mark}Why`);
  return (
    // The margins give back the height that the touch target needs, so that a marked line is no taller.
    <View className="-my-[13px]">
      <Touchable aria-label={explanation} onPress={() => showToast(explanation)} className="items-start justify-center">
        <Chip status="muted" label={t(`captions.${mark}`)} />
      </Touchable>
    </View>
  );
}
