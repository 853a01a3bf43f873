import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { ProtocolColor, Vial } from '@/core/model';
import type { VialForecast } from '@/core/vialForecast';
import type { ColorRole } from '@/design/colors';
import { Column, Row } from '@/design/Layout';
import { Caption, Text } from '@/design/Text';
import { useTheme } from '@/design/theme';
import { radius } from '@/design/tokens';
import { useMeasuredWidth } from '@/design/useMeasuredWidth';
import { text } from '@/i18n/text';
import { useFormatter, useToday } from '@/store/hooks';

import { LABEL_WIDTH, layOutTimeline, type DoseKind } from './timelineLayout';

const DOT_SIZE = 14;
/** In narrower slots the doses merge into bars. */
const MIN_DOT_SLOT_WIDTH = 19;
const TRACK_Y = 34;

interface VialTimelineProps {
  vial: Vial;
  forecast: VialForecast;
  color: ProtocolColor;
}

/** The vial's doses in order, with today and the use-by date marked between them. */
export function VialTimeline({ vial, forecast, color }: VialTimelineProps): ReactNode {
  const { colors, accents } = useTheme();
  const { formatDate } = useFormatter();
  const [width, onLayout] = useMeasuredWidth();
  const layout = layOutTimeline(vial, forecast, vial.useBy < useToday(), width);
  const { counts, runs, slotWidth } = layout;
  const timelineText = text.vials.timeline;

  const kindStyles: Record<DoseKind, ViewStyle> = {
    used: { borderColor: accents[color], backgroundColor: accents[color] },
    covered: { borderColor: accents[color], backgroundColor: colors.surface },
    afterUseBy: {
      borderColor: colors.warning,
      backgroundColor: colors.warningContainer,
      borderStyle: 'dashed',
      borderWidth: 1.5,
    },
    spare: { borderColor: colors.outlineStrong, backgroundColor: colors.surface },
  };
  const marks = runs.flatMap(({ kind, startX, count }) =>
    slotWidth < MIN_DOT_SLOT_WIDTH
      ? [{ kind, left: startX, width: count * slotWidth }]
      : Array.from({ length: count }, (_, index) => ({
          kind,
          left: startX + (index + 0.5) * slotWidth - DOT_SIZE / 2,
          width: DOT_SIZE,
        })),
  );
  const markers: { label: string; role: ColorRole; x: number | null; labelX: number }[] = [
    { label: text.common.today, role: 'textPrimary', x: layout.todayX, labelX: layout.todayLabelX },
    { label: timelineText.useBy, role: 'warning', x: layout.useByX, labelX: layout.useByLabelX },
  ];
  const lastPlannedAt = forecast.plannedTimes.at(-1);

  return (
    <Column
      accessible
      role="img"
      aria-label={timelineText.summary(counts.used, counts.covered, counts.afterUseBy)}
      gap="sm"
    >
      <View onLayout={onLayout} style={styles.plot}>
        <View style={[styles.track, { width, backgroundColor: colors.outline }]} />
        <View style={[styles.track, { width: layout.todayX, backgroundColor: accents[color] }]} />
        {width > 0 &&
          marks.map(({ kind, ...position }) => (
            <View
              key={position.left}
              style={[styles.mark, styles.dot, kindStyles[kind], position]}
            />
          ))}
        {width > 0 &&
          markers.map(
            ({ label, role, x, labelX }) =>
              x !== null && (
                <View key={role} style={StyleSheet.absoluteFill}>
                  <Text
                    variant="smallStrong"
                    color={role}
                    align="center"
                    maxFontSizeMultiplier={1.2}
                    style={[styles.markerLabel, { left: labelX }]}
                  >
                    {label}
                  </Text>
                  <View
                    style={[styles.markerLine, { left: x - 1, backgroundColor: colors[role] }]}
                  />
                </View>
              ),
          )}
      </View>
      <Row justify="space-between">
        <Caption>{formatDate(vial.openedAt, 'short')}</Caption>
        {lastPlannedAt !== undefined && <Caption>{formatDate(lastPlannedAt, 'short')}</Caption>}
      </Row>
      <Row wraps gap="md" justify="center" style={styles.legend}>
        {runs.map(({ kind, count }) => (
          <Row key={kind} gap="xs">
            <View style={[styles.dot, styles.legendDot, kindStyles[kind]]} />
            <Caption>{timelineText.legend[kind](count)}</Caption>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  plot: { height: TRACK_Y + 14 },
  track: { position: 'absolute', top: TRACK_Y - 1.5, height: 3, borderRadius: radius.round },
  dot: { borderWidth: 2, borderRadius: DOT_SIZE / 2 },
  mark: { position: 'absolute', top: TRACK_Y - DOT_SIZE / 2, height: DOT_SIZE },
  markerLabel: { position: 'absolute', width: LABEL_WIDTH },
  markerLine: { position: 'absolute', top: TRACK_Y - 14, width: 2, height: 28, borderRadius: 1 },
  legend: { rowGap: 0 },
  legendDot: { width: 11, height: 11 },
});
