import { View } from 'react-native';
import { Gradient, Text } from '@/components/ui';
import { useCall } from '@/features/call/hooks/use-call';
import type { Seat } from '@/features/call/state/call-state';
import { withStatus } from '@/features/call/state/roster';
import { useTheme } from '@/hooks';
import { AloneInvitation } from './alone-invitation';
import { Elapsed } from './elapsed';
import { StatusChip } from './status-chip';
import { TileGrid } from './tile-grid';

/** The call's panel: its state, and who is there. */
export function Stage({ seat: { meeting, self } }: { seat: Seat }) {
  const { colors } = useTheme();
  const roster = useCall(({ participants }) => participants);
  const others = withStatus(roster, 'joined').filter(({ id }) => id !== self.id);
  // The roster is empty until the server has spoken.
  const alone = roster.length > 0 && others.length === 0;

  return (
    <View className="flex-1 gap-2 overflow-hidden rounded-[30px] border p-2" style={{ borderColor: colors.border }}>
      <Gradient name="callPanel" />
      <View className="flex-row items-center gap-2 px-2 pt-1">
        <StatusChip />
        <Text role="heading" variant="label" numberOfLines={1} className="flex-1">
          {meeting.title}
        </Text>
        {meeting.startedAt !== null && <Elapsed since={meeting.startedAt} />}
      </View>
      <TileGrid others={others} self={self} />
      {alone && <AloneInvitation meeting={meeting} />}
    </View>
  );
}
