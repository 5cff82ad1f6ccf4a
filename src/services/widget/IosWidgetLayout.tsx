import { HStack, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';

import type { WidgetContent, WidgetCountdown, WidgetMessage } from '@/domain/sharing/widgetPlan';
import type { ColorScheme, Palette } from '@/theme/tokens';

export type WidgetColors = Pick<
  Palette,
  'surface' | 'primary' | 'secondary' | 'positive' | 'accent'
>;

export interface IosWidgetLayoutProps {
  content: WidgetContent;
  label: string;
  url: string;
  palettes: Record<ColorScheme, WidgetColors>;
}

/**
 * The `widget` directive compiles this function to a string, which the widget extension evaluates
 * with only the exports of @expo/ui in scope. Every other value must come from `props`.
 */
export function IosWidgetLayout(props: IosWidgetLayoutProps, environment: WidgetEnvironment) {
  'widget';
  // WidgetKit renders its placeholder with empty props.
  if (!props.content) return <Spacer modifiers={[containerBackground('clear', 'widget')]} />;

  const colors = props.palettes[environment.colorScheme ?? 'light'];
  const isMedium = environment.widgetFamily === 'systemMedium';
  const textStyles = {
    caption: { size: isMedium ? 14 : 12, weight: 'medium', color: colors.secondary },
    status: { size: isMedium ? 16 : 14, weight: 'bold', color: colors.positive },
    title: { size: isMedium ? 22 : 18, weight: 'bold', color: colors.primary },
    figure: { size: isMedium ? 44 : 28, weight: 'heavy', color: colors.primary },
  } as const;

  function renderLine(text: string, variant: keyof typeof textStyles) {
    const { size, weight, color } = textStyles[variant];
    return (
      <Text
        modifiers={[
          font({ size, weight }),
          foregroundStyle(color),
          lineLimit(1),
          minimumScaleFactor(0.7),
        ]}
      >
        {text}
      </Text>
    );
  }

  function renderMessage(content: WidgetMessage) {
    return (
      <VStack alignment="leading" spacing={2}>
        {renderLine(content.heading, 'caption')}
        {renderLine(content.title, 'title')}
        {renderLine(content.detail, 'caption')}
      </VStack>
    );
  }

  function renderCountdown(content: WidgetCountdown) {
    const count = (
      <VStack
        alignment="leading"
        spacing={0}
        modifiers={[frame({ maxWidth: Infinity, alignment: 'leading' })]}
      >
        {renderLine(content.heading, 'caption')}
        <HStack alignment="firstTextBaseline" spacing={4}>
          {renderLine(content.remainingDays, 'figure')}
          {renderLine(content.remainingLabel, 'caption')}
        </HStack>
        {renderLine(content.status, 'status')}
        {content.progress > 0 && (
          <ProgressView
            value={content.progress}
            modifiers={[tint(colors.accent), padding({ top: 4 })]}
          />
        )}
      </VStack>
    );
    const crewChange = (
      <VStack alignment="leading" spacing={0}>
        {renderLine(content.crewChangeLabel, 'caption')}
        {renderLine(content.crewChangeDate, 'title')}
      </VStack>
    );
    return isMedium ? (
      <HStack spacing={20}>
        {count}
        {crewChange}
      </HStack>
    ) : (
      <VStack alignment="leading" spacing={8}>
        {count}
        {crewChange}
      </VStack>
    );
  }

  return (
    <VStack
      modifiers={[
        // The system's own margins are disabled, because iOS 16 has none.
        padding({ all: 14 }),
        frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' }),
        accessibilityElement('ignore'),
        accessibilityLabel(props.label),
        widgetURL(props.url),
        containerBackground(colors.surface, 'widget'),
      ]}
    >
      {props.content.kind === 'message'
        ? renderMessage(props.content)
        : renderCountdown(props.content)}
    </VStack>
  );
}
