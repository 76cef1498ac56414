import type { LanguageCode } from '@mvm/protocol';
import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { ConnectionBanner } from '@/components/call/connection-banner';
import { WaitingPrompt } from '@/components/call/waiting-prompt';
import { CaptionStatus } from '@/components/captions/caption-status';
import { BarText, SafeFrame } from '@/components/ui';
import { useAlsoRead } from '@/features/call/hooks/use-also-read';
import { useCall } from '@/features/call/hooks/use-call';
import { connectionOf, type Seat } from '@/features/call/state/call-state';
import { projectorLayout } from '@/features/projector/projector-layout';
import { useTheme } from '@/hooks';
import { LanguageBand } from './language-band';
import { ProjectorControls } from './projector-controls';
import { ReadingCode } from './reading-code';

/** Captions for a room: a band for each language, and the way to read along in a corner. */
export function Projector({ seat: { meeting }, onClose }: { seat: Seat; onClose: () => void }) {
  const { colors } = useTheme();
  const [hidden, setHidden] = useState<LanguageCode[]>([]);
  const chosen = meeting.languages.filter((language) => !hidden.includes(language));
  // The host may take away the only language that was shown.
  const shown = chosen.length > 0 ? chosen : meeting.languages;
  const { isWide, margin, corner, fontSize } = projectorLayout(useWindowDimensions(), shown);
  const isCutOff = useCall((state) => ['reconnecting', 'lost'].includes(connectionOf(state)));
  useAlsoRead(shown);

  function toggle(language: LanguageCode) {
    const next = shown.includes(language) ? shown.filter((other) => other !== language) : [...shown, language];
    if (next.length > 0) setHidden(meeting.languages.filter((other) => !next.includes(other)));
  }

  return (
    <SafeFrame testID="projector" margin={margin} style={{ flexDirection: isWide ? 'row' : 'column', gap: margin }}>
      <View className="flex-1">
        {shown.map((language, index) => (
          <View
            key={language}
            className="flex-1"
            style={index > 0 && { borderTopWidth: 2, borderColor: colors.border }}
          >
            <LanguageBand language={language} fontSize={fontSize} />
          </View>
        ))}
      </View>
      <View className={`gap-2 ${isWide ? '' : 'flex-row-reverse'}`} style={isWide && { width: corner }}>
        <ScrollView className="flex-1" contentContainerClassName="gap-2 p-1">
          <ProjectorControls languages={meeting.languages} shown={shown} onToggle={toggle} onClose={onClose} />
          <BarText>
            {isCutOff ? <ConnectionBanner /> : <CaptionStatus floats />}
            <WaitingPrompt hidesName onView={onClose} />
          </BarText>
        </ScrollView>
        <ReadingCode meeting={meeting} width={corner} languages={shown} />
      </View>
    </SafeFrame>
  );
}
