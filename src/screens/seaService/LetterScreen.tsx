import PlusIcon from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';

import { useParsedDate } from '@/components/form/DateField';
import { FormDateField, FormTextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { useRecordForm } from '@/components/form/useRecordForm';
import { NotFoundScreen } from '@/components/NotFoundScreen';
import { Button } from '@/components/ui/Button';
import type { Impact } from '@/domain/editing/impact';
import type { LetterGroup } from '@/domain/seaService/letters';
import { getBlankServiceValues } from '@/domain/seaService/serviceInput';
import { NEW_RECORD_ID, useRouteParam } from '@/hooks/navigation';
import { removeLetter, saveLetter } from '@/store/actions/letters';
import { useAppState, useAppStore } from '@/store/AppProvider';
import { selectFormatters, selectHasVessels, selectServiceLog } from '@/store/selectors';

import { LetterComparisonCard } from './LetterComparisonCard';
import { createLetterFormSchema, createRowValues, getLetterValues } from './letterFormSchema';
import { LetterRowFields } from './LetterRowFields';
import { OverlappingAdjustmentBanner } from './OverlappingAdjustmentBanner';

/** Returns the letter as saving would store it. The rows of a new one are last in their list. */
function findPreviewedGroup({ after }: Impact, groupId = after.records.letters.at(-1)?.groupId) {
  return after.serviceLog.letterGroups.find(({ id }) => id === groupId);
}

function LetterForm({ group }: { group?: LetterGroup }) {
  const formatters = useAppState(selectFormatters);
  const blankService = getBlankServiceValues(useAppState(selectHasVessels));
  const form = useRecordForm({
    createSchema: createLetterFormSchema,
    defaultValues: group
      ? getLetterValues(group, formatters)
      : { company: '', from: '', to: '', rows: [createRowValues(blankService)] },
    parentPath: '/letters',
    isLog: !group,
    buildAction: (values) => saveLetter({ ...values, id: group?.id }),
  });
  const { control, values, impact } = form;
  const rows = useFieldArray({ control, name: 'rows' });
  const from = useParsedDate(values.from);
  const comparedGroup = impact ? findPreviewedGroup(impact, group?.id) : group;
  const comparison = comparedGroup && (
    <>
      <LetterComparisonCard group={comparedGroup} />
      <OverlappingAdjustmentBanner group={comparedGroup} />
    </>
  );

  function addRow() {
    const { position, route } = values.rows.at(-1)?.service ?? blankService;
    rows.append(createRowValues({ ...blankService, position, route }), { shouldFocus: false });
  }

  return (
    <FormScreen
      form={form}
      title="Company letter"
      subtitle="Or your own count, until you have one"
      deletion={
        group && {
          action: removeLetter(group.id),
          noun: 'letter',
          message: `The letter from ${group.company} will be removed.`,
        }
      }
    >
      {group && comparison}
      <FormTextField control={control} name="company" label="Company" autoCapitalize="words" />
      <FormDateField control={control} name="from" label="From" />
      <FormDateField
        control={control}
        name="to"
        label="To"
        rangeStart={from.ok ? from.value : undefined}
      />
      {rows.fields.map(({ id }, index) => (
        <LetterRowFields
          key={id}
          form={form}
          index={index}
          onRemove={rows.fields.length > 1 ? () => rows.remove(index) : undefined}
        />
      ))}
      <Button label="Add another boat or position" icon={PlusIcon} onPress={addRow} />
      {!group && comparison}
    </FormScreen>
  );
}

function LetterLoader({ id }: { id?: string }) {
  const store = useAppStore();
  // Read once, so that deleting the letter does not replace the form during its exit transition.
  const [group] = useState(() =>
    selectServiceLog(store.getState()).letterGroups.find((item) => item.id === id),
  );
  return group || id === NEW_RECORD_ID ? <LetterForm group={group} /> : <NotFoundScreen />;
}

export function LetterScreen() {
  const id = useRouteParam('id');
  return <LetterLoader key={id} id={id} />;
}
