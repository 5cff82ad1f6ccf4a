import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useNavigationState } from 'expo-router/react-navigation';
import CalendarDaysIcon from 'lucide-react-native/icons/calendar-days';
import HouseIcon from 'lucide-react-native/icons/house';
import IdCardIcon from 'lucide-react-native/icons/id-card';
import WalletIcon from 'lucide-react-native/icons/wallet';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { IconComponent } from '@/components/ui/Icon';
import { ContentColumn } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { PausableUpdates } from '@/store/AppProvider';

const TABS: { name: string; label: string; icon: IconComponent }[] = [
  { name: 'index', label: 'Home', icon: HouseIcon },
  { name: 'calendar', label: 'Calendar', icon: CalendarDaysIcon },
  { name: 'credentials', label: 'Credentials', icon: IdCardIcon },
  { name: 'pay', label: 'Pay', icon: WalletIcon },
];

/** The four labels fill the tab bar of a 320-point screen at this size. */
const MAX_LABEL_FONT_SIZE = 16;

interface TabBarProps {
  navigation: BottomTabBarProps['navigation'];
  selectedName: string | undefined;
  bottomInset: number;
}

const TabBar = memo(function TabBar({ navigation, selectedName, bottomInset }: TabBarProps) {
  const segments = TABS.map(({ name, label, icon }) => ({
    label,
    icon,
    isSelected: selectedName === name,
    onPress: () => navigation.navigate(name),
  }));
  return (
    <View role="navigation" className="bg-canvas" style={{ paddingBottom: bottomInset }}>
      <ContentColumn className="py-2">
        <SegmentedControl
          label="Main"
          kind="tabs"
          segments={segments}
          maxFontSize={MAX_LABEL_FONT_SIZE}
        />
      </ContentColumn>
    </View>
  );
});

/** Keeps a hidden tab from redrawing. `freezeOnBlur` can leave the wrong tab showing after two quick taps. */
function TabContent({ routeKey, children }: { routeKey: string; children: ReactNode }) {
  const isSelected = useNavigationState((state) => state.routes[state.index]?.key === routeKey);
  return <PausableUpdates isPaused={!isSelected}>{children}</PausableUpdates>;
}

export function TabsLayout() {
  return (
    <Tabs
      tabBar={({ state, navigation, insets }) => (
        <TabBar
          navigation={navigation}
          selectedName={state.routes[state.index]?.name}
          bottomInset={insets.bottom}
        />
      )}
      screenLayout={({ route, children }) => (
        <TabContent routeKey={route.key}>{children}</TabContent>
      )}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
