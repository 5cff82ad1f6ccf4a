import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import InfoIcon from 'lucide-react-native/icons/info';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Paycheck } from '@/domain/pay/paycheck';
import { compareStub, describeStubGap } from '@/domain/pay/stubComparison';
import type { Stub } from '@/domain/records/pay';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters } from '@/store/selectors';

interface StubVerdictProps {
  check: Paycheck;
  stub: Pick<Stub, 'gross' | 'net' | 'settled'>;
}

function getIconProps({ check, stub }: StubVerdictProps) {
  const { gapIn, isShort } = compareStub(check, stub);
  if (!gapIn) return { icon: CircleCheckIcon, tone: 'positive' } as const;
  if (isShort && !stub.settled) return { icon: TriangleAlertIcon, tone: 'danger' } as const;
  return { icon: InfoIcon, tone: 'info' } as const;
}

export function StubVerdict(props: StubVerdictProps) {
  const { title, detail } = describeStubGap(props.check, props.stub, useAppState(selectFormatters));
  const { isStacked } = useScreenLayout();
  return (
    <View accessible aria-live="polite" className="flex-row items-center gap-3">
      {!isStacked && <IconTile {...getIconProps(props)} />}
      <View className="flex-1">
        <Text weight="bold">{title}</Text>
        <Text size="small" color="secondary">
          {detail}
        </Text>
      </View>
    </View>
  );
}
