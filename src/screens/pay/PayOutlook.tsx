import BanknoteIcon from 'lucide-react-native/icons/banknote';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import TrendingUpIcon from 'lucide-react-native/icons/trending-up';
import { View } from 'react-native';

import { EqualRow } from '@/components/ui/EqualRow';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { StatTile } from '@/components/ui/StatTile';
import { FittedText, Text } from '@/components/ui/Text';
import { getNextTwelveMonths, getUnitRange } from '@/domain/dates';
import { formatCount } from '@/domain/formatting';
import { listNextChecks, sumNet } from '@/domain/pay/checks';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectPayLedger, selectToday } from '@/store/selectors';

import { appendIncompleteNote } from './incompleteNote';
import { openCheck } from './navigation';

function NextCheckCard() {
  const today = useAppState(selectToday);
  const { formatMoney, formatNearDate } = useAppState(selectFormatters);
  const checks = listNextChecks(useAppState(selectPayLedger), today);
  if (!checks[0]) return null;
  const { payday } = checks[0];
  const countdown = payday === today ? 'today' : `in ${formatCount(payday - today, 'day')}`;
  return (
    <Pressable
      role="button"
      onPress={() => openCheck(payday)}
      className="flex-row items-center gap-3 rounded-hero border border-divider bg-surface p-4 active:opacity-60"
    >
      <View className="flex-1">
        <Text size="overline" color="positive">
          Next check
        </Text>
        <FittedText testID="pay-next-net" size="display" isTabular>
          {formatMoney(sumNet(checks))}
        </FittedText>
        <Text size="small" color="secondary">
          {appendIncompleteNote(`Net · ${formatNearDate(payday)} · ${countdown}`, checks)}
        </Text>
      </View>
      <Icon icon={ChevronRightIcon} color="secondary" />
    </Pressable>
  );
}

/** The figures that depend on today, whichever year the list shows. */
export function PayOutlook() {
  const today = useAppState(selectToday);
  const ledger = useAppState(selectPayLedger);
  const { formatMoney } = useAppState(selectFormatters);
  const paidChecks = ledger.listChecks({ from: getUnitRange('year', today).from, to: today });
  const comingChecks = ledger.listChecks(getNextTwelveMonths(today));
  return (
    <>
      <NextCheckCard />
      <EqualRow>
        <StatTile
          icon={BanknoteIcon}
          tone="positive"
          label="Year so far"
          value={formatMoney(sumNet(paidChecks))}
          detail={appendIncompleteNote(
            `Net, ${formatCount(paidChecks.length, 'check')}`,
            paidChecks,
          )}
        />
        <StatTile
          icon={TrendingUpIcon}
          tone="info"
          label="12 months"
          value={formatMoney(sumNet(comingChecks))}
          detail={appendIncompleteNote('Net, from today', comingChecks)}
        />
      </EqualRow>
    </>
  );
}
