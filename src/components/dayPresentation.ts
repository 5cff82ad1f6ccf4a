import type { DayMarkKind } from '@/domain/dayMarks';
import type { Whereabouts } from '@/domain/planning/occasions';
import type { DayStatus } from '@/domain/schedule/schedule';

import type { BadgeProps } from './ui/Badge';
import type { IconComponent } from './ui/Icon';
import {
  BanknoteIcon,
  CalendarHeartIcon,
  CircleMinusIcon,
  ClockIcon,
  FlagIcon,
  HouseIcon,
  IdCardIcon,
  PencilIcon,
  ShipIcon,
  ThermometerIcon,
} from './ui/icons';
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
  none: { icon: CircleMinusIcon, tone: 'neutral' },
};

export const MARK_ICONS: Record<DayMarkKind, IconStyle> = {
  payday: { icon: BanknoteIcon, tone: 'positive' },
  expiry: { icon: IdCardIcon, tone: 'danger' },
  holiday: { icon: FlagIcon, tone: 'neutral' },
  personal: { icon: CalendarHeartIcon, tone: 'info' },
  note: { icon: PencilIcon, tone: 'neutral' },
};

export const WHEREABOUTS_BADGES: Record<Whereabouts, BadgeProps> = {
  home: { label: 'Home', tone: 'info' },
  aboard: { label: 'Aboard', tone: 'positive' },
  crewChange: { label: 'Crew-change day', tone: 'warning' },
  none: { label: 'No schedule', tone: 'neutral' },
};
