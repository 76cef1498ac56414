import type { Participant } from '@mvm/protocol';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';
import { useReducedMotion } from '@/hooks';
import { offsetToShow, type Size } from '../tile-layout';
import { useMedia } from './use-call';

/** Props for the tiles' scroll view, which bring each new active speaker into view. `others` have the first tiles. */
export function useFollowSpeaker(others: Participant[], tile: Size | undefined, room: Size | undefined) {
  const ref = useRef<ScrollView>(null);
  const offset = useRef(0);
  const still = useReducedMotion();
  // LiveKit lists the loudest first.
  const speakerId = useMedia(({ speakerIds }) => speakerIds.find((id) => others.some((other) => other.id === id)));

  const show = useEffectEvent((speaker: string) => {
    const index = others.findIndex(({ id }) => id === speaker);
    const y = tile && room && offsetToShow(index, tile, room, offset.current);
    if (y !== undefined) ref.current?.scrollTo({ y, animated: !still });
  });
  useEffect(() => {
    if (speakerId) show(speakerId);
  }, [speakerId]);

  const onScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    offset.current = nativeEvent.contentOffset.y;
  };
  return { ref, onScroll, scrollEventThrottle: 100 };
}
