import { View } from 'react-native';

import { useScreenLayout } from '@/hooks/useScreenLayout';

import { CappedText, getFittingFontSize, Text } from './Text';

interface HeadlineFigureProps {
  label: string;
  value: string;
  detail?: string;
  testID?: string;
}

export function HeadlineFigure({ label, value, detail, testID }: HeadlineFigureProps) {
  const { columnWidth } = useScreenLayout();
  return (
    <View accessible className="items-center py-2">
      <Text size="overline" color="secondary" className="text-center">
        {label}
      </Text>
      <CappedText
        testID={testID}
        size="display"
        isTabular
        maxFontSize={getFittingFontSize(value, columnWidth)}
      >
        {value}
      </CappedText>
      {!!detail && (
        <Text size="small" color="secondary" className="max-w-full text-center">
          {detail}
        </Text>
      )}
    </View>
  );
}
