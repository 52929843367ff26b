import { useLayoutEffect, useRef, type ComponentPropsWithRef, type ReactElement } from 'react';
import { View } from 'react-native';

/**
 * The `CellRendererComponent` of a FlashList whose data can shrink. It drops the pending layout event of a removed
 * cell, on which FlashList throws (Shopify/flash-list#2291).
 */
export function ListCell({ onLayout, ...viewProps }: ComponentPropsWithRef<typeof View>): ReactElement {
  const layoutHandler = useRef(onLayout);

  useLayoutEffect(() => {
    layoutHandler.current = onLayout;
    return () => {
      layoutHandler.current = undefined;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={event => layoutHandler.current?.(event)} />;
}
