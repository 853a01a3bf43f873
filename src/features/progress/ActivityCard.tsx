import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { listDates, type LocalDate } from '@/core/calendar';
import { getWindowStart, HEADLINE_WINDOW_DAYS, type DayTotals } from '@/core/progress';
import { Card } from '@/design/Card';
import type { ColorRole } from '@/design/colors';
import { Row } from '@/design/Layout';
import { Caption, Text } from '@/design/Text';
import { createThemedStyles } from '@/design/theme';
import { spacing } from '@/design/tokens';
import { Touchable } from '@/design/Touchable';
import { text } from '@/i18n/text';
import { useAppState, useFormatter, useToday } from '@/store/hooks';

import { DayDoses } from './DayDoses';

const activityText = text.progress.activity;
type DayKind = keyof typeof activityText.kinds;

/** From this window width, at the default text size, ten cells of 32 points fit in a row. */
const TEN_COLUMN_WIDTH = 384;

const TEXT_COLORS: Record<DayKind, ColorRole> = {
  complete: 'onPrimary',
  partial: 'warning',
  broken: 'error',
  open: 'primary',
  extra: 'primary',
  none: 'textSecondary',
};

function getDayKind(day: DayTotals | undefined): DayKind {
  if (!day) return 'none';
  if (day.outcome === 'broken' && day.injectedCount > 0) return 'partial';
  return day.outcome ?? 'extra';
}

export function ActivityCard(): ReactNode {
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const today = useToday();
  const recentDays = useAppState((state) => state.recentDays);
  const { width, fontScale } = useWindowDimensions();
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);

  const firstDate = getWindowStart(today, HEADLINE_WINDOW_DAYS);
  const days = listDates(firstDate, HEADLINE_WINDOW_DAYS).map((date) => ({
    date,
    kind: getDayKind(recentDays.find((day) => day.date === date)),
  }));
  const legendKinds = (Object.keys(TEXT_COLORS) as DayKind[]).filter(
    (kind) => kind === 'complete' || days.some((day) => day.kind === kind),
  );
  const cellStyle = width / fontScale >= TEN_COLUMN_WIDTH ? styles.narrowCell : styles.wideCell;

  return (
    <Card
      title={activityText.title}
      note={`${formatDate(firstDate, 'short')} – ${formatDate(today, 'short')}`}
    >
      <View style={styles.grid}>
        {days.map(({ date, kind }) => (
          <Touchable
            key={date}
            aria-label={`${formatDate(date)}: ${activityText.kinds[kind]}`}
            aria-expanded={date === selectedDate}
            onPress={() => setSelectedDate(date === selectedDate ? null : date)}
            style={[styles.cell, cellStyle, date === selectedDate && styles.selectedCell]}
          >
            <View style={[styles.day, styles[kind]]}>
              <Text variant="smallStrong" color={TEXT_COLORS[kind]} maxFontSizeMultiplier={1.5}>
                {Number(date.slice(8))}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
      <Row wraps gap="md" style={styles.legend}>
        {legendKinds.map((kind) => (
          <Row key={kind} gap="xs">
            <View style={[styles.swatch, styles[kind]]} />
            <Caption>{activityText.kinds[kind]}</Caption>
          </Row>
        ))}
      </Row>
      {selectedDate && <DayDoses date={selectedDate} />}
    </Card>
  );
}

// The kinds differ in fill and outline as well as in color.
const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xxs },
  cell: {
    aspectRatio: 1,
    padding: 1,
    borderWidth: 1.5,
    borderRadius: 11,
    borderColor: 'transparent',
  },
  narrowCell: { width: '9.99%' },
  wideCell: { width: '16.66%' },
  selectedCell: { borderColor: colors.textPrimary },
  day: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 8 },
  swatch: { width: 12, height: 12, borderRadius: 4 },
  legend: { rowGap: spacing.xs },
  complete: { backgroundColor: colors.primary },
  partial: {
    backgroundColor: colors.warningContainer,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.warning,
  },
  broken: { backgroundColor: colors.errorContainer, borderWidth: 1, borderColor: colors.error },
  open: { borderWidth: 2, borderColor: colors.primary },
  extra: { backgroundColor: colors.primaryContainer },
  none: { backgroundColor: colors.surfaceVariant },
}));
