import { clsx } from 'clsx';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { STATUS_ICONS } from '@/components/dayPresentation';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { CappedText, Text } from '@/components/ui/Text';
import { TONES } from '@/components/ui/tones';
import type { DayNumber } from '@/domain/dates';
import { joinDetails } from '@/domain/formatting';
import type { HitchStatus, IntervalStatus } from '@/domain/schedule/hitchStatus';
import {
  CREW_CHANGE_LABELS,
  DAY_STATUS_LABELS,
  formatDayCount,
  formatIntervalLength,
} from '@/domain/schedule/labels';
import { getDayStatus } from '@/domain/schedule/schedule';
import { findVesselOn } from '@/domain/seaService/serviceLog';
import { openRecord } from '@/hooks/navigation';
import { openCrewChange } from '@/hooks/scheduleNavigation';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectSchedule, selectServiceLog, selectToday } from '@/store/selectors';
import { FONT_SIZES } from '@/theme/tokens';

const RING_DIAMETER = 132;
/** The ring fills the card of a 320-point screen at this scale. */
const MAX_RING_SCALE = 1.8;
/** Wide enough for "Day 28" and too narrow for "Day 8 of", so the line breaks before "of". */
const RING_TEXT_WIDTH = 79;

const WAITING_HEADINGS = {
  noSchedule: 'First hitch',
  betweenJobs: 'Between jobs',
  jobEnding: 'At home',
};

function DayRing({ status }: { status: IntervalStatus }) {
  const scale = Math.min(useScreenLayout().fontScale, MAX_RING_SCALE);
  return (
    <ProgressRing
      diameter={RING_DIAMETER * scale}
      progress={status.currentDay / status.totalDays}
      label={formatDayCount(status)}
    >
      <CappedText
        testID="home-day"
        size="title"
        isTabular
        maxFontSize={FONT_SIZES.title.size * scale}
        className="text-center"
        style={{ width: RING_TEXT_WIDTH * scale }}
      >
        Day {status.currentDay}{' '}
        <CappedText color="secondary" maxFontSize={FONT_SIZES.body.size * scale}>
          {formatIntervalLength(status)}
        </CappedText>
      </CappedText>
    </ProgressRing>
  );
}

function CrewChangeLink({
  status,
  crewChangeDay,
}: {
  status: HitchStatus;
  crewChangeDay: DayNumber;
}) {
  const today = useAppState(selectToday);
  const { formatNearDate, formatTime } = useAppState(selectFormatters);
  const { crewChangeTime } = status;
  const scheduledDay = status.location === 'waiting' ? null : status.scheduledCrewChangeDay;
  const details = joinDetails([
    crewChangeDay === today + 1 && 'Tomorrow',
    crewChangeTime && `Crew change at ${formatTime(crewChangeTime)}`,
    scheduledDay !== null && `Scheduled for ${formatNearDate(scheduledDay)}`,
  ]);

  return (
    <Pressable
      role="button"
      onPress={() => openCrewChange(crewChangeDay)}
      accessibilityHint="Moves this crew change"
      className="flex-row items-center gap-3 border-t border-divider p-5 active:opacity-60"
    >
      <View className="flex-1 gap-1">
        <Text size="overline" color="secondary">
          {CREW_CHANGE_LABELS[status.location]}
        </Text>
        <Text testID="home-date" size="figure">
          {formatNearDate(crewChangeDay)}
        </Text>
        {!!details && (
          <Text size="small" color="secondary">
            {details}
          </Text>
        )}
      </View>
      <Icon icon={ChevronRightIcon} color="secondary" />
    </Pressable>
  );
}

function RemainingDays({ status: { location, crewChangeDay } }: { status: HitchStatus }) {
  const today = useAppState(selectToday);
  if (crewChangeDay === null) return <Text size="figure">No next day on yet</Text>;
  const remainingDays = crewChangeDay - today - 1;
  if (remainingDays === 0) {
    return (
      <View testID="home-remaining">
        <Text size="figure">{location === 'aboard' ? 'Last day ' : 'Last day off '}</Text>
        <Text color="secondary">0 days remaining</Text>
      </View>
    );
  }
  return (
    <View testID="home-remaining">
      <Text size="display" isTabular>{`${remainingDays} `}</Text>
      <Text color="secondary">{remainingDays === 1 ? 'day' : 'days'} remaining</Text>
    </View>
  );
}

/** Leads to what a next day on needs: another job, or a rotation for the last one. */
function NextJobButton() {
  const openJob = useAppState(selectSchedule).jobs.find(({ to }) => to === Infinity)?.job;
  return (
    <View className="px-5 pb-5">
      <Button
        label={openJob ? 'Set up rotation' : 'Add your next job'}
        variant="primary"
        onPress={() => openRecord('job', openJob?.id)}
      />
    </View>
  );
}

export function HitchCard({ status }: { status: HitchStatus }) {
  const today = useAppState(selectToday);
  const log = useAppState(selectServiceLog);
  const { isStacked } = useScreenLayout();
  const dayStatus = getDayStatus(log.schedule, today);
  const isWaiting = status.location === 'waiting';
  const { crewChangeDay } = status;
  const vesselName = status.location === 'aboard' && findVesselOn(log, today)?.name;
  const headings = { ...WAITING_HEADINGS, home: 'At home', aboard: DAY_STATUS_LABELS[dayStatus] };

  return (
    <View className="rounded-hero border border-divider bg-surface">
      <View className={clsx('gap-3 p-5', !isStacked && 'flex-row items-center')}>
        <View accessible className={clsx('gap-1', !isStacked && 'flex-1')}>
          <Text size="overline" color={TONES[STATUS_ICONS[dayStatus].tone].color}>
            {headings[isWaiting ? status.reason : status.location]}
          </Text>
          <RemainingDays status={status} />
          {!!vesselName && (
            <Text size="small" weight="semibold" className="pt-1">
              {vesselName}
            </Text>
          )}
        </View>
        {!isWaiting && <DayRing status={status} />}
      </View>
      {crewChangeDay === null ? (
        <NextJobButton />
      ) : (
        <CrewChangeLink status={status} crewChangeDay={crewChangeDay} />
      )}
    </View>
  );
}
