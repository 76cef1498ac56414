import type Ionicons from '@expo/vector-icons/Ionicons';
import { useEffect, type ComponentProps } from 'react';
import { create } from 'zustand';

const useIconSet = create<{ IconSet?: typeof Ionicons }>(() => ({}));

/** If it fails, the next icon that appears tries again, and so does the network's return. */
function fetchIconSet(): void {
  if (useIconSet.getState().IconSet) return;
  import('@expo/vector-icons/Ionicons').then(
    ({ default: IconSet }) => {
      // Otherwise the first icon asks for the font, and leaves a failure unhandled.
      IconSet.loadFont().catch(() => undefined);
      useIconSet.setState({ IconSet });
    },
    () => addEventListener('online', fetchIconSet, { once: true }),
  );
}

/** Icons are blank until their font has come anyway, so the Join form doesn't wait for their code either. */
export function Glyph(props: ComponentProps<typeof Ionicons>) {
  const { IconSet } = useIconSet();
  useEffect(() => fetchIconSet(), []);
  return IconSet && <IconSet {...props} />;
}
