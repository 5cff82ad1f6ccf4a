import type { CredentialType } from '@/domain/records/credentials';

export interface CredentialPreset {
  label: string;
  name: string;
  type: CredentialType;
  reminderDays: number;
  /** The usual terms of validity. The form offers them and never assumes one. */
  validityYears: number[];
  /** Says which date to enter, for a card that shows several. */
  expiryNote?: string;
}

/** An MMC renewal can be post-dated by up to 8 months. Any 8 months have at least 242 days. */
export const MMC_REMINDER_DAYS = 242;

export const REMINDER_DAY_PRESETS = [30, 60, 90, 180, 365];

export const ALWAYS_EXPIRING_TYPES: CredentialType[] = ['mmc', 'twic', 'medical'];

export const CREDENTIAL_TYPE_LABELS: Record<CredentialType, string> = {
  mmc: 'MMC',
  twic: 'TWIC',
  medical: 'Medical',
  endorsement: 'Endorsement',
  other: 'Other',
};

/** Within a type, the preset with an empty `name` is the custom one. */
export const CREDENTIAL_PRESETS: CredentialPreset[] = [
  {
    label: 'MMC',
    name: 'Merchant Mariner Credential',
    type: 'mmc',
    reminderDays: MMC_REMINDER_DAYS,
    validityYears: [5],
  },
  { label: 'TWIC', name: 'TWIC card', type: 'twic', reminderDays: 180, validityYears: [5] },
  {
    label: 'Medical',
    name: 'Medical certificate',
    type: 'medical',
    reminderDays: 90,
    validityYears: [5, 2],
    expiryNote:
      'The card shows three expiry dates. On inland waters, use the National one. If you need the STCW or pilot date too, add it as its own type.',
  },
  {
    label: 'Medical (STCW)',
    name: 'Medical (STCW)',
    type: 'medical',
    reminderDays: 90,
    validityYears: [2],
    expiryNote: 'Use the STCW date on the card.',
  },
  {
    label: 'Medical (pilot)',
    name: 'Medical (pilot)',
    type: 'medical',
    reminderDays: 90,
    validityYears: [],
    expiryNote: 'Use the pilot date on the card.',
  },
  {
    label: 'Tankerman',
    name: 'Tankerman PIC',
    type: 'endorsement',
    reminderDays: 180,
    validityYears: [5],
  },
  {
    label: 'Radar',
    name: 'Radar observer',
    type: 'endorsement',
    reminderDays: 180,
    validityYears: [5],
  },
  {
    label: 'First aid',
    name: 'First aid and CPR',
    type: 'other',
    reminderDays: 60,
    validityYears: [2],
  },
  { label: 'Endorsement', name: '', type: 'endorsement', reminderDays: 180, validityYears: [5] },
  { label: 'Other', name: '', type: 'other', reminderDays: 90, validityYears: [1, 2, 5] },
];
