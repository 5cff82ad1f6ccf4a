import {
  useController,
  type Control,
  type FieldErrors,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { getServiceValues, type ServiceValues } from '@/domain/seaService/serviceInput';
import { listVesselsNamed, searchVessels } from '@/domain/seaService/vessels';
import { useAppState } from '@/store/AppProvider';
import { selectRecentServices, selectServiceLog, selectVesselOptions } from '@/store/selectors';

import { YES_NO_OPTIONS } from './fields';
import { ServiceCompletions } from './ServiceCompletions';

const MAX_MATCH_COUNT = 3;
const TEXT_FIELDS = [
  { field: 'position', label: 'Position (optional)' },
  { field: 'route', label: 'Route (optional)' },
] as const;

type VesselChoice = Pick<ServiceValues, 'vesselSource' | 'vesselId'>;

interface ServiceFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, ServiceValues>;
  label?: string;
  /** For an optional service: the label of the option that leaves it out, as in "My usual boat". */
  noneLabel?: string;
}

function createOption(
  label: string,
  vesselSource: ServiceValues['vesselSource'],
  vesselId: string | null = null,
) {
  return { label, value: { vesselSource, vesselId } };
}

/**
 * The vessel, position, route and twelve-hour answer of a record. To use it in a form:
 *
 *     schema:         z.object({ service: optionalServiceSchema })   // or requiredServiceSchema
 *     defaultValues:  { service: getServiceValues(record?.service) }
 *     buildAction:    runWithService(values.service, (service) => saveRecord({ service }))
 *
 * See `domain/seaService/serviceInput` and `store/actions/seaService`.
 */
export function ServiceFields<Values extends FieldValues, Output>({
  control,
  name,
  label = 'Boat',
  noneLabel,
}: ServiceFieldsProps<Values, Output>) {
  const { vessels, vesselLabels } = useAppState(selectServiceLog);
  const savedOptions = useAppState(selectVesselOptions);
  const recentServices = useAppState(selectRecentServices);
  const controller = useController({ control, name });
  const values: ServiceValues = controller.field.value;
  // The error of an object field is nested like its value.
  const errors = controller.fieldState.error as FieldErrors<ServiceValues> | undefined;
  const setValues = (changes: Partial<ServiceValues>) =>
    controller.field.onChange({ ...values, ...changes });

  const options = [
    ...(noneLabel ? [createOption(noneLabel, 'none')] : []),
    ...savedOptions.map((option) => createOption(option.label, 'saved', option.value)),
    createOption('New boat', 'new'),
    createOption('Boat not named', 'unnamed'),
  ];
  const selected = options.find(
    ({ value }) => value.vesselSource === values.vesselSource && value.vesselId === values.vesselId,
  );
  const isNew = values.vesselSource === 'new';
  const matches = isNew ? searchVessels(vessels, values.vesselName) : [];

  /** Repeats the user's latest answers for the chosen vessel. Another vessel's hours never apply. */
  function chooseVessel(choice: VesselChoice) {
    if (choice === selected?.value) return;
    const previous = getServiceValues(
      recentServices.find(({ vesselId }) => vesselId !== null && vesselId === choice.vesselId),
    );
    setValues({
      ...choice,
      position: previous.position || values.position,
      route: previous.route || values.route,
      twelveHourDays: previous.twelveHourDays,
    });
  }

  return (
    <>
      {(vessels.length > 0 || !!noneLabel || !isNew) && (
        <ChoiceField
          isList
          label={label}
          options={options}
          value={selected?.value}
          error={errors?.vesselSource?.message}
          onChange={chooseVessel}
        />
      )}
      {isNew && (
        <TextField
          label="Vessel name"
          autoCapitalize="words"
          autoCorrect={false}
          value={values.vesselName}
          error={errors?.vesselName?.message}
          onChangeText={(vesselName) => setValues({ vesselName, isDistinctVessel: false })}
        />
      )}
      {matches.length > 0 && (
        <ChipRow>
          {matches.slice(0, MAX_MATCH_COUNT).map(({ id }) => (
            <Chip
              key={id}
              label={`Use ${vesselLabels.get(id)}`}
              onPress={() => chooseVessel({ vesselSource: 'saved', vesselId: id })}
            />
          ))}
        </ChipRow>
      )}
      {listVesselsNamed(matches, values.vesselName).length > 0 && (
        <SwitchRow
          label="A different boat with the same name"
          value={values.isDistinctVessel}
          onChange={(isDistinctVessel) => setValues({ isDistinctVessel })}
        />
      )}
      {values.vesselSource !== 'none' && (
        <>
          {TEXT_FIELDS.map(({ field, label }) => (
            <View key={field} className="gap-2">
              <TextField
                label={label}
                autoCapitalize="words"
                value={values[field]}
                error={errors?.[field]?.message}
                onChangeText={(text) => setValues({ [field]: text })}
              />
              <ServiceCompletions
                field={field}
                text={values[field]}
                onSelect={(text) => setValues({ [field]: text })}
              />
            </View>
          ))}
          <ChoiceField<boolean | null>
            label="Twelve-hour days?"
            options={YES_NO_OPTIONS}
            value={values.twelveHourDays}
            error={errors?.twelveHourDays?.message}
            hint="On a boat allowed two watches, each may count as a day and a half."
            onChange={(twelveHourDays) => setValues({ twelveHourDays })}
          />
        </>
      )}
    </>
  );
}
