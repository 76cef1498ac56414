import { createNavigatorFactory, StackRouter, useNavigationBuilder } from '@react-navigation/native';
import type { NativeStackNavigatorProps } from '@react-navigation/native-stack';
import { useEffect, useRef, useState, type FocusEvent, type ReactNode } from 'react';
import { View } from 'react-native';
import { focusIsLost } from '@/hooks/use-focus';

/** A covered page keeps its state and focus. One that has never been seen, as Home under a link, is not drawn yet. */
function Page({ onTop, children }: { onTop: boolean; children: ReactNode }) {
  const [seen, setSeen] = useState(onTop);
  if (onTop && !seen) setSeen(true);
  const focused = useRef<HTMLElement>(null);
  useEffect(() => {
    // Not a field, which would bring up a phone's keyboard.
    if (onTop && focusIsLost()) focused.current?.closest<HTMLElement>('button, main')?.focus({ preventScroll: true });
  }, [onTop]);
  const remember = ({ currentTarget, target }: FocusEvent<HTMLElement>) => {
    // React also reports from the page's sheets, which are gone by the time it is back on top.
    if (currentTarget.contains(target)) focused.current = target;
  };
  return (
    seen && (
      <View {...({ onFocus: remember } as object)} style={{ flex: 1, display: onTop ? 'flex' : 'none' }}>
        {children}
      </View>
    )
  );
}

/** The native stack as a browser needs it. The library's brings a header that we never show into the first page. */
function PageStack({ id, children }: NativeStackNavigatorProps) {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, { id, children });
  return render(
    state.routes.map(({ key }, index) => (
      <Page key={key} onTop={index === state.index}>
        {descriptors[key]?.render()}
      </Page>
    )),
  );
}

export const Stack: unknown = createNavigatorFactory(PageStack)();
