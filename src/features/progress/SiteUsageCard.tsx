import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { SITES, type Site } from '@/core/model';
import { TREND_WINDOW_DAYS } from '@/core/progress';
import { Card } from '@/design/Card';
import { Row } from '@/design/Layout';
import { Caption, Text } from '@/design/Text';
import { useTheme } from '@/design/theme';
import { text } from '@/i18n/text';

import { useFocusedQueries } from '../shell/useFocusedQueries';
import { ChartFrame, EmptyChart } from './ChartFrame';

const sitesText = text.progress.sites;
const REGIONS = ['arm', 'abdomen', 'thigh', 'glute', 'other'] as const;
const PLOT_HEIGHT = 110;
const PAIR_GAP = 3;

interface SiteBarsProps {
  counts: Partial<Record<Site, number>>;
  getColor(site: Site): string;
  width: number;
}

/** One slot for each region: a left and a right bar, and a single bar for "other". */
function SiteBars({ counts, getColor, width }: SiteBarsProps): ReactNode {
  const { colors } = useTheme();
  const slotWidth = width / REGIONS.length;
  const barWidth = Math.min(24, slotWidth * 0.38);
  const slotMargin = (slotWidth - 2 * barWidth - PAIR_GAP) / 2;
  const getSpacingAfter = (site: Site): number => {
    if (site === 'other') return 0;
    if (site.endsWith('Left')) return PAIR_GAP;
    return site === 'gluteRight' ? slotMargin + (slotWidth - barWidth) / 2 : 2 * slotMargin;
  };
  const data = SITES.map((site) => ({
    value: counts[site] ?? 0,
    frontColor: counts[site] ? getColor(site) : colors.outline,
    spacing: getSpacingAfter(site),
    topLabelComponent: () => (
      <Text variant="small" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1}>
        {counts[site] ?? 0}
      </Text>
    ),
  }));
  return (
    <>
      <BarChart
        data={data}
        disableScroll
        disablePress
        hideRules
        hideYAxisText
        width={width}
        height={PLOT_HEIGHT}
        barWidth={barWidth}
        minHeight={3}
        barBorderTopLeftRadius={6}
        barBorderTopRightRadius={6}
        initialSpacing={slotMargin}
        endSpacing={0}
        maxValue={Math.max(1, ...Object.values(counts)) * 1.15}
        yAxisThickness={0}
        yAxisLabelWidth={0}
        xAxisColor={colors.outline}
      />
      <View style={styles.regions}>
        {REGIONS.map((region) => (
          <Text
            key={region}
            variant="small"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1}
            style={{ width: slotWidth }}
          >
            {sitesText.regions[region]}
          </Text>
        ))}
      </View>
    </>
  );
}

export function SiteUsageCard(): ReactNode {
  const { accents } = useTheme();
  const counts = useFocusedQueries().countSiteUses();
  const sides = [
    { label: sitesText.left, suffix: 'Left', color: accents.blue },
    { label: sitesText.right, suffix: 'Right', color: accents.teal },
  ];
  const getColor = (site: Site): string =>
    sides.find(({ suffix }) => site.endsWith(suffix))?.color ?? accents.slate;
  const summary = SITES.map((site) => `${text.doses.sites[site]}: ${counts[site] ?? 0}`).join(', ');

  return (
    <Card title={sitesText.title} note={text.progress.lastDays(TREND_WINDOW_DAYS)}>
      {Object.keys(counts).length === 0 ? (
        <EmptyChart icon="personStanding" message={sitesText.empty} />
      ) : (
        <>
          <ChartFrame summary={summary} height={PLOT_HEIGHT + 34}>
            {(width) => <SiteBars counts={counts} getColor={getColor} width={width} />}
          </ChartFrame>
          <Row gap="md">
            {sides.map(({ label, color }) => (
              <Row key={label} gap="xs">
                <View style={[styles.swatch, { backgroundColor: color }]} />
                <Caption>{label}</Caption>
              </Row>
            ))}
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  regions: { position: 'absolute', bottom: 0, flexDirection: 'row' },
  swatch: { width: 12, height: 12, borderRadius: 4 },
});
