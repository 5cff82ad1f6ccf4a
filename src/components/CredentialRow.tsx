import AnchorIcon from 'lucide-react-native/icons/anchor';
import AwardIcon from 'lucide-react-native/icons/award';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import IdCardIcon from 'lucide-react-native/icons/id-card';
import StethoscopeIcon from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';

import {
  countDaysLeft,
  formatDaysLeft,
  getCredentialStatus,
  type CredentialStatus,
} from '@/domain/credentials';
import { toDayNumber } from '@/domain/dates';
import { joinDetails } from '@/domain/formatting';
import type { Credential, CredentialType } from '@/domain/records/credentials';
import { openRecord } from '@/hooks/navigation';
import { CREDENTIAL_TYPE_LABELS } from '@/registry/credentials';
import { useAppState } from '@/store/AppProvider';
import { selectFormatters, selectToday } from '@/store/selectors';

import type { BadgeProps } from './ui/Badge';
import type { IconComponent } from './ui/Icon';
import { ListRow } from './ui/ListRow';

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
  const { formatDate } = useAppState(selectFormatters);
  const daysLeft = countDaysLeft(credential, useAppState(selectToday));
  const badge = STATUS_BADGES[getCredentialStatus(daysLeft)];
  const details = [
    CREDENTIAL_TYPE_LABELS[credential.type],
    formatDate(toDayNumber(credential.expiryDate)),
    formatDaysLeft(daysLeft),
  ];
  return (
    <ListRow
      testID={testID}
      icon={TYPE_ICONS[credential.type]}
      tone={badge.tone}
      title={credential.name}
      badge={badge}
      subtitle={joinDetails(details)}
      onPress={() => openRecord('credential', credential.id)}
    >
      {children}
    </ListRow>
  );
}
