import { useState } from 'react';
import { View } from 'react-native';
import { PresentedFile } from '@/components/files/presented-file';
import { Gradient, Text } from '@/components/ui';
import { useCall, useMedia, useSharing } from '@/features/call/hooks/use-call';
import type { Seat } from '@/features/call/state/call-state';
import { withStatus } from '@/features/call/state/roster';
import { MIN_TILE } from '@/features/call/tile-layout';
import { useTheme } from '@/hooks';
import { AloneInvitation } from './alone-invitation';
import { Elapsed } from './elapsed';
import { OwnScreen, SharedScreen } from './shared-screen';
import { StatusChip } from './status-chip';
import { TileGrid } from './tile-grid';

/** From this height a row of faces fits under what is presented. */
const ROOM_FOR_FACES = 400;
/** Below this height the invitation would squeeze out one's own face. The toolbar has Invite too. */
const ROOM_FOR_INVITATION = 210;

function usePresentation(seat: Seat) {
  const { presentedFile, presenterParticipantId: presenterId } = seat.meeting;
  const sharing = useSharing();
  const screen = useMedia(({ screens }) => screens[presenterId ?? '']);
  if (presentedFile) return <PresentedFile seat={seat} />;
  if (sharing) return <OwnScreen />;
  return screen && presenterId && <SharedScreen track={screen} presenterId={presenterId} />;
}

interface Props {
  seat: Seat;
  /** Opens Participants, from the count of those who have no tile. */
  onParticipants?: () => void;
}

/** The call's panel: its state, who is there, and what is presented. */
export function Stage({ seat }: Props) {
  const { meeting, self } = seat;
  const presentation = usePresentation(seat);
  const [height, setHeight] = useState(ROOM_FOR_INVITATION);
  const { colors } = useTheme();
  const roster = useCall(({ participants }) => participants);
  const others = withStatus(roster, 'joined').filter(({ id }) => id !== self.id);
  // The roster is empty until the server has spoken.
  const alone = roster.length > 0 && others.length === 0;

  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      className="flex-1 gap-2 overflow-hidden rounded-[30px] border p-2"
      style={{ borderColor: colors.border }}
    >
      <Gradient name="callPanel" />
      <View className="flex-row items-center gap-2 px-2 pt-1">
        <StatusChip />
        <Text role="heading" variant="label" numberOfLines={1} className="flex-1">
          {meeting.title}
        </Text>
        {meeting.startedAt !== null && <Elapsed since={meeting.startedAt} />}
      </View>
      {presentation && <View className="flex-1">{presentation}</View>}
      {(!presentation || height >= ROOM_FOR_FACES) && (
        <View style={presentation ? { height: MIN_TILE.height } : { flex: 1 }}>
          <TileGrid others={others} self={self} />
        </View>
      )}
      {alone && !presentation && height >= ROOM_FOR_INVITATION && <AloneInvitation meeting={meeting} />}
    </View>
  );
}
