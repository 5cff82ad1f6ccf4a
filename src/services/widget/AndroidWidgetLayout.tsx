import { FlexWidget, TextWidget, type HexColor } from 'react-native-android-widget';

import {
  describeWidgetContent,
  type WidgetContent,
  type WidgetCountdown,
  type WidgetMessage,
} from '@/domain/sharing/widgetPlan';
import { FONT_SIZES, RADII, type ColorName, type Palette } from '@/theme/tokens';

import { HOME_URL } from './homeWidget';

/** In dp. */
export interface WidgetSize {
  width: number;
  height: number;
}

/** The sizes at which each layout has a scale of 1. Launchers differ widely in their cell sizes. */
const SMALL_SIZE: WidgetSize = { width: 172, height: 172 };
const MEDIUM_SIZE: WidgetSize = { width: 330, height: 130 };
const MIN_MEDIUM_ASPECT_RATIO = 1.4;
const MAX_SCALE = 1.3;
const PADDING = 14;
const BAR_HEIGHT = 6;
/** The library reads a flex weight as an integer. */
const BAR_WEIGHT = 100;

const TEXT_STYLES = {
  caption: { fontSize: FONT_SIZES.caption.size, fontWeight: '500', color: 'secondary' },
  status: { fontSize: FONT_SIZES.small.size, fontWeight: '700', color: 'positive' },
  heading: { fontSize: FONT_SIZES.heading.size, fontWeight: '700', color: 'primary' },
  title: { fontSize: FONT_SIZES.title.size, fontWeight: '800', color: 'primary' },
  figure: { fontSize: FONT_SIZES.figure.size, fontWeight: '800', color: 'primary' },
} as const;

interface Theme {
  scale: number;
  getColor(name: ColorName): HexColor;
}

interface LineProps {
  text: string;
  variant: keyof typeof TEXT_STYLES;
  theme: Theme;
}

/** Text scales with the widget instead of the system setting, because a bitmap cannot scroll. */
function Line({ text, variant, theme }: LineProps) {
  const { fontSize, fontWeight, color } = TEXT_STYLES[variant];
  return (
    <TextWidget
      text={text}
      maxLines={1}
      truncate="END"
      allowFontScaling={false}
      style={{ fontSize: fontSize * theme.scale, fontWeight, color: theme.getColor(color) }}
    />
  );
}

function ProgressBar({ progress, theme }: { progress: number; theme: Theme }) {
  const shape = { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 };
  const filledWeight = Math.round(progress * BAR_WEIGHT);
  return (
    <FlexWidget
      style={{
        ...shape,
        width: 'match_parent',
        flexDirection: 'row',
        marginTop: 4,
        backgroundColor: theme.getColor('divider'),
      }}
    >
      <FlexWidget
        style={{
          ...shape,
          width: 0,
          flex: filledWeight,
          backgroundColor: theme.getColor('accent'),
        }}
      />
      <FlexWidget style={{ width: 0, flex: BAR_WEIGHT - filledWeight }} />
    </FlexWidget>
  );
}

function Message({ content, theme }: { content: WidgetMessage; theme: Theme }) {
  return (
    <FlexWidget>
      <Line text={content.heading} variant="caption" theme={theme} />
      <Line text={content.title} variant="heading" theme={theme} />
      <Line text={content.detail} variant="caption" theme={theme} />
    </FlexWidget>
  );
}

interface CountdownProps {
  content: WidgetCountdown;
  isMedium: boolean;
  theme: Theme;
}

function Countdown({ content, isMedium, theme }: CountdownProps) {
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        flexDirection: isMedium ? 'row' : 'column',
        alignItems: isMedium ? 'center' : 'flex-start',
        flexGap: Math.round((isMedium ? 20 : 8) * theme.scale),
      }}
    >
      <FlexWidget style={isMedium ? { width: 0, flex: 1 } : { width: 'match_parent' }}>
        <Line text={content.heading} variant="caption" theme={theme} />
        <FlexWidget style={{ flexDirection: 'row', alignItems: 'center', flexGap: 6 }}>
          <Line text={content.remainingDays} variant="figure" theme={theme} />
          <Line text={content.remainingLabel} variant="caption" theme={theme} />
        </FlexWidget>
        <Line text={content.status} variant="status" theme={theme} />
        {content.progress > 0 && <ProgressBar progress={content.progress} theme={theme} />}
      </FlexWidget>
      <FlexWidget>
        <Line text={content.crewChangeLabel} variant="caption" theme={theme} />
        <Line
          text={content.crewChangeDate}
          variant={isMedium ? 'title' : 'heading'}
          theme={theme}
        />
      </FlexWidget>
    </FlexWidget>
  );
}

interface AndroidWidgetLayoutProps {
  content: WidgetContent;
  size: WidgetSize;
  palette: Palette;
}

/** The library calls these components as plain functions, so they can use no hook or fragment. */
export function AndroidWidgetLayout({ content, size, palette }: AndroidWidgetLayoutProps) {
  const isMedium = size.width >= size.height * MIN_MEDIUM_ASPECT_RATIO;
  const baseSize = isMedium ? MEDIUM_SIZE : SMALL_SIZE;
  const theme: Theme = {
    scale: Math.min(size.width / baseSize.width, size.height / baseSize.height, MAX_SCALE),
    getColor: (name) => palette[name] as HexColor,
  };
  return (
    <FlexWidget
      accessibilityLabel={describeWidgetContent(content)}
      clickAction="OPEN_URI"
      clickActionData={{ uri: HOME_URL }}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'center',
        padding: Math.round(PADDING * theme.scale),
        borderRadius: RADII.hero,
        backgroundColor: theme.getColor('surface'),
      }}
    >
      {content.kind === 'message' ? (
        <Message content={content} theme={theme} />
      ) : (
        <Countdown content={content} isMedium={isMedium} theme={theme} />
      )}
    </FlexWidget>
  );
}
