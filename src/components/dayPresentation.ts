import ArrowLeftRightIcon from 'lucide-react-native/icons/arrow-left-right';
import BanknoteIcon from 'lucide-react-native/icons/banknote';
import CalendarClockIcon from 'lucide-react-native/icons/calendar-clock';
import CalendarHeartIcon from 'lucide-react-native/icons/calendar-heart';
import CircleMinusIcon from 'lucide-react-native/icons/circle-minus';
import ClockIcon from 'lucide-react-native/icons/clock';
import FlagIcon from 'lucide-react-native/icons/flag';
import GraduationCapIcon from 'lucide-react-native/icons/graduation-cap';
import HouseIcon from 'lucide-react-native/icons/house';
import IdCardIcon from 'lucide-react-native/icons/id-card';
import PencilIcon from 'lucide-react-native/icons/pencil';
import ShipIcon from 'lucide-react-native/icons/ship';
import ThermometerIcon from 'lucide-react-native/icons/thermometer';
import WrenchIcon from 'lucide-react-native/icons/wrench';

import type { DayMarkKind } from '@/domain/dayMarks';
import type { DayLocation } from '@/domain/planning/occasions';
import type { DayStatus } from '@/domain/schedule/dayKinds';

import type { BadgeProps } from './ui/Badge';
import type { IconComponent } from './ui/Icon';
import type { Tone } from './ui/tones';

interface IconStyle {
  icon: IconComponent;
  tone: Tone;
}

export const STATUS_ICONS: Record<DayStatus, IconStyle> = {
  on: { icon: ShipIcon, tone: 'positive' },
  off: { icon: HouseIcon, tone: 'info' },
  rideOver: { icon: ClockIcon, tone: 'warning' },
  homeEarly: { icon: HouseIcon, tone: 'info' },
  sick: { icon: ThermometerIcon, tone: 'danger' },
  tradeOn: { icon: ArrowLeftRightIcon, tone: 'positive' },
  tradeOff: { icon: ArrowLeftRightIcon, tone: 'info' },
  otherWork: { icon: WrenchIcon, tone: 'positive' },
  paidAshore: { icon: GraduationCapIcon, tone: 'info' },
  betweenJobs: { icon: HouseIcon, tone: 'neutral' },
  none: { icon: CircleMinusIcon, tone: 'neutral' },
};

export const CREW_CHANGE_ICON: IconStyle = { icon: CalendarClockIcon, tone: 'warning' };

export const MARK_ICONS: Record<DayMarkKind, IconStyle> = {
  payday: { icon: BanknoteIcon, tone: 'positive' },
  expiry: { icon: IdCardIcon, tone: 'danger' },
  holiday: { icon: FlagIcon, tone: 'neutral' },
  personal: { icon: CalendarHeartIcon, tone: 'info' },
  note: { icon: PencilIcon, tone: 'neutral' },
};

export const LOCATION_BADGES: Record<DayLocation, BadgeProps> = {
  home: { label: 'Home', tone: 'info' },
  aboard: { label: 'Aboard', tone: 'positive' },
  crewChange: { label: 'Crew-change day', tone: 'warning' },
  none: { label: 'No schedule', tone: 'neutral' },
};
