import { router } from 'expo-router';
import BanknoteIcon from 'lucide-react-native/icons/banknote';
import TrendingUpIcon from 'lucide-react-native/icons/trending-up';
import WalletIcon from 'lucide-react-native/icons/wallet';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RecordGroup } from '@/components/ui/RecordGroup';
import { Screen } from '@/components/ui/Screen';
import { Disclosure } from '@/components/ui/Section';
import { showToast } from '@/components/ui/Toast';
import { toCents } from '@/domain/pay/money';
import { getRatesOn, sortRateChanges } from '@/domain/pay/rates';
import { RATE_FIELDS, type PayProfile, type RateChange } from '@/domain/records/pay';
import { goBack, openRecord } from '@/hooks/navigation';
import { sortByText } from '@/lib/sorting';
import { useAppState } from '@/providers/AppProvider';
import { selectFormatters, selectToday } from '@/store/selectors';

import { DeductionList } from './DeductionList';
import { FREQUENCY_OPTIONS, getRateLabel } from './payLabels';
import { PayProfileForm } from './PayProfileScreen';

function PaySetupMenu({ payProfile }: { payProfile: PayProfile }) {
  const { rateChanges, extraPay } = useAppState((state) => state.records);
  const { formatMoney, formatIsoDate } = useAppState(selectFormatters);
  const rates = getRatesOn(payProfile, rateChanges, useAppState(selectToday));
  const formatAmount = (amount: string | null) => formatMoney(toCents(amount ?? '0'));
  const rateText =
    payProfile.basis === 'salary'
      ? `${formatAmount(rates.annualSalary)} a year`
      : `${formatAmount(rates.dayRate)} a day`;
  const frequencyText = FREQUENCY_OPTIONS.find(
    ({ value }) => value === payProfile.frequency,
  )?.label;

  function describeRaise(change: RateChange): string {
    return RATE_FIELDS.filter((field) => change[field] !== null)
      .map((field) => `${getRateLabel(field, payProfile.basis)} ${formatAmount(change[field])}`)
      .join(' · ');
  }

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
        subtitle={`${rateText} · ${frequencyText}`}
        onPress={() => router.navigate('/pay-profile')}
      />
      <DeductionList />
      <Disclosure shouldExpand={rateChanges.length + extraPay.length > 0}>
        <RecordGroup addLabel="Add a raise" onAdd={() => openRecord('raise')}>
          {sortRateChanges(rateChanges).map((change) => (
            <ListRow
              key={change.id}
              icon={TrendingUpIcon}
              title={`Raise from ${formatIsoDate(change.effectiveFrom)}`}
              subtitle={describeRaise(change)}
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
              value={formatAmount(amount)}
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
  const payProfile = useAppState((state) => state.records.payProfile);
  if (payProfile) return <PaySetupMenu payProfile={payProfile} />;
  return (
    <PayProfileForm onSaved={() => showToast({ message: 'Saved. Now add your deductions.' })} />
  );
}
