import { router } from 'expo-router';
import FileSignatureIcon from 'lucide-react-native/icons/file-pen-line';

import { toIsoDate } from '@/domain/dates';
import { useDispatch } from '@/hooks/useDispatch';
import { updateSettings } from '@/store/actions/settings';
import { useAppState } from '@/store/AppProvider';
import { selectLetterSuggestion, selectToday } from '@/store/selectors';

import { Banner } from './ui/Banner';

export function LetterSuggestionBanner() {
  const suggestion = useAppState(selectLetterSuggestion);
  const today = useAppState(selectToday);
  const tryDispatch = useDispatch();
  if (!suggestion) return null;

  const { reason, job } = suggestion;
  const dismissal =
    reason === 'jobEnd'
      ? { letterSuggestionDismissedJobId: job.id }
      : { letterSuggestionDismissedOn: toIsoDate(today) };
  return (
    <Banner
      tone="info"
      icon={FileSignatureIcon}
      message={
        reason === 'jobEnd'
          ? `Ask ${job.name ?? 'your last company'} for a letter of your sea time there. It gets harder later.`
          : 'A year or more of your sea time is on no company letter. Ask the office for one.'
      }
      actions={[
        {
          label: 'Draft the letter',
          onPress: () => router.navigate({ pathname: '/letter-draft', params: { job: job.id } }),
        },
        { label: 'Not now', onPress: () => tryDispatch(updateSettings(dismissal)) },
      ]}
    />
  );
}
