import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Wraps cells over a drawing. The extra width keeps a rounding error from wrapping a row early. */
export function CellOverlay({ children }: { children: ReactNode }) {
  return (
    <View className="absolute -right-0.5 bottom-0 left-0 top-0 flex-row flex-wrap content-start">
      {children}
    </View>
  );
}
