import { RecordRoute } from '@/components/form/RecordRoute';
import type { Rotation } from '@/domain/records/schedule';

import { RotationForm } from './RotationForm';

function RotationEditor({ record }: { record?: Rotation }) {
  return record ? (
    <RotationForm
      record={record}
      title="Correct rotation"
      subtitle="Rewrites every day that it covers"
    />
  ) : (
    <RotationForm title="Change rotation" subtitle="Earlier days stay as they are" />
  );
}

export function RotationScreen() {
  return <RecordRoute collection="rotations" form={RotationEditor} />;
}
