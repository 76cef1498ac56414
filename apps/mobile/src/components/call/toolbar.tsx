import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui';
import { useCallSession, useDevices } from '@/features/call/hooks/use-call';
import { useCanFlip } from '@/features/call/hooks/use-device-choices';
import { isWanted } from '@/features/call/media/devices';
import { TOOLBAR_GAP, TOOLBAR_ROW, type PaneName } from '@/features/call/meeting-layout';
import { useUnreadCount } from '@/features/chat/use-unread-count';
import { useTheme } from '@/hooks';
import { DeviceToggle } from './device-toggle';
import { ShareButton } from './share-button';
import { SoundOutputButton } from './sound-output-button';
import { ToolbarTab } from './toolbar-tab';

interface Props {
  oneRow: boolean;
  pane: PaneName | undefined;
  onPane: (pane: PaneName | undefined) => void;
  onParticipants: () => void;
  onInvite: () => void;
  onProjector?: () => void;
  onLeave: () => void;
}

/** A capsule of what can be opened, and under it, nearest the thumb, what one sends. */
export function Toolbar({ oneRow, pane, onPane, onParticipants, onInvite, onLeave }: Props) {
  const { t } = useTranslation('call');
  const { colors } = useTheme();
  const unread = useUnreadCount();
  const tab = (name: PaneName, open = pane === name) => ({ open, onPress: () => onPane(open ? undefined : name) });

  return (
    <View role="toolbar" className={`items-center justify-center ${oneRow ? 'flex-row' : 'gap-2'}`}>
      <View
        className="w-full max-w-[344px] shrink flex-row rounded-full border p-px"
        style={{ height: TOOLBAR_ROW, borderColor: colors.border, backgroundColor: colors.raised }}
      >
        <ToolbarTab icon="language-outline" label={t('subtitles.title')} {...tab('subtitles')} />
        <ToolbarTab
          icon="chatbubble-outline"
          label={unread > 0 ? t('toolbar.chatUnread', { number: unread }) : t('toolbar.chat')}
          badge={unread}
          {...tab('chat')}
        />
        <ToolbarTab
          icon="folder-outline"
          label={t('toolbar.files')}
          {...tab('files', pane === 'files' || pane === 'note')}
        />
        <ToolbarTab icon="people-outline" label={t('people.title')} onPress={onParticipants} />
        <ToolbarTab icon="person-add-outline" label={t('invite.invite')} onPress={onInvite} />
      </View>
      <View
        className={`max-w-[344px] flex-row ${oneRow ? '' : 'w-full justify-around'}`}
        style={oneRow && { gap: TOOLBAR_GAP, paddingLeft: TOOLBAR_GAP }}
      >
        <DeviceToggle kind="microphone" size={TOOLBAR_ROW} />
        <DeviceToggle kind="camera" size={TOOLBAR_ROW} />
        <FlipButton />
        <SoundOutputButton size={TOOLBAR_ROW} />
        <ShareButton size={TOOLBAR_ROW} />
        <IconButton
          icon="exit-outline"
          label={t('leave.leave')}
          variant="destructive"
          size={TOOLBAR_ROW}
          onPress={onLeave}
        />
      </View>
    </View>
  );
}

function FlipButton() {
  const { t } = useTranslation('call');
  const { devices } = useCallSession();
  const cameraOn = useDevices(({ camera }) => isWanted(camera));
  if (!useCanFlip()) return null;
  return (
    <IconButton
      icon="camera-reverse-outline"
      label={t('camera.flip')}
      size={TOOLBAR_ROW}
      disabled={!cameraOn}
      onPress={() => devices.flip()}
    />
  );
}
