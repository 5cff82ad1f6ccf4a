import { router } from 'expo-router';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { NotFoundScreen } from '@/components/NotFoundScreen';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { hideToast } from '@/components/ui/Toast';
import { joinDetails } from '@/domain/formatting';
import { findCheckOn } from '@/domain/pay/checks';
import { goBack, NEW_RECORD_ID, parseDayParam, useRouteParam } from '@/hooks/navigation';
import { useAppState } from '@/store/AppProvider';
import { selectPayLedger, selectToday } from '@/store/selectors';

import { DeductionList } from './DeductionList';
import { getSetupPath, openDeduction, useRouteJob, type SetupStep } from './navigation';
import { PaydaysForm } from './PaydaysScreen';
import { RateForm } from './RateScreen';
import type { EarlierDaysAnswer } from './useEarlierDays';
import { useIsUsPay, useJobName } from './useJobRecords';
import { WithholdingForm } from './WithholdingScreen';
import { CheckLines } from '../pay/CheckLines';
import { StubForm } from '../pay/StubScreen';

const STEP_NAMES = ['rate', 'paydays', 'taxes', 'deductions', 'stub'];

function finishSetup() {
  router.dismissTo('/pay');
}

interface DeductionsStepProps {
  jobId: string;
  step: SetupStep;
  /** True if no check has the dates of the user's stub, so that there is nothing to compare. */
  isLast: boolean;
}

function DeductionsStep({ jobId, step, isLast }: DeductionsStepProps) {
  return (
    <Screen
      title="Deductions"
      subtitle={step.label}
      onBack={() => goBack(getSetupPath(jobId))}
      footer={
        <Button
          label={isLast ? 'See my checks' : 'Next'}
          variant="primary"
          onPress={isLast ? finishSetup : () => step.onDone()}
        />
      }
    >
      <Text color="secondary">Add what else your stub takes out, such as insurance or dues.</Text>
      <DeductionList jobId={jobId} isSetup />
    </Screen>
  );
}

/** Each step saves its own records, so leaving set-up halfway loses nothing. */
export function SetupStepContent({ name }: { name: string | undefined }) {
  const job = useRouteJob();
  const jobName = useJobName(job?.id);
  const isUsPay = useIsUsPay();
  const today = useAppState(selectToday);
  const ledger = useAppState(selectPayLedger);
  const [periodEnd, setPeriodEnd] = useState(useRouteParam('periodEnd'));
  const [savedAnswer, setSavedAnswer] = useState<EarlierDaysAnswer>();
  // A saved form is finished, so a new one takes its place for when the user comes back.
  const [saveCount, setSaveCount] = useState(0);
  const stepNames = STEP_NAMES.filter((stepName) => isUsPay || stepName !== 'taxes');
  const index = stepNames.indexOf(name ?? '');

  const step: SetupStep = {
    label: joinDetails([jobName, `Step ${index + 1} of ${stepNames.length}`]),
    isRevisited: saveCount > 0,
    onDone(nextPeriodEnd = periodEnd) {
      const nextName = stepNames[index + 1];
      if (!nextName) return finishSetup();
      // The toast would cover the next step's fields, and Back already serves as its Undo.
      hideToast();
      setPeriodEnd(nextPeriodEnd);
      setSaveCount(saveCount + 1);
      const params = { step: nextName, job: job?.id, periodEnd: nextPeriodEnd };
      router.push({ pathname: '/pay-setup/[step]', params });
    },
  };

  if (name === 'rate') return <RateForm key={saveCount} step={step} />;
  if (!job || index === -1) return <NotFoundScreen />;
  const stubDay = parseDayParam(periodEnd, today);
  if (name === 'paydays') {
    return (
      <PaydaysForm
        key={saveCount}
        job={job}
        step={step}
        periodEnd={stubDay}
        savedAnswer={savedAnswer}
        onAnswer={setSavedAnswer}
      />
    );
  }
  if (name === 'taxes') return <WithholdingForm key={saveCount} job={job} step={step} />;

  const stubCheck = stubDay === null ? undefined : findCheckOn(ledger, stubDay);
  const check = stubCheck?.jobId === job.id ? stubCheck : undefined;
  if (name === 'deductions') return <DeductionsStep jobId={job.id} step={step} isLast={!check} />;
  if (!check) return <NotFoundScreen />;
  return (
    <StubForm record={check.stub ?? undefined} periodEnd={check.to} step={step}>
      <Section title="The estimate">
        <CheckLines check={check} />
      </Section>
      <Button
        label="Add deduction"
        icon={PlusIcon}
        onPress={() => openDeduction(job.id, NEW_RECORD_ID, true)}
      />
    </StubForm>
  );
}

export function SetupStepScreen() {
  return <SetupStepContent name={useRouteParam('step')} />;
}
