import { createNavigatorFactory, StackRouter, useNavigationBuilder } from '@react-navigation/native';
import type { NativeStackNavigatorProps } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

/** A covered page keeps its state. One that has never been seen, as Home under a link, is not drawn yet. */
function Page({ onTop, children }: { onTop: boolean; children: ReactNode }) {
  const [seen, setSeen] = useState(onTop);
  if (onTop && !seen) setSeen(true);
  return seen && <View style={{ flex: 1, display: onTop ? 'flex' : 'none' }}>{children}</View>;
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
