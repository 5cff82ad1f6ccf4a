import { clsx } from 'clsx';
import AnchorIcon from 'lucide-react-native/icons/anchor';
import AwardIcon from 'lucide-react-native/icons/award';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import IdCardIcon from 'lucide-react-native/icons/id-card';
import StethoscopeIcon from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  countDaysLeft,
  formatDaysLeft,
  getCredentialStatus,
  type CredentialStatus,
} from '@/domain/credentials';
import { joinDetails } from '@/domain/formatting';
import type { Credential, CredentialType } from '@/domain/records/credentials';
import { openRecord } from '@/hooks/navigation';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { CREDENTIAL_TYPE_LABELS } from '@/registry/credentials';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectToday } from '@/store/selectors';

import { Badge, type BadgeProps } from './ui/Badge';
import { IconTile, type IconComponent } from './ui/Icon';
import { useRowClasses } from './ui/ListRow';
import { Pressable } from './ui/Pressable';
import { Text } from './ui/Text';

const STATUS_BADGES: Record<CredentialStatus, BadgeProps> = {
  valid: { label: 'Valid', tone: 'positive' },
  dueSoon: { label: 'Due soon', tone: 'warning' },
  expired: { label: 'Expired', tone: 'danger' },
};

const TYPE_ICONS: Record<CredentialType, IconComponent> = {
  mmc: AnchorIcon,
  twic: IdCardIcon,
  medical: StethoscopeIcon,
  endorsement: AwardIcon,
  other: FileTextIcon,
};

interface CredentialRowProps {
  credential: Credential;
  testID?: string;
  children?: ReactNode;
}

export function CredentialRow({ credential, testID, children }: CredentialRowProps) {
  const { formatIsoDate } = useAppState(selectFormatters);
  const { isStacked } = useScreenLayout();
  const { id, type, name, expiryDate } = credential;
  const daysLeft = countDaysLeft(credential, useAppState(selectToday));
  const badge = STATUS_BADGES[getCredentialStatus(daysLeft)];
  const lineClasses = isStacked
    ? 'items-start gap-1'
    : 'flex-row items-center justify-between gap-2';
  return (
    <Pressable
      role="button"
      testID={testID}
      onPress={() => openRecord('credential', id)}
      className={clsx(useRowClasses(), 'active:opacity-60')}
    >
      {!isStacked && <IconTile icon={TYPE_ICONS[type]} tone={badge.tone} size="small" />}
      <View className="flex-1 gap-1">
        <View className={lineClasses}>
          <Text weight="semibold" className="max-w-full shrink">
            {name}
          </Text>
          <Badge {...badge} />
        </View>
        <View className={lineClasses}>
          <Text size="small" color="secondary" className="max-w-full shrink">
            {joinDetails([CREDENTIAL_TYPE_LABELS[type], formatIsoDate(expiryDate)])}
          </Text>
          <Text size="small" weight="semibold">
            {formatDaysLeft(daysLeft)}
          </Text>
        </View>
        {children}
      </View>
    </Pressable>
  );
}
