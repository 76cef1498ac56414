import type { Participant } from '@mvm/protocol';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useFollowSpeaker } from '@/features/call/hooks/use-follow-speaker';
import { TILE_GAP, tileSize, type Size } from '@/features/call/tile-layout';
import { Tile } from './tile';

export function TileGrid({ others, self }: { others: Participant[]; self: Participant }) {
  const [room, setRoom] = useState<Size>();
  const people = [...others, self];
  const size = room && tileSize(people.length, room);
  const scrolling = useFollowSpeaker(others, size, room);

  return (
    <ScrollView
      {...scrolling}
      onLayout={({ nativeEvent: { layout } }) => setRoom({ width: layout.width, height: layout.height })}
      tabIndex={0}
      showsVerticalScrollIndicator={false}
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}
    >
      <View className="flex-row flex-wrap justify-center" style={{ gap: TILE_GAP }}>
        {size &&
          people.map((person) => <Tile key={person.id} participant={person} isSelf={person === self} {...size} />)}
      </View>
    </ScrollView>
  );
}
