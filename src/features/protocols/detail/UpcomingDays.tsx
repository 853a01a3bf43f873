import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getWeekday, listDates, toDate } from '@/core/calendar';
import type { ProtocolOverview } from '@/core/model';
import { listPlannedItems } from '@/core/protocol';
import { isOffPhase } from '@/core/schedule';
import { applyOpacity } from '@/design/colors';
import { Icon } from '@/design/Icon';
import { Text } from '@/design/Text';
import { useTheme } from '@/design/theme';
import { radius, spacing } from '@/design/tokens';
import { getWeekdayName } from '@/i18n/describeSchedule';
import { text } from '@/i18n/text';
import { useAppState, useFormatter, useToday } from '@/store/hooks';

const DAY_COUNT = 14;
const MAX_DOT_COUNT = 3;
const MAX_FONT_SCALE = 1.3;

/** Two weeks from today: a dot for a planned dose, a check for a logged one, "Off" on off days. */
export function UpcomingDays({ protocol }: { protocol: ProtocolOverview }): ReactNode {
  const accent = useTheme().accents[protocol.color];
  const formatter = useFormatter();
  const dates = listDates(useToday(), DAY_COUNT);
  const injectedTimes = useAppState((state) => state.todayItems)
    .filter(({ protocolId, status }) => protocolId === protocol.id && status === 'injected')
    .flatMap(({ scheduledAt }) => scheduledAt ?? []);
  const doseTimes = [
    ...injectedTimes,
    ...listPlannedItems(protocol).map((item) => item.scheduledAt),
  ];
  const { upcoming, offDay, dayLabel } = text.protocols.detail;

  return (
    <View role="group" aria-label={upcoming} style={styles.grid}>
      {dates.slice(0, 7).map((date) => (
        <View key={date} aria-hidden style={styles.cell}>
          <Text
            variant="small"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {getWeekdayName(getWeekday(date)).slice(0, 3)}
          </Text>
        </View>
      ))}
      {dates.map((date) => {
        const times = doseTimes.filter((time) => toDate(time) === date);
        const isOff = times.length === 0 && isOffPhase(protocol, date);
        const label = dayLabel(formatter.formatDate(date), times.map(formatter.formatTime), isOff);
        return (
          <View key={date} accessible role="img" aria-label={label} style={styles.cell}>
            <View
              style={[
                styles.day,
                times.length > 0 && { backgroundColor: applyOpacity(accent, 0.16) },
              ]}
            >
              <Text
                variant="label"
                color={times.length > 0 ? 'textPrimary' : 'textSecondary'}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {Number(date.slice(8))}
              </Text>
              <View style={styles.marks}>
                {isOff && (
                  <Text variant="small" color="textSecondary" maxFontSizeMultiplier={1}>
                    {offDay}
                  </Text>
                )}
                {times
                  .slice(0, MAX_DOT_COUNT)
                  .map((time) =>
                    injectedTimes.includes(time) ? (
                      <Icon key={time} name="check" tint={accent} size={12} />
                    ) : (
                      <View key={time} style={[styles.dot, { backgroundColor: accent }]} />
                    ),
                  )}
              </View>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -spacing.xxs,
    paddingVertical: 10,
  },
  // Just under a seventh, so that rounding never pushes the last cell to the next line.
  cell: { width: '14.28%', padding: spacing.xxs },
  day: { alignItems: 'center', paddingTop: spacing.xs, borderRadius: radius.field - spacing.xxs },
  marks: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    height: 18,
    paddingBottom: spacing.xs,
  },
  dot: { width: 6, height: 6, borderRadius: radius.round },
});
