import { View } from 'react-native';

import { FittedText, Text } from './Text';

interface HeadlineFigureProps {
  label: string;
  value: string;
  detail?: string;
  testID?: string;
}

export function HeadlineFigure({ label, value, detail, testID }: HeadlineFigureProps) {
  return (
    <View accessible className="items-center py-2">
      <Text size="overline" color="secondary" className="text-center">
        {label}
      </Text>
      <FittedText testID={testID} size="display" isTabular className="text-center">
        {value}
      </FittedText>
      {!!detail && (
        <Text size="small" color="secondary" className="max-w-full text-center">
          {detail}
        </Text>
      )}
    </View>
  );
}
