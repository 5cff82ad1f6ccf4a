import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useScreenLayout } from '@/hooks/useScreenLayout';

import { Icon } from './Icon';
import { Text } from './Text';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-3">
      <Text role="heading" aria-level={2} size="overline" color="secondary" className="pt-3">
        {title}
      </Text>
      {children}
    </View>
  );
}

interface DisclosureProps {
  label?: string;
  /** Expands the content when it becomes true, as for a hidden field with a value or an error. */
  shouldExpand?: boolean;
  children: ReactNode;
}

export function Disclosure({
  label = 'More options',
  shouldExpand = false,
  children,
}: DisclosureProps) {
  const [state, setState] = useState({ isExpanded: shouldExpand, shouldExpand });
  if (state.shouldExpand !== shouldExpand) {
    setState({ isExpanded: state.isExpanded || shouldExpand, shouldExpand });
  }
  const { isExpanded } = state;
  return (
    <View className="gap-4">
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setState({ isExpanded: !isExpanded, shouldExpand })}
        className="min-h-12 flex-row items-center gap-2 active:opacity-60"
      >
        <Text weight="semibold" color="positive" className="shrink">
          {label}
        </Text>
        <Icon icon={isExpanded ? ChevronUpIcon : ChevronDownIcon} color="positive" size={18} />
      </Pressable>
      {isExpanded && children}
    </View>
  );
}

/** Shows `left` beside `right` on a wide screen, and above it otherwise. */
export function Columns({ left, right }: { left: ReactNode; right: ReactNode }) {
  const { hasTwoColumns } = useScreenLayout();
  const columnClasses = hasTwoColumns ? 'flex-1 gap-3' : 'gap-3';
  return (
    <View className={hasTwoColumns ? 'flex-row items-start gap-4' : 'gap-3'}>
      <View className={columnClasses}>{left}</View>
      <View className={columnClasses}>{right}</View>
    </View>
  );
}
