import ShareIcon from 'lucide-react-native/icons/share';
import { memo, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { ValueLine } from '@/components/ui/ValueLine';
import {
  buildComparisonText,
  compareLetter,
  describeComparison,
  listLoggedLines,
} from '@/domain/seaService/letterComparison';
import type { LetterGroup } from '@/domain/seaService/letters';
import { shareMessage } from '@/hooks/shareMessage';
import { useFileTask } from '@/hooks/useFileTask';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectServiceLog, selectToday } from '@/store/selectors';

/** Renders nothing for a letter that covers no scheduled date. */
export const LetterComparisonCard = memo(function LetterComparisonCard({
  group,
}: {
  group: LetterGroup;
}) {
  const log = useAppState(selectServiceLog);
  const formatters = useAppState(selectFormatters);
  const comparison = compareLetter(log, group, useAppState(selectToday));
  const runFileTask = useFileTask();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!comparison) return null;

  const isMatch = comparison.letterDayCount === comparison.loggedDayCount;
  const shareLines = () =>
    runFileTask((files) => shareMessage(files, buildComparisonText(log, comparison, formatters)));
  return (
    <Card>
      <Text weight="bold" color={isMatch ? 'positive' : 'warning'}>
        {describeComparison(comparison)}
      </Text>
      <Text size="small" color="secondary">
        For {formatters.formatRange(comparison.range)}, your totals use your own count.
      </Text>
      {isExpanded ? (
        <>
          {listLoggedLines(log, comparison, formatters).map((line, index) => (
            <ValueLine key={index} {...line} />
          ))}
          <Button label="Send to the office" icon={ShareIcon} onPress={shareLines} />
        </>
      ) : (
        <Button label="List the days I logged" onPress={() => setIsExpanded(true)} />
      )}
    </Card>
  );
});
