import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import CalendarDaysIcon from 'lucide-react-native/icons/calendar-days';
import HouseIcon from 'lucide-react-native/icons/house';
import IdCardIcon from 'lucide-react-native/icons/id-card';
import WalletIcon from 'lucide-react-native/icons/wallet';
import { View } from 'react-native';

import { PausedWhenBlurred } from '@/components/PausedWhenBlurred';
import type { IconComponent } from '@/components/ui/Icon';
import { ContentColumn } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';

const TABS: { name: string; label: string; icon: IconComponent }[] = [
  { name: 'index', label: 'Home', icon: HouseIcon },
  { name: 'calendar', label: 'Calendar', icon: CalendarDaysIcon },
  { name: 'credentials', label: 'Credentials', icon: IdCardIcon },
  { name: 'pay', label: 'Pay', icon: WalletIcon },
];

/** The four labels fill the dock of a 320-point screen at this size. */
const MAX_LABEL_FONT_SIZE = 16;

function Dock({ state, navigation, insets }: BottomTabBarProps) {
  const segments = TABS.map(({ name, label, icon }) => ({
    label,
    icon,
    isSelected: state.routes[state.index]?.name === name,
    onPress: () =>
      navigation.navigate(name, state.routes.find((route) => route.name === name)?.params),
  }));
  return (
    <View role="navigation" className="bg-canvas" style={{ paddingBottom: insets.bottom }}>
      <ContentColumn className="py-2">
        <SegmentedControl label="Main" segments={segments} maxFontSize={MAX_LABEL_FONT_SIZE} />
      </ContentColumn>
    </View>
  );
}

export function TabsLayout() {
  return (
    <Tabs
      tabBar={(props) => <Dock {...props} />}
      screenLayout={({ children }) => <PausedWhenBlurred>{children}</PausedWhenBlurred>}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
