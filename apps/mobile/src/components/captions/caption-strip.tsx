import { LANGUAGES } from '@mvm/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import { BarText, IconButton, Text } from '@/components/ui';
import { useCall } from '@/features/call/hooks/use-call';
import type { Size } from '@/features/call/tile-layout';
import { useCaptionTrouble } from '@/features/captions/hooks/use-caption-trouble';
import { rememberForCaptions, useCaptionPreferences } from '@/features/captions/preferences';
import { marginOf, rowHeightOf, stripLayout, type StripPlace } from '@/features/captions/strip-layout';
import { useFontScale, useTheme } from '@/hooks';
import { CaptionRoll } from './caption-roll';
import { CaptionStatus } from './caption-status';
import { StripFoot, type StripActions } from './strip-foot';
import { StripHandle } from './strip-handle';

function Frame({ style, className, children }: { style?: ViewStyle; className: string; children: ReactNode }) {
  const { t } = useTranslation('captions');
  const { colors } = useTheme();
  return (
    <View
      testID="caption-strip"
      role="region"
      aria-label={t('captions.name')}
      className={`overflow-hidden rounded-3xl border ${className}`}
      style={{ ...style, borderColor: colors.border, backgroundColor: colors.raised }}
    >
      {children}
    </View>
  );
}

export function CaptionStrip({ area, place, ...actions }: StripActions & { area: Size; place: StripPlace }) {
  const language = useCall(({ captionLanguage }) => captionLanguage);
  const { textSize, stripRows } = useCaptionPreferences();
  // A height that suits faces would hide most of a page.
  const [rowsUnderPage, setRowsUnderPage] = useState<number>();
  const isUnderPage = place.neighbour === 'presentation';
  const wishes = { language, textSize, fontScale: useFontScale(), rows: isUnderPage ? rowsUnderPage : stripRows };
  const layout = stripLayout(area, place, wishes);
  const { width, height, fontSize, rowWidth, rows, head, hasFoot, mostRows } = layout;
  return (
    <Frame className="items-center justify-between" style={place.beside ? { width } : { height }}>
      <CaptionRoll {...{ language, fontSize, rowWidth, rows, head }} status={<CaptionStatus rows={1} />} />
      {hasFoot && <StripFoot width={rowWidth} margin={marginOf(fontSize)} {...actions} />}
      {mostRows !== undefined && (
        <StripHandle
          rows={rows}
          mostRows={mostRows}
          rowHeight={rowHeightOf(fontSize, language)}
          onRows={isUnderPage ? setRowsUnderPage : (wanted) => rememberForCaptions({ stripRows: wanted })}
        />
      )}
    </Frame>
  );
}

/** Until something is said. */
export function FoldedStrip({ onOptions }: Pick<StripActions, 'onOptions'>) {
  const { t } = useTranslation('captions');
  const trouble = useCaptionTrouble();
  const language = useCall(({ captionLanguage }) => LANGUAGES[captionLanguage].nativeName);
  return (
    <Frame className="flex-row items-center pl-4 pr-1">
      <BarText>
        <Text variant="note" color={trouble ? 'warning' : 'muted'} className="flex-1 py-1">
          {trouble ? t(`captionStatus.${trouble}`) : t('captions.hint', { language })}
        </Text>
      </BarText>
      <IconButton variant="plain" icon="text-outline" label={t('options.title')} onPress={onOptions} />
    </Frame>
  );
}
