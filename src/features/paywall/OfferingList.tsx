import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/design/Button';
import { Card, ListCard } from '@/design/Card';
import { Icon, IconTile } from '@/design/Icon';
import { ItemRow } from '@/design/ItemRow';
import { Column } from '@/design/Layout';
import { Caption, Text } from '@/design/Text';
import { createThemedStyles, useTheme } from '@/design/theme';
import { radius, spacing } from '@/design/tokens';
import { Touchable } from '@/design/Touchable';
import { text } from '@/i18n/text';
import type { Offering } from '@/services/billing';

export type OfferingsState = Offering[] | 'loading' | 'failed';

interface OfferingListProps {
  offerings: OfferingsState;
  selectedId: string | undefined;
  onSelect(offeringId: string): void;
  onRetry(): void;
}

const paywallText = text.paywall;

export function OfferingList({
  offerings,
  selectedId,
  onSelect,
  onRetry,
}: OfferingListProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();

  if (offerings === 'loading') {
    return (
      <Card style={styles.loading}>
        <ActivityIndicator aria-label={paywallText.loading} color={colors.primary} />
        <Caption>{paywallText.loading}</Caption>
      </Card>
    );
  }
  if (offerings === 'failed') {
    return (
      <ListCard>
        <Column style={styles.failure}>
          <ItemRow
            leading={<IconTile name="cloudOff" color="warning" />}
            title={paywallText.loadFailed}
            subtitle={paywallText.loadFailedHint}
          />
          <Button label={paywallText.retry} onPress={onRetry} />
        </Column>
      </ListCard>
    );
  }
  return (
    <Column role="radiogroup" aria-label={paywallText.plans} gap="md">
      {offerings.map(({ id, title, period, priceString }) => {
        const isSelected = id === selectedId;
        return (
          <Touchable
            key={id}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(id)}
            style={[styles.offering, isSelected && styles.selected]}
          >
            <ItemRow
              leading={
                <Icon
                  name={isSelected ? 'circleCheck' : 'circle'}
                  color={isSelected ? 'primary' : 'textSecondary'}
                  size={24}
                />
              }
              title={title}
              subtitle={period ? paywallText.renews(period) : paywallText.payOnce}
              trailing={<Text variant="strong">{priceString}</Text>}
            />
          </Touchable>
        );
      })}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, elevation, isDark }) => ({
  loading: { minHeight: 152, alignItems: 'center', justifyContent: 'center' },
  failure: { paddingBottom: spacing.md },
  offering: {
    ...elevation,
    paddingHorizontal: 14,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: isDark ? colors.outline : colors.surface,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary },
}));
