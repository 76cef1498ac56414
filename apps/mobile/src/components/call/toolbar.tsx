import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCallSession, useDevices } from '@/features/call/hooks/use-call';
import { useCanFlip } from '@/features/call/hooks/use-device-choices';
import { useRaisedHands } from '@/features/call/hooks/use-raised-hands';
import { isWanted } from '@/features/call/media/devices';
import { TOOLBAR_GAP, TOOLBAR_ROW, type PaneName } from '@/features/call/meeting-layout';
import { useUnreadCount } from '@/features/chat/use-unread-count';
import { useFiles } from '@/features/files/hooks/use-files';
import { useTheme } from '@/hooks';
import { CameraButton, MicrophoneButton } from './device-toggle';
import { MoreButton } from './more-button';
import { ShareButton } from './share-button';
import { Badge, ToolbarButton } from './toolbar-button';

interface Props {
  oneRow: boolean;
  pane: PaneName | undefined;
  onPane: (pane: PaneName | undefined) => void;
  /** Sharing is about to start, and the stage will offer to float the captions. */
  onShare: () => void;
  onInvite: () => void;
  onProjector: () => void;
  onLeave: () => void;
}

/** A capsule of what can be opened, and under it, nearest the thumb, what one sends. */
export function Toolbar({ oneRow, pane, onPane, onShare, onInvite, onProjector, onLeave }: Props) {
  const { t } = useTranslation(['call', 'controls']);
  const { colors } = useTheme();
  const unread = useUnreadCount();
  const newFiles = useFiles(({ unseen }) => unseen);
  const hands = useRaisedHands();

  const tab = (open: boolean, show: () => void) =>
    ({ open, look: open ? 'openTab' : 'tab', onPress: open ? () => onPane(undefined) : show }) as const;
  const group = `max-w-[400px] flex-row ${oneRow ? 'shrink grow' : 'w-full'}`;

  return (
    <View role="toolbar" className={`items-center justify-center gap-2 ${oneRow ? 'flex-row' : ''}`}>
      <View
        className={`${group} rounded-full border p-px`}
        style={{ height: TOOLBAR_ROW, borderColor: colors.border, backgroundColor: colors.raised }}
      >
        <ToolbarButton
          icon="logo-closed-captioning"
          word={t('subtitles.title')}
          {...tab(pane === 'subtitles', () => onPane('subtitles'))}
        />
        <ToolbarButton
          icon="chatbubble-outline"
          word={t('toolbar.chat')}
          label={unread > 0 ? t('toolbar.chatUnread', { number: unread }) : undefined}
          badge={<Badge testID="unread-badge" count={unread} />}
          {...tab(pane === 'chat', () => onPane('chat'))}
        />
        <ToolbarButton
          icon="folder-outline"
          word={t('toolbar.files')}
          hint={newFiles > 0 ? t('controls:hint.newFiles', { number: newFiles }) : undefined}
          badge={<Badge testID="files-badge" count={newFiles} />}
          {...tab(pane === 'files' || pane === 'note', () => onPane('files'))}
        />
        <ToolbarButton
          icon="people-outline"
          word={t('controls:label.people')}
          label={t('people.title')}
          hint={hands > 0 ? t('controls:hint.hands', { number: hands }) : undefined}
          badge={<Badge testID="hands-badge" count={hands} icon="hand-right" />}
          {...tab(pane === 'participants', () => onPane('participants'))}
        />
        <ToolbarButton icon="person-add-outline" word={t('invite.invite')} look="tab" onPress={onInvite} />
      </View>
      <View className={group} style={{ height: TOOLBAR_ROW, gap: TOOLBAR_GAP / 2 }}>
        <MicrophoneButton />
        <CameraButton />
        <FlipButton />
        <ShareButton onStart={onShare} />
        <MoreButton onProjector={onProjector} />
        <ToolbarButton
          icon="exit-outline"
          word={t('controls:label.leave')}
          label={t('leave.leave')}
          look="leave"
          onPress={onLeave}
        />
      </View>
    </View>
  );
}

function FlipButton() {
  const { t } = useTranslation(['call', 'controls']);
  const { devices } = useCallSession();
  const cameraOn = useDevices(({ camera }) => isWanted(camera));
  if (!useCanFlip()) return null;
  return (
    <ToolbarButton
      icon="camera-reverse-outline"
      word={t('controls:label.flip')}
      label={t('camera.flip')}
      disabled={!cameraOn}
      onPress={() => devices.flip()}
    />
  );
}
