import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { SITES, type Site } from '@/core/model';
import { Column, Row } from '@/design/Layout';
import { Caption, Text } from '@/design/Text';
import { createThemedStyles } from '@/design/theme';
import { radius, spacing } from '@/design/tokens';
import { Touchable } from '@/design/Touchable';
import { text } from '@/i18n/text';
import { useAppState, useFormatter } from '@/store/hooks';

import { SiteFigure } from './SiteFigure';

/** The width that the buttons and the page margins need at the default text size. */
const BUTTONS_WIDTH = 272;
const FIGURE_WIDTH = { min: 72, max: 112 };

interface SitePickerProps {
  value: Site | null;
  onChange(site: Site | null): void;
}

/** Shows when each site was last used, and never proposes one. A second tap clears the choice. */
export function SitePicker({ value, onChange }: SitePickerProps): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const lastUsedTimes = useAppState((state) => state.queries).getSiteLastUsedTimes();
  const { width, fontScale } = useWindowDimensions();
  const figureWidth = Math.min(FIGURE_WIDTH.max, width - BUTTONS_WIDTH * fontScale);
  const sheetText = text.doses.sheet;

  return (
    <Column gap="xs">
      <Caption>{sheetText.site}</Caption>
      <Row>
        {figureWidth >= FIGURE_WIDTH.min && <SiteFigure site={value} width={figureWidth} />}
        <View role="radiogroup" aria-label={sheetText.site} style={styles.grid}>
          {SITES.map((site) => {
            const isSelected = site === value;
            const lastUsedAt = lastUsedTimes[site];
            return (
              <View key={site} style={styles.cell}>
                <Touchable
                  role="radio"
                  aria-checked={isSelected}
                  onPress={() => onChange(isSelected ? null : site)}
                  style={[styles.button, isSelected && styles.selected]}
                >
                  <Text
                    variant="captionStrong"
                    align="center"
                    color={isSelected ? 'onPrimary' : 'textPrimary'}
                  >
                    {text.doses.sites[site]}
                  </Text>
                  <Text
                    variant="small"
                    align="center"
                    color={isSelected ? 'onPrimary' : 'textSecondary'}
                  >
                    {lastUsedAt ? formatter.formatDaysAgo(lastUsedAt) : sheetText.notUsedYet}
                  </Text>
                </Touchable>
              </View>
            );
          })}
        </View>
      </Row>
    </Column>
  );
}

const CELL_PADDING = 3;

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { width: '50%', padding: CELL_PADDING },
  button: {
    flexGrow: 1,
    minHeight: 48,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.field,
    backgroundColor: colors.surfaceVariant,
  },
  selected: { backgroundColor: colors.primary },
}));
