import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** This near to the end counts as being there. */
const SLACK = 48;

/** Keeps a growing list at its end, until the reader scrolls back or it is opened at an earlier item. */
export function useFollowLive<Item>(startIndex?: number) {
  const list = useRef<FlashListRef<Item>>(null);
  const last = useRef({ offset: 0, height: 0 });
  const [following, setFollowing] = useState(startIndex === undefined);

  const toEnd = () => list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  const follow = () => {
    if (following) toEnd();
  };
  const onScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    // The list also moves as it measures new rows, so only a move upwards in unchanged content is the reader's.
    const byReader = contentOffset.y < last.current.offset && contentSize.height === last.current.height;
    if (contentSize.height - layoutMeasurement.height - contentOffset.y <= SLACK) setFollowing(true);
    else if (byReader) setFollowing(false);
    last.current = { offset: contentOffset.y, height: contentSize.height };
  };
  const backToLive = () => {
    setFollowing(true);
    toEnd();
  };
  // The list keeps returning to its first place for a moment, which would undo a quick "Back to live".
  const initialScrollIndex = following ? undefined : startIndex;
  return {
    following,
    backToLive,
    listProps: { ref: list, initialScrollIndex, onScroll, onContentSizeChange: follow, onLayout: follow },
  };
}
