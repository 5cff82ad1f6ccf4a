import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { DateField } from '@/components/form/DateField';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { showErrorToast } from '@/components/ui/Toast';
import type { DayRange } from '@/domain/dates';
import { optionalTextSchema } from '@/domain/input/fieldSchemas';
import type { Mariner } from '@/domain/records/settings';
import { goBack } from '@/hooks/navigation';
import { useDispatch } from '@/hooks/useDispatch';
import { updateSettings } from '@/store/actions/settings';
import { useAppState } from '@/store/AppProvider';

import type { RangeFields } from './useRangeFields';

const SOCIAL_SECURITY_PATTERN = /^\d{3}[- ]\d{2}[- ]\d{4}$/;
const referenceNumberSchema = optionalTextSchema.refine(
  (text) => !SOCIAL_SECURITY_PATTERN.test(text ?? ''),
  'That isn’t a mariner reference number. Use the one on your MMC, or leave it blank.',
);

interface PaperworkFormProps {
  title: string;
  subtitle: string;
  /** The fields that choose what the document is about. */
  subjectFields: ReactNode;
  rangeFields: RangeFields;
  onExport(request: Mariner & { range: DayRange }): void;
  children: ReactNode;
}

/** Asks for the mariner and the dates of a document. The mariner is remembered in the settings. */
export function PaperworkForm(props: PaperworkFormProps) {
  const { title, subtitle, subjectFields, rangeFields, onExport, children } = props;
  const settings = useAppState((state) => state.records.settings);
  const tryDispatch = useDispatch();
  const [nameText, setNameText] = useState(settings.marinerName ?? '');
  const [numberText, setNumberText] = useState(settings.marinerReferenceNumber ?? '');
  const name = optionalTextSchema.safeParse(nameText);
  const number = referenceNumberSchema.safeParse(numberText);
  const mariner = name.success &&
    number.success && { marinerName: name.data, marinerReferenceNumber: number.data };
  const saveMariner = () => mariner && tryDispatch(updateSettings(mariner));

  function exportDocument() {
    const { range } = rangeFields;
    if (!mariner || !range) showErrorToast('Check the marked fields.');
    else if (saveMariner()) onExport({ ...mariner, range });
  }

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      footer={<Button label="Make PDF" variant="primary" onPress={exportDocument} />}
      onBack={() => goBack('/discharge')}
    >
      <View className="gap-4">
        <TextField
          label="Your name"
          autoCapitalize="words"
          autoComplete="name"
          value={nameText}
          error={name.error?.issues[0]?.message}
          onChangeText={setNameText}
          onBlur={saveMariner}
        />
        <TextField
          label="Mariner reference number (optional)"
          inputMode="numeric"
          hint="It’s printed on your MMC."
          value={numberText}
          error={number.error?.issues[0]?.message}
          onChangeText={setNumberText}
          onBlur={saveMariner}
        />
        {subjectFields}
        <DateField {...rangeFields.fromField} />
        <DateField {...rangeFields.toField} />
        {children}
      </View>
    </Screen>
  );
}
