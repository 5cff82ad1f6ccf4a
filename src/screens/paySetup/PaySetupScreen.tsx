import { router } from 'expo-router';
import BanknoteIcon from 'lucide-react-native/icons/banknote';
import TrendingUpIcon from 'lucide-react-native/icons/trending-up';
import WalletIcon from 'lucide-react-native/icons/wallet';

import { Button } from '@/components/ui/Button';
import { Disclosure } from '@/components/ui/Disclosure';
import { ListRow } from '@/components/ui/ListRow';
import { RecordGroup } from '@/components/ui/RecordGroup';
import { Screen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/Toast';
import { describeRecord } from '@/domain/editing/recordDescriptions';
import { toCents } from '@/domain/pay/money';
import { findTermsOn } from '@/domain/pay/terms';
import type { PayTerms } from '@/domain/records/pay';
import { filterByJob } from '@/domain/schedule/jobs';
import { goBack, openRecord } from '@/hooks/navigation';
import { sortByText } from '@/lib/sorting';
import { useAppState } from '@/store/AppProvider';
import { selectCurrentJob, selectFormatters } from '@/store/selectors';

import { DeductionList } from './DeductionList';
import { PayProfileForm } from './PayProfileScreen';

function PaySetupMenu({ terms }: { terms: PayTerms }) {
  const { payTerms, extraPay } = useAppState((state) => state.records);
  const formatters = useAppState(selectFormatters);
  const { formatMoney, formatIsoDate } = formatters;
  const raises = sortByText(
    payTerms.filter(({ from }) => from),
    ({ from }) => from ?? '',
  );

  return (
    <Screen
      title="Pay setup"
      onBack={() => goBack('/pay')}
      footer={
        <Button label="See my checks" variant="primary" onPress={() => router.dismissTo('/pay')} />
      }
    >
      <ListRow
        icon={WalletIcon}
        tone="positive"
        title="Rate and paydays"
        subtitle={describeRecord('payTerms', terms, formatters)}
        onPress={() => router.navigate('/pay-profile')}
      />
      <DeductionList />
      <Disclosure shouldExpand={raises.length + extraPay.length > 0}>
        <RecordGroup addLabel="Add a raise" onAdd={() => openRecord('raise')}>
          {raises.map((change) => (
            <ListRow
              key={change.id}
              icon={TrendingUpIcon}
              title={`Raise from ${formatIsoDate(change.from)}`}
              subtitle={describeRecord('payTerms', { ...change, from: null }, formatters)}
              onPress={() => openRecord('raise', change.id)}
            />
          ))}
        </RecordGroup>
        <RecordGroup addLabel="Add extra pay" onAdd={() => openRecord('extra-pay')}>
          {sortByText(extraPay, ({ date }) => date).map(({ id, label, date, amount }) => (
            <ListRow
              key={id}
              icon={BanknoteIcon}
              title={label}
              subtitle={formatIsoDate(date)}
              value={formatMoney(toCents(amount))}
              onPress={() => openRecord('extra-pay', id)}
            />
          ))}
        </RecordGroup>
      </Disclosure>
    </Screen>
  );
}

/** Starts with the rate form. Once a profile exists, it lists the deductions and other options. */
export function PaySetupScreen() {
  const terms = useAppState((state) =>
    findTermsOn(filterByJob(state.records.payTerms, selectCurrentJob(state)?.id), state.today),
  );
  if (terms) return <PaySetupMenu terms={terms} />;
  return (
    <PayProfileForm onSaved={() => showToast({ message: 'Saved. Now add your deductions.' })} />
  );
}
