import type { Participant } from '@mvm/protocol';
import { ScrollView, View } from 'react-native';
import { useFollowSpeaker } from '@/features/call/hooks/use-follow-speaker';
import { useSize } from '@/features/call/hooks/use-size';
import { TILE_GAP, tileSize } from '@/features/call/tile-layout';
import { Tile } from './tile';

export function TileGrid({ others, self }: { others: Participant[]; self: Participant }) {
  const [room, onLayout] = useSize();
  const people = [...others, self];
  const size = room && tileSize(people.length, room);
  const scrolling = useFollowSpeaker(others, size, room);

  return (
    <ScrollView
      {...scrolling}
      onLayout={onLayout}
      tabIndex={0}
      showsVerticalScrollIndicator={false}
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}
    >
      <View className="flex-row flex-wrap justify-center" style={{ gap: TILE_GAP }}>
        {size &&
          people.map((person) => (
            <Tile
              key={person.id}
              participant={person}
              isSelf={person === self}
              pinnable={others.length > 0}
              {...size}
            />
          ))}
      </View>
    </ScrollView>
  );
}
