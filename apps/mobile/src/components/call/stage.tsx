import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PresentedFile } from '@/components/files/presented-file';
import { Banner, Gradient } from '@/components/ui';
import { useCall, useMedia, useName, useSharing } from '@/features/call/hooks/use-call';
import { useSize } from '@/features/call/hooks/use-size';
import { useSpotlight } from '@/features/call/hooks/use-spotlight';
import { castOf } from '@/features/call/stage-cast';
import type { Seat } from '@/features/call/state/call-state';
import { withStatus } from '@/features/call/state/roster';
import { useFullStage } from '@/features/files/hooks/use-full-stage';
import { useTheme } from '@/hooks';
import { AloneInvitation } from './alone-invitation';
import { FaceRow } from './face-row';
import { OwnScreen, SharedScreen } from './shared-screen';
import { StageHeading } from './stage-heading';
import { Tile } from './tile';
import { TileGrid } from './tile-grid';
import { TileSpotlight } from './tile-spotlight';

/** Below this height the heading leaves no room for a tile, so the faces move up beside it. */
const ROOM_FOR_TILES = 160;
/** Below this height what is presented has the stage to itself. */
const ROOM_FOR_BAR = 300;
/** Below this height the invitation would squeeze out one's own face. The toolbar has Invite too. */
const ROOM_FOR_INVITATION = 210;
/** What the bar keeps for the title and the status, with its margins. */
const HEADING_WIDTH = 160;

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
  onParticipants: () => void;
}

/** The call's panel: its state, who is there, and what is presented. */
export function Stage({ seat, onParticipants }: Props) {
  const { meeting, self } = seat;
  const presenterId = meeting.presenterParticipantId;
  const { colors } = useTheme();
  const presentation = usePresentation(seat);
  const full = useFullStage() && Boolean(presentation);
  const [size, onLayout] = useSize();
  const { width, height } = size ?? { width: 0, height: ROOM_FOR_INVITATION };
  const spot = useSpotlight(self.id);
  const roster = useCall(({ participants }) => participants);
  const others = withStatus(roster, 'joined').filter(({ id }) => id !== self.id);
  // The roster is empty until the server has spoken.
  const alone = roster.length > 0 && others.length === 0;
  const cast = castOf(self, others, presenterId, spot);

  const showsTiles = !presentation && height >= ROOM_FOR_TILES;
  const showsHeading = !presentation || (!full && height >= ROOM_FOR_BAR);
  // Such as an interpreter who signs, and must be seen while the slides are.
  const pinned = presentation && showsHeading && cast.main?.id === spot.pinnedId ? cast.main : undefined;
  const wide = width > height;
  const pinnedHeight = Math.round(wide ? width / 6 : height / 4);
  const faces = !showsTiles && (
    <FaceRow
      {...{ self, others, presenterId, spot, onParticipants }}
      width={Math.min(width - HEADING_WIDTH, width * 0.7)}
      except={pinned}
      pinnable={Boolean(presentation)}
    />
  );

  return (
    <View
      onLayout={onLayout}
      className={`flex-1 justify-center overflow-hidden ${full ? '' : 'rounded-[30px] border'}`}
      style={{ borderColor: colors.border }}
    >
      <Gradient name="callPanel" />
      {showsHeading && <StageHeading meeting={meeting} faces={faces} />}
      {presentation && (
        <View className={`flex-1 ${wide ? 'flex-row-reverse' : ''}`}>
          {pinned && (
            <View className="items-center px-2 pb-2">
              <Tile
                participant={pinned}
                isSelf={pinned === self}
                pinnable
                width={pinnedHeight * 1.4}
                height={pinnedHeight}
              />
            </View>
          )}
          <View className="flex-1">
            {presentation}
            {others.some(({ id, away }) => away && id === presenterId) && <PresenterAway id={presenterId ?? ''} />}
          </View>
        </View>
      )}
      {showsTiles && (
        <View className="flex-1 gap-2 px-2 pb-2">
          {cast.main || cast.folded > 0 ? (
            <TileSpotlight cast={cast} self={self} onParticipants={onParticipants} />
          ) : (
            <TileGrid others={others} self={self} />
          )}
          {alone && height >= ROOM_FOR_INVITATION && <AloneInvitation meeting={meeting} />}
        </View>
      )}
    </View>
  );
}

/** Lies over what is presented, which would otherwise seem to have stuck. */
function PresenterAway({ id }: { id: string }) {
  const { t } = useTranslation('call');
  const name = useName(id);
  return (
    <View className="absolute inset-x-3 top-3" style={{ pointerEvents: 'none' }}>
      <Banner status="muted" icon="cloud-offline-outline" message={t('stage.presenterAway', { name })} />
    </View>
  );
}
