import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import { use, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorRevealContext, type ErrorReveal } from './errorReveal';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface DisclosureProps {
  label?: string;
  /** Expands the content when it becomes true, as for a hidden field with a value. */
  shouldExpand?: boolean;
  children: ReactNode;
}

/** In a form, it keeps its fields mounted, and expands when a save finds an error in one. */
export function Disclosure({
  label = 'More options',
  shouldExpand = false,
  children,
}: DisclosureProps) {
  const form = use(ErrorRevealContext);
  const [state, setState] = useState({ isExpanded: shouldExpand, shouldExpand });
  if (state.shouldExpand !== shouldExpand) {
    setState({ isExpanded: state.isExpanded || shouldExpand, shouldExpand });
  }
  const { isExpanded } = state;
  const errorReveal: ErrorReveal | null = form && {
    failureCount: form.failureCount,
    revealError(field, announcement) {
      setState({ isExpanded: true, shouldExpand });
      form.revealError(field, announcement);
    },
  };

  return (
    <View className="gap-2">
      <Pressable
        role="button"
        isRepeatable
        aria-expanded={isExpanded}
        onPress={() => setState({ isExpanded: !isExpanded, shouldExpand })}
        className="min-h-12 flex-row items-center gap-2 active:opacity-60"
      >
        <Text weight="semibold" color="positive" className="shrink">
          {label}
        </Text>
        <Icon icon={isExpanded ? ChevronUpIcon : ChevronDownIcon} color="positive" size={18} />
      </Pressable>
      {(isExpanded || form) && (
        <View className="gap-4" style={{ display: isExpanded ? 'flex' : 'none' }}>
          <ErrorRevealContext value={errorReveal}>{children}</ErrorRevealContext>
        </View>
      )}
    </View>
  );
}
