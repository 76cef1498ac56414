import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** This near to the end counts as being there. */
const SLACK = 48;

/** Keeps a growing list at its end, until the reader scrolls back. */
export function useFollowLive<Item>() {
  const list = useRef<FlashListRef<Item>>(null);
  const lastOffset = useRef(0);
  const [following, setFollowing] = useState(true);

  const toEnd = () => list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  const follow = () => {
    if (following) toEnd();
  };
  const onScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    // Growing content also opens a gap below, so only a move upwards means that the reader has left the end.
    if (contentSize.height - layoutMeasurement.height - contentOffset.y <= SLACK) setFollowing(true);
    else if (contentOffset.y < lastOffset.current) setFollowing(false);
    lastOffset.current = contentOffset.y;
  };
  const backToLive = () => {
    setFollowing(true);
    toEnd();
  };
  return { following, backToLive, listProps: { ref: list, onScroll, onContentSizeChange: follow, onLayout: follow } };
}
