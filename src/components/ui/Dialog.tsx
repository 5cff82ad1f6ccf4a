import { ScrollView, View } from 'react-native';

import { IconMessage, type IconMessageProps } from './IconMessage';
import { ModalLayer, type ModalLayerProps } from './ModalLayer';

/** A centered question or notice. It is open while it is mounted. */
export function Dialog({ onClose, children, ...messageProps }: ModalLayerProps & IconMessageProps) {
  return (
    <ModalLayer title={messageProps.title} onClose={onClose}>
      <View className="my-auto w-11/12 max-w-[440px] shrink overflow-hidden rounded-sheet border border-divider bg-surface">
        <ScrollView keyboardShouldPersistTaps="handled">
          <View className="gap-3 p-4">
            <IconMessage {...messageProps} />
            {children}
          </View>
        </ScrollView>
      </View>
    </ModalLayer>
  );
}
