import type Ionicons from '@expo/vector-icons/Ionicons';
import { useEffect, type ComponentProps } from 'react';
import { create } from 'zustand';

const useIconSet = create<{ IconSet?: typeof Ionicons }>(() => ({}));

/** If it fails, the next icon that appears tries again. */
const fetchIconSet = () =>
  import('@expo/vector-icons/Ionicons').then(
    ({ default: IconSet }) => useIconSet.setState({ IconSet }),
    () => undefined,
  );

/** Icons are blank until their font has come anyway, so the Join form doesn't wait for their code either. */
export function Glyph(props: ComponentProps<typeof Ionicons>) {
  const { IconSet } = useIconSet();
  useEffect(() => {
    if (!useIconSet.getState().IconSet) void fetchIconSet();
  }, []);
  return IconSet && <IconSet {...props} />;
}
