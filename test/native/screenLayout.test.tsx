import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { useScreenLayout } from '@/hooks/useScreenLayout';

test('the side insets of a phone in landscape do not count as content width', () => {
  Dimensions.set({ window: { width: 932, height: 430, scale: 3, fontScale: 1 } });
  const insets = { top: 0, bottom: 21, left: 59, right: 59 };
  const { result } = renderHook(useScreenLayout, {
    wrapper: ({ children }) => (
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    ),
  });
  expect(result.current).toMatchObject({ width: 814, hasTwoColumns: false, columnWidth: 608 });
});
