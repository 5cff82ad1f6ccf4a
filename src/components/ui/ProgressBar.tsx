import { View } from 'react-native';

/** Decorative: the adjacent text states the same figure. `progress` is clamped to 0–1. */
export function ProgressBar({ progress }: { progress: number }) {
  return (
    <View aria-hidden className="my-1 h-2 overflow-hidden rounded-full bg-raised">
      <View
        className="h-2 rounded-full bg-accent"
        style={{ width: `${100 * Math.min(1, Math.max(0, progress))}%` }}
      />
    </View>
  );
}
