import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ComponentPropsWithRef, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';

/** Drops the pending layout event of a removed cell, on which FlashList throws (Shopify/flash-list#2291). */
function ListCell({ onLayout, ...viewProps }: ComponentPropsWithRef<typeof View>): ReactElement {
  const layoutHandler = useRef(onLayout);

  useLayoutEffect(() => {
    layoutHandler.current = onLayout;
    return () => {
      layoutHandler.current = undefined;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={event => layoutHandler.current?.(event)} />;
}

interface AppListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

export function AppList<Item>(listProps: AppListProps<Item>): ReactElement {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      // The default scrolls to keep the first row in place, which hides a banner or a row inserted above it.
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
    />
  );
}
