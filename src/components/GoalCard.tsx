import { clsx } from 'clsx';
import { View } from 'react-native';

import { formatCount, type Formatters } from '@/domain/formatting';
import { describeUnknownRanges } from '@/domain/seaService/coverage';
import { getCompletion, type Progress } from '@/domain/seaService/progress';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters } from '@/store/selectors';

import { CARD_CLASSES } from './ui/Card';
import { Pressable } from './ui/Pressable';
import { ProgressBar } from './ui/ProgressBar';
import { ProgressRing } from './ui/ProgressRing';
import { CappedText, Text } from './ui/Text';

const RING_DIAMETER = 72;
const RING_STROKE_WIDTH = 7;
const MAX_PERCENT_FONT_SIZE = 16;
const GOAL_CARD_CLASSES = clsx(CARD_CLASSES, 'flex-row items-center gap-3 p-4');

interface GoalCardProps {
  title: string;
  progress: Progress;
  /** States which days count. */
  detail?: string;
  onPress?(): void;
}

function describeOutlook(progress: Progress, { formatDate }: Formatters): string {
  const { dayCount, targetDays, reachedDay, projectedDay, unknownRanges } = progress;
  const preposition = progress.isReachedDayApproximate ? 'around' : 'on';
  if (reachedDay !== null) return `Reached ${targetDays} ${preposition} ${formatDate(reachedDay)}`;
  if (dayCount >= targetDays) return `Reached ${targetDays}`;
  if (projectedDay === null) return 'Your schedule doesn’t reach it';
  return `You reach it ${unknownRanges.length > 0 ? 'by' : 'on'} ${formatDate(projectedDay)}`;
}

export function GoalCard({ title, progress, detail, onPress }: GoalCardProps) {
  const formatters = useAppState(selectFormatters);
  const { isStacked } = useScreenLayout();
  const { dayCount, targetDays, isApproximate, unknownRanges } = progress;
  const completion = getCompletion(progress);
  const isReached = completion === 1;
  const percent = `${isReached ? 100 : Math.min(99, Math.round(100 * completion))}%`;
  const days = isReached ? formatCount(dayCount, 'day') : `${dayCount} of ${targetDays} days`;
  const content = (
    <>
      <View className="flex-1 gap-0.5">
        <Text size="overline" color="positive">
          {title}
        </Text>
        <Text size="heading" isTabular>
          {isApproximate ? `About ${days}` : days}
        </Text>
        {isStacked && <ProgressBar progress={completion} />}
        <Text size="small" color="secondary">
          {describeOutlook(progress, formatters)}
        </Text>
        {!!detail && (
          <Text size="caption" color="secondary">
            {detail}
          </Text>
        )}
        {unknownRanges.length > 0 && (
          <Text size="caption" color={isReached ? 'secondary' : 'warning'}>
            {isReached
              ? 'Some dates unknown'
              : `${describeUnknownRanges(unknownRanges, formatters)} At sea then? Add it.`}
          </Text>
        )}
      </View>
      {!isStacked && (
        <ProgressRing
          progress={completion}
          diameter={RING_DIAMETER}
          strokeWidth={RING_STROKE_WIDTH}
          label={percent}
        >
          <CappedText size="small" weight="bold" isTabular maxFontSize={MAX_PERCENT_FONT_SIZE}>
            {percent}
          </CappedText>
        </ProgressRing>
      )}
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      onPress={onPress}
      className={clsx(GOAL_CARD_CLASSES, 'active:opacity-60')}
    >
      {content}
    </Pressable>
  ) : (
    <View accessible className={GOAL_CARD_CLASSES}>
      {content}
    </View>
  );
}
