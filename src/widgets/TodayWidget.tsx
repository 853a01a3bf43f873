import { HStack, Image, Link, ProgressView, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  background,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  padding,
  privacySensitive,
  tint,
  widgetURL,
  type ViewModifier,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';

import type { WidgetContent, WidgetPlan, WidgetRow } from '@/services/widgetPublisher';

import type { WidgetTheme } from './widgetTheme';

/** Both are absent for the system's placeholder. */
export interface TodayWidgetProps {
  content?: WidgetContent;
  themes?: Record<'light' | 'dark', WidgetTheme>;
}

/**
 * The iOS layout. The 'widget' directive turns this function into a string that the extension
 * evaluates, so its helpers are nested, and it can use only its parameters and @expo/ui under the
 * original names. Array destructuring compiles to an outer helper and must not be used. The runtime
 * applies a Text's modifiers twice, so padding and backgrounds go on stacks.
 */
export function TodayWidget(props: TodayWidgetProps, environment: WidgetEnvironment): JSX.Element {
  'widget';
  const { content, themes } = props;
  if (!content || !themes) {
    const modifiers = [containerBackground({ type: 'material', material: 'regular' }, 'widget')];
    return <Image systemName="cross.vial.fill" size={32} modifiers={modifiers} />;
  }

  const theme = environment.colorScheme === 'dark' ? themes.dark : themes.light;
  const { onHeader, textPrimary, textSecondary } = theme;
  const isLarge = environment.widgetFamily === 'systemLarge';
  const isFullColor = (environment.widgetRenderingMode ?? 'fullColor') === 'fullColor';
  const gradient = {
    type: 'linearGradient' as const,
    colors: theme.headerGradient,
    startPoint: { x: 0, y: 0 },
    endPoint: { x: 0, y: 1 },
  };
  type Fill = string | typeof gradient;
  const fillSpace = frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'topLeading' });

  const createFill = (fill: Fill): ViewModifier =>
    background(isFullColor ? fill : theme.translucentFill);

  function createRootModifiers(fill: Fill, url: string): ViewModifier[] {
    const modifiers = [fillSpace, containerBackground(fill, 'widget'), widgetURL(url)];
    // iOS 16 has no container background, and no content margins in its environment.
    return environment.widgetContentMargins ? modifiers : modifiers.concat(background(fill));
  }

  const createTextStyle = (
    size: number,
    color: string,
    weight: 'medium' | 'bold' | 'heavy' = 'medium',
    lineCount = 1,
  ): ViewModifier[] => [font({ size, weight }), foregroundStyle(color), lineLimit(lineCount)];
  const captionStyle = createTextStyle(12, textSecondary);
  const headerCaptionStyle = createTextStyle(12, onHeader);
  const headlineStyle = createTextStyle(26, onHeader, 'heavy').concat(minimumScaleFactor(0.6));

  function renderSummary({ summary }: WidgetPlan): JSX.Element {
    const detailStyle = createTextStyle(14, onHeader, 'bold', isLarge ? 1 : 2).concat(
      minimumScaleFactor(0.85),
      privacySensitive(summary.isDetailPrivate),
    );
    return (
      <VStack alignment="leading" spacing={0}>
        <Text modifiers={headerCaptionStyle}>{summary.label}</Text>
        <Text modifiers={headlineStyle}>{summary.title}</Text>
        <Text modifiers={detailStyle}>{summary.detail}</Text>
      </VStack>
    );
  }

  function renderSummaryPanel(plan: WidgetPlan): JSX.Element {
    const barModifiers = [tint(onHeader), accessibilityHidden()];
    return (
      <VStack alignment="leading" spacing={4} modifiers={[padding({ all: 15 }), fillSpace]}>
        {renderSummary(plan)}
        <Spacer minLength={0} />
        <Text modifiers={headerCaptionStyle}>{plan.progress.label}</Text>
        <ProgressView value={plan.progress.percent / 100} modifiers={barModifiers} />
      </VStack>
    );
  }

  function renderRow(row: WidgetRow): JSX.Element {
    const { symbol, color, fill } = theme.statuses[row.status];
    const size = isLarge ? 24 : 28;
    const tileModifiers = [
      frame({ width: size, height: size }),
      createFill(fill),
      clipShape('roundedRectangle', size / 3),
      accessibilityHidden(),
    ];
    const nameStyle = createTextStyle(14, textPrimary, 'bold').concat(privacySensitive());
    const name = <Text modifiers={nameStyle}>{row.name}</Text>;
    const detail = <Text modifiers={captionStyle.concat(layoutPriority(1))}>{row.detail}</Text>;
    return (
      <Link destination={row.url}>
        <HStack spacing={8}>
          <ZStack modifiers={tileModifiers}>
            <Image systemName={symbol} modifiers={createTextStyle(12, color, 'bold')} />
          </ZStack>
          {isLarge ? (
            name
          ) : (
            <VStack alignment="leading" spacing={0}>
              {name}
              {detail}
            </VStack>
          )}
          <Spacer minLength={0} />
          {isLarge && detail}
        </HStack>
      </Link>
    );
  }

  function renderSection(
    section: WidgetPlan['recent'],
    rowCount: number,
    caption = '',
  ): JSX.Element {
    return (
      <VStack alignment="leading" spacing={4}>
        <HStack>
          <Text modifiers={createTextStyle(12, textSecondary, 'bold')}>{section.title}</Text>
          <Spacer />
          <Text modifiers={captionStyle}>{caption}</Text>
        </HStack>
        {section.rows.slice(0, rowCount).map(renderRow)}
        {section.rows.length === 0 && (
          <Text modifiers={createTextStyle(14, textSecondary)}>{section.emptyLabel}</Text>
        )}
      </VStack>
    );
  }

  if (content.kind === 'message') {
    return (
      <ZStack modifiers={createRootModifiers(gradient, content.url)}>
        <VStack alignment="leading" spacing={2} modifiers={[padding({ all: 15 }), fillSpace]}>
          <Image systemName="cross.vial.fill" size={isLarge ? 56 : 26} color={onHeader} />
          <Spacer minLength={0} />
          <Text
            modifiers={createTextStyle(isLarge ? 26 : 17, onHeader, 'heavy').concat(
              minimumScaleFactor(0.8),
            )}
          >
            {content.title}
          </Text>
          <Text modifiers={createTextStyle(isLarge ? 16 : 12, onHeader, 'medium', 3)}>
            {content.detail}
          </Text>
        </VStack>
      </ZStack>
    );
  }

  const { summary, today, recent, adherence } = content;
  if (environment.widgetFamily === 'systemSmall') {
    const modifiers = createRootModifiers(gradient, summary.url);
    return <ZStack modifiers={modifiers}>{renderSummaryPanel(content)}</ZStack>;
  }

  // The row counts fit the smallest phone, where the heights are 148 and 324 points.
  const rowCount = Math.min(today.rows.length, isLarge ? 4 : 3);
  const progressLabel = isLarge && rowCount > 0 ? content.progress.label : '';
  const todaySection = renderSection(
    today,
    rowCount,
    today.overflowLabels[rowCount] || progressLabel,
  );
  const listModifiers = [padding({ horizontal: 15, top: 11 }), fillSpace];
  if (!isLarge) {
    return (
      <HStack spacing={0} modifiers={createRootModifiers(theme.surface, summary.url)}>
        <ZStack modifiers={[frame({ width: 138 }), createFill(gradient)]}>
          {renderSummaryPanel(content)}
        </ZStack>
        <ZStack modifiers={listModifiers}>
          {rowCount > 0 ? todaySection : renderSection(recent, 3)}
        </ZStack>
      </HStack>
    );
  }

  return (
    <VStack spacing={0} modifiers={createRootModifiers(theme.surface, summary.url)}>
      <HStack
        alignment="top"
        modifiers={[padding({ horizontal: 15, vertical: 14 }), createFill(gradient)]}
      >
        {renderSummary(content)}
        <Spacer />
        <Link destination={adherence.url}>
          <VStack alignment="trailing" spacing={0}>
            <Text modifiers={headerCaptionStyle}>{adherence.label}</Text>
            <Text modifiers={headlineStyle}>{adherence.value}</Text>
          </VStack>
        </Link>
      </HStack>
      <VStack spacing={10} modifiers={listModifiers}>
        {todaySection}
        {renderSection(recent, 6 - rowCount)}
      </VStack>
    </VStack>
  );
}
