import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useTheme, useWindowShape } from '@/hooks';
import { BarText } from './bar-text';
import { IconButton } from './icon-button';
import { SafeFrame } from './safe-frame';
import { Text } from './text';

interface Props {
  title?: string;
  onBack?: () => void;
  /** Icon buttons at the top right. */
  actions?: ReactNode;
  /** Takes the place of the back button and title. */
  header?: ReactNode;
  /** The main action. It stays in reach of a thumb, above the keyboard. On a desktop it follows the content. */
  footer?: ReactNode;
  /** Off for a page that holds its own list. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

const END_PADDING = 16;
const COLUMN = 'w-full max-w-page self-center px-4';

/** A page: one centred column, clear of the system's bars and the keyboard. */
export function Screen({ title, onBack, actions, header, footer, scroll = true, scrollRef, children }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const shape = useWindowShape();
  // A phone on its side has no height to give to the main action.
  const beside = shape === 'low' && Boolean(footer);
  const [room, setRoom] = useState(Infinity);
  const [needed, setNeeded] = useState(0);
  // A line over the main action shows that the page goes on beneath it. Its width is constant, as it takes from the room.
  const edge = { borderTopWidth: 1, borderColor: needed - END_PADDING > room ? colors.border : 'transparent' };

  return (
    <SafeFrame style={shape === 'roomy' && { paddingTop: 24 }}>
      <View className={`w-full self-center px-4 py-3 ${beside ? 'max-w-[860px]' : 'max-w-page'}`}>
        {header ?? (
          <View className="min-h-11 flex-row items-center gap-2">
            {onBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
            <View className="flex-1">
              {title !== undefined && (
                <BarText>
                  <Text role="heading" variant="subtitle" numberOfLines={2}>
                    {title}
                  </Text>
                </BarText>
              )}
            </View>
            {actions}
          </View>
        )}
      </View>
      <View className={`flex-1 ${beside ? 'w-full max-w-[860px] flex-row self-center' : ''}`}>
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            style={beside ? { flex: 1 } : { flexGrow: shape === 'roomy' && footer ? 0 : 1 }}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ flexGrow: 1, paddingBottom: END_PADDING }}
            onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
            onContentSizeChange={(_, height) => setNeeded(height)}
          >
            <View className={`${COLUMN} grow gap-4 pt-2`}>{children}</View>
          </ScrollView>
        ) : (
          <View className={`${COLUMN} flex-1 gap-4`}>{children}</View>
        )}
        {footer && (
          <ScrollView
            style={[{ flexGrow: 0, flexShrink: 0 }, beside ? { width: '40%' } : { maxHeight: '60%', ...edge }]}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={{ flexGrow: 1, justifyContent: 'flex-end' }}
          >
            <View className={`${COLUMN} gap-2 py-3`}>{footer}</View>
          </ScrollView>
        )}
      </View>
    </SafeFrame>
  );
}
