import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useLiveRegion, useTheme } from '@/hooks';
import type { IconName } from './icon';
import { IconDisc } from './icon-disc';
import { Text } from './text';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** An empty, finished or failed state, centred in the room that it has. */
export function Notice({ icon, title, message, children }: Props) {
  const live = useLiveRegion(title);
  return (
    <View {...live} className="grow items-center justify-center gap-3 px-4 py-6">
      <IconDisc name={icon} size={64} />
      <Text role="heading" variant="strong" className="max-w-full text-center">
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="original" color="muted" className="max-w-full text-center">
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}

export function Spinner() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View className="grow items-center justify-center py-10">
      <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
    </View>
  );
}
