import MailIcon from 'lucide-react-native/icons/mail';
import PlusIcon from 'lucide-react-native/icons/plus';

import { LetterSuggestionBanner } from '@/components/LetterSuggestionBanner';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeadlineFigure } from '@/components/ui/HeadlineFigure';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { compareLetter, describeComparison } from '@/domain/seaService/letterComparison';
import type { LetterGroup } from '@/domain/seaService/letters';
import { measureSinceLastLetter } from '@/domain/seaService/letterSuggestion';
import { goBack, openRecord } from '@/hooks/navigation';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectServiceLog, selectToday } from '@/store/selectors';

function LetterRow({ group }: { group: LetterGroup }) {
  const { formatRange } = useAppState(selectFormatters);
  const comparison = compareLetter(useAppState(selectServiceLog), group, useAppState(selectToday));
  const isMatch = comparison?.letterDayCount === comparison?.loggedDayCount;
  return (
    <ListRow
      icon={MailIcon}
      tone={isMatch ? 'neutral' : 'warning'}
      title={group.company}
      subtitle={formatRange(group)}
      value={String(group.dayCount)}
      onPress={() => openRecord('letter', group.id)}
    >
      {comparison && (
        <Text size="caption" color={isMatch ? 'positive' : 'warning'}>
          {describeComparison(comparison)}
        </Text>
      )}
    </ListRow>
  );
}

export function LetterListScreen() {
  const log = useAppState(selectServiceLog);
  const { formatDate } = useAppState(selectFormatters);
  const sinceLastLetter = measureSinceLastLetter(log, useAppState(selectToday));
  const header = sinceLastLetter ? (
    <HeadlineFigure
      label="Days since your last letter"
      value={String(sinceLastLetter.dayCount)}
      detail={`Served after ${formatDate(sinceLastLetter.lastDay)}`}
    />
  ) : (
    <EmptyState
      icon={MailIcon}
      title="No letters yet"
      message="Add a company’s sea-service letter to count earlier years, or to check it against your own days."
    />
  );
  return (
    <Screen
      isList
      title="Letters"
      onBack={() => goBack('/discharge')}
      headerActions={
        <Button
          label="Add"
          aria-label="Add a company letter"
          icon={PlusIcon}
          variant="primary"
          onPress={() => openRecord('letter')}
        />
      }
    >
      <CardList
        items={[...log.letterGroups].reverse()}
        getKey={({ id }) => id}
        renderItem={(group) => <LetterRow group={group} />}
        header={
          <>
            {header}
            <LetterSuggestionBanner />
          </>
        }
      />
    </Screen>
  );
}
