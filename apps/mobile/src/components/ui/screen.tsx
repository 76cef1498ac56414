import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/hooks';
import { IconButton } from './icon-button';
import { Text } from './text';

interface Props {
  title?: string;
  onBack?: () => void;
  /** Icon buttons at the top right. */
  actions?: ReactNode;
  /** Takes the place of the back button and title. */
  header?: ReactNode;
  /** The main action. It stays in reach of a thumb, above the keyboard. */
  footer?: ReactNode;
  /** Off for a page that holds its own list. */
  scroll?: boolean;
  children: ReactNode;
}

/** From this width on there is no thumb to reach, so the main action follows the content. */
const WIDE_WINDOW = 768;
const COLUMN = 'w-full max-w-page self-center px-4';

/** A page: one centred column, clear of the system's bars and the keyboard. */
export function Screen({ title, onBack, actions, header, footer, scroll = true, children }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const wide = useWindowDimensions().width >= WIDE_WINDOW;

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colors.background }}>
      <View
        role="main"
        className="flex-1"
        style={{
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        }}
      >
        <View className={`${COLUMN} py-3`}>
          {header ?? (
            <View className="flex-row items-center gap-3">
              {onBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
              <View className="flex-1">
                {title !== undefined && (
                  <Text role="heading" variant="subtitle" numberOfLines={2}>
                    {title}
                  </Text>
                )}
              </View>
              {actions}
            </View>
          )}
        </View>
        {scroll ? (
          <ScrollView
            style={{ flexGrow: wide && footer ? 0 : 1 }}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ flexGrow: 1 }}
          >
            <View className={`${COLUMN} grow gap-4 pb-4 pt-2`}>{children}</View>
          </ScrollView>
        ) : (
          <View className={`${COLUMN} flex-1 gap-4`}>{children}</View>
        )}
        {footer && <View className={`${COLUMN} gap-2 pb-4 pt-2`}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}
