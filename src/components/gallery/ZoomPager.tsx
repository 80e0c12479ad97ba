import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gallery } from 'react-native-zoom-toolkit';

import { Column } from '@/components/ui/layout';
import { useColors } from '@/design/useColors';

interface ZoomPagerProps<Item> {
  items: Item[];
  initialIndex?: number;
  /** Renders an image that fills its parent. */
  renderImage: (item: Item) => ReactNode;
  onIndexChange?: (index: number) => void;
}

/** Images on black, with pinch to zoom and swipe to page. */
export function ZoomPager<Item>({
  items,
  renderImage,
  ...galleryProps
}: ZoomPagerProps<Item>): ReactNode {
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);
  const backgroundColor = useColors().viewerBackground;
  return (
    <Column
      fills
      style={{ backgroundColor }}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      {size && (
        <View style={StyleSheet.absoluteFill}>
          <Gallery
            {...galleryProps}
            data={items}
            renderItem={(item) => <View style={[size, styles.page]}>{renderImage(item)}</View>}
          />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { pointerEvents: 'none' },
});
