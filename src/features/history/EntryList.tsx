import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { toDate } from '@/core/calendar';
import { getEntryTime } from '@/core/doseItem';
import type { EntryFilter } from '@/core/history';
import type { DoseItem } from '@/core/model';
import { Divider, SectionHeading } from '@/design/Card';
import { SCROLL_END_PADDING } from '@/design/Screen';
import { createThemedStyles } from '@/design/theme';
import { radius, spacing } from '@/design/tokens';
import { text } from '@/i18n/text';
import { useFormatter } from '@/store/hooks';

import { EntryRow } from './EntryRow';
import { SwipeActions } from './SwipeActions';
import { useEntryPages } from './useEntryPages';

interface EntryListProps {
  filter: EntryFilter;
  /** `allProtocols` has a card a day with named rows; `singleProtocol` has one card of dated rows. */
  layout: 'allProtocols' | 'singleProtocol';
  header?: ReactElement;
  emptyContent: ReactElement;
}

interface EntryCellProps {
  item: DoseItem;
  previous: DoseItem | undefined;
  next: DoseItem | undefined;
  layout: EntryListProps['layout'];
}

function isSameDay(item: DoseItem, other: DoseItem | undefined): boolean {
  return other !== undefined && toDate(getEntryTime(other)) === toDate(getEntryTime(item));
}

/** One row, with its slice of the card, since a virtualized list cannot nest rows in cards. */
function EntryCell({ item, previous, next, layout }: EntryCellProps): ReactNode {
  const styles = useStyles();
  const { formatDay } = useFormatter();
  const time = getEntryTime(item);
  const hasCardPerDay = layout === 'allProtocols';
  const startsDay = !isSameDay(item, previous);
  const startsCard = hasCardPerDay ? startsDay : !previous;
  const endsCard = hasCardPerDay ? !isSameDay(item, next) : !next;
  const dateTitle = startsDay ? formatDay(time) : text.history.earlierThatDay;

  return (
    <View style={[styles.inset, endsCard && styles.cardGap]}>
      {hasCardPerDay && startsDay && (
        <View style={styles.cardGap}>
          <SectionHeading>{formatDay(time, 'long')}</SectionHeading>
        </View>
      )}
      <View
        style={[styles.slice, startsCard && styles.top, endsCard ? styles.bottom : styles.overlap]}
      >
        {!startsCard && (hasCardPerDay || startsDay) && (
          <View style={styles.inset}>
            <Divider />
          </View>
        )}
        <SwipeActions key={item.id} doseItemId={item.id}>
          {(openEntry) => (
            <View style={[styles.inset, styles.row]}>
              <EntryRow
                item={item}
                dateTitle={hasCardPerDay ? undefined : dateTitle}
                onPress={openEntry}
              />
            </View>
          )}
        </SwipeActions>
      </View>
    </View>
  );
}

/** Entries, newest first, paged from the database into a virtualized list. */
export function EntryList({ filter, layout, header, emptyContent }: EntryListProps): ReactNode {
  const styles = useStyles();
  const { entries, loadMore } = useEntryPages(filter);
  return (
    <FlashList
      // A new filter starts again from the top.
      key={JSON.stringify(filter)}
      data={entries}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <EntryCell
          item={item}
          previous={entries[index - 1]}
          next={entries[index + 1]}
          layout={layout}
        />
      )}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      // A new entry belongs in view at the top, not hidden above the previous first row.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header && <View style={[styles.inset, styles.header]}>{header}</View>}
      ListEmptyComponent={<View style={styles.inset}>{emptyContent}</View>}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => {
  const borderWidth = isDark ? 1 : 0;
  return {
    content: { paddingBottom: SCROLL_END_PADDING },
    inset: { paddingHorizontal: spacing.lg },
    header: { paddingBottom: spacing.xs },
    cardGap: { paddingBottom: spacing.md },
    slice: {
      overflow: 'hidden',
      backgroundColor: colors.surface,
      borderColor: colors.outline,
      borderLeftWidth: borderWidth,
      borderRightWidth: borderWidth,
    },
    top: {
      borderTopWidth: borderWidth,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    // Rounded row positions would otherwise leave a hairline between two slices.
    overlap: { paddingBottom: 1, marginBottom: -1 },
    bottom: {
      // Falls below the slice only, since a card's shadow would also darken the slice above.
      boxShadow: isDark ? undefined : '0 10px 12px -3px rgba(21, 60, 140, 0.07)',
      borderBottomWidth: borderWidth,
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
    },
    row: { backgroundColor: colors.surface },
  };
});
