import type { Participant } from '@mvm/protocol';
import { ScrollView, View } from 'react-native';
import { useSize } from '@/features/call/hooks/use-size';
import type { Cast } from '@/features/call/stage-cast';
import { spotlightLayout, TILE_GAP } from '@/features/call/tile-layout';
import { CrowdTile } from './crowd-tile';
import { Tile } from './tile';

interface Props {
  cast: Cast;
  self: Participant;
  onParticipants: () => void;
}

/** One large tile and a line of small ones. A lecturer whom everyone only listens to has the audience large. */
export function TileSpotlight({ cast, self, onParticipants }: Props) {
  const [room, onLayout] = useSize();
  const layout = room && spotlightLayout(room);
  const { main } = cast;
  const faces = layout?.holdsFaces ? cast.faces : [];
  const folded = cast.folded + cast.faces.length - faces.length;
  const gap = TILE_GAP;
  const line = { gap, flexDirection: layout?.beside ? 'column' : 'row' } as const;

  return (
    <View onLayout={onLayout} className="flex-1">
      {layout && (
        <View
          className="absolute inset-0 items-center justify-center"
          style={{ gap, flexDirection: layout.beside ? 'row' : 'column' }}
        >
          {main ? (
            <Tile key={main.id} participant={main} isSelf={main === self} pinnable {...layout.large} />
          ) : (
            <CrowdTile count={folded} onPress={onParticipants} {...layout.large} />
          )}
          <View className="max-h-full max-w-full" style={line}>
            {faces.length > 0 && (
              <ScrollView
                horizontal={!layout.beside}
                showsHorizontalScrollIndicator={false}
                showsVerticalScrollIndicator={false}
                style={{ flexGrow: 0 }}
                contentContainerStyle={line}
              >
                {faces.map((person) => (
                  <Tile key={person.id} participant={person} pinnable {...layout.small} />
                ))}
              </ScrollView>
            )}
            {main && folded > 0 && <CrowdTile count={folded} onPress={onParticipants} {...layout.count} />}
            {main !== self && <Tile participant={self} isSelf pinnable {...layout.small} />}
          </View>
        </View>
      )}
    </View>
  );
}
