import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import { addDays } from '@/core/calendar';
import { listWeeklyAdherence, TREND_WINDOW_DAYS, type WeeklyAdherence } from '@/core/progress';
import { Card } from '@/design/Card';
import { Text } from '@/design/Text';
import { useTheme } from '@/design/theme';
import { typography } from '@/design/tokens';
import { formatPercent } from '@/i18n/format';
import { text } from '@/i18n/text';
import { useAppState, useFormatter, useToday } from '@/store/hooks';

import { useFocusedQueries } from '../shell/useFocusedQueries';
import { ChartFrame, EmptyChart } from './ChartFrame';

const trendText = text.progress.trend;
const PLOT_HEIGHT = 96;
const AXIS_WIDTH = 36;
const PLOT_INSET = 8;
const FRAME_HEIGHT = PLOT_HEIGHT + 36;

/** The index of the first week that ends in each month. */
function listMonthStarts(weeks: WeeklyAdherence[]): { index: number; date: string }[] {
  return weeks
    .map(({ weekStart }, index) => ({ index, date: addDays(weekStart, 6) }))
    .filter(({ date }) => Number(date.slice(8)) <= 7);
}

function TrendLine({ weeks, width }: { weeks: WeeklyAdherence[]; width: number }): ReactNode {
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  const spacing = (width - AXIS_WIDTH - 2 * PLOT_INSET) / (weeks.length - 1);
  const data = weeks.map(({ adherence }) => ({
    value: adherence === null ? undefined : adherence * 100,
  }));
  return (
    <>
      <LineChart
        // The chart keeps the points of its first data.
        key={JSON.stringify([data, width])}
        data={data}
        interpolateMissingValues={false}
        extrapolateMissingValues={false}
        areaChart
        disableScroll
        allowFontScaling={false}
        width={width - AXIS_WIDTH}
        height={PLOT_HEIGHT}
        spacing={spacing}
        initialSpacing={PLOT_INSET}
        endSpacing={0}
        maxValue={100}
        noOfSections={2}
        thickness={2.5}
        color={colors.primary}
        dataPointsColor={colors.primary}
        dataPointsRadius={3}
        startFillColor={colors.primary}
        endFillColor={colors.primary}
        startOpacity={0.18}
        endOpacity={0.02}
        rulesType="solid"
        rulesColor={colors.outline}
        xAxisColor={colors.outline}
        yAxisThickness={0}
        yAxisLabelWidth={AXIS_WIDTH}
        yAxisLabelTexts={[0, 0.5, 1].map(formatPercent)}
        yAxisTextStyle={[typography.small, { color: colors.textSecondary }]}
      />
      {listMonthStarts(weeks).map(({ index, date }) => (
        <Text
          key={date}
          variant="small"
          color="textSecondary"
          maxFontSizeMultiplier={1}
          style={[styles.month, { left: Math.min(AXIS_WIDTH + index * spacing, width - 28) }]}
        >
          {formatDate(date, 'month')}
        </Text>
      ))}
    </>
  );
}

export function TrendCard(): ReactNode {
  const { formatDate } = useFormatter();
  const firstWeekday = useAppState((state) => state.locale.firstWeekday);
  const weeks = listWeeklyAdherence(useFocusedQueries().listTrendDays(), useToday(), firstWeekday);
  const summary = weeks
    .map(({ weekStart, adherence }) =>
      trendText.week(
        formatDate(weekStart, 'short'),
        adherence === null ? null : formatPercent(adherence),
      ),
    )
    .join('. ');
  return (
    <Card title={trendText.title} note={text.progress.lastDays(TREND_WINDOW_DAYS)}>
      {weeks.every(({ adherence }) => adherence === null) ? (
        <EmptyChart icon="chart" message={trendText.empty} />
      ) : (
        <ChartFrame summary={summary} height={FRAME_HEIGHT}>
          {(width) => <TrendLine weeks={weeks} width={width} />}
        </ChartFrame>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  month: { position: 'absolute', bottom: 0 },
});
