import ShipIcon from 'lucide-react-native/icons/ship';
import { z } from 'zod/v3';

import { FormDateField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { RecordRoute } from '@/components/form/RecordRoute';
import { ServiceFields } from '@/components/form/ServiceFields';
import { useRecordForm } from '@/components/form/useRecordForm';
import { ListRow } from '@/components/ui/ListRow';
import type { FieldSchemas } from '@/domain/input/fieldSchemas';
import type { Assignment } from '@/domain/records/seaService';
import {
  getBlankServiceValues,
  getServiceValues,
  requiredServiceSchema,
} from '@/domain/seaService/serviceInput';
import { openRecord } from '@/hooks/navigation';
import { removeAssignment, saveAssignment } from '@/store/actions/seaService';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectHasVessels } from '@/store/selectors';

function createSchema(fields: FieldSchemas) {
  return z.object({ from: fields.date, service: requiredServiceSchema });
}

function AssignmentForm({ record }: { record?: Assignment }) {
  const { formatIsoDate } = useAppState(selectFormatters);
  const hasVessels = useAppState(selectHasVessels);
  const form = useRecordForm({
    createSchema,
    defaultValues: {
      from: formatIsoDate(record?.from),
      service: record ? getServiceValues(record.service) : getBlankServiceValues(hasVessels),
    },
    parentPath: '/discharge',
    isLog: !record,
    buildAction: (values) => saveAssignment({ ...values, id: record?.id }),
  });
  const { control } = form;
  const { vesselId } = form.values.service;
  return (
    <FormScreen
      form={form}
      title="Time on a boat"
      subtitle="You’re on it until you add the next one"
      deletion={
        record && {
          action: removeAssignment(record.id),
          noun: 'entry',
          message: 'Its days stay in your totals, under the boat before it if there is one.',
        }
      }
    >
      <ServiceFields control={control} name="service" />
      <FormDateField control={control} name="from" label="On this boat from" />
      {vesselId !== null && (
        <ListRow
          isCommand
          icon={ShipIcon}
          title="Boat details"
          subtitle="Official number, tonnage, power"
          onPress={() => openRecord('vessel', vesselId)}
        />
      )}
    </FormScreen>
  );
}

export function AssignmentScreen() {
  return <RecordRoute collection="assignments" form={AssignmentForm} />;
}
