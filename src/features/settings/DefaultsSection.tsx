import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DOSE_UNITS, FOLLOW_UP_COUNTS } from '@/core/model';
import { FOLLOW_UP_SPACING_RANGE } from '@/core/protocolForm';
import { ListCard, SectionHeading } from '@/design/Card';
import { ItemRow } from '@/design/ItemRow';
import { Column } from '@/design/Layout';
import { SegmentedControl } from '@/design/SegmentedControl';
import { Text } from '@/design/Text';
import { spacing } from '@/design/tokens';
import { text } from '@/i18n/text';
import { useActions, useAppState } from '@/store/hooks';

import { WholeNumberDialog } from '../forms/WholeNumberDialog';

export function DefaultsSection(): ReactNode {
  const { updatePreferences } = useActions();
  const settings = useAppState((state) => state.settings);
  const [isEditingSpacing, setIsEditingSpacing] = useState(false);
  return (
    <>
      <SectionHeading>{text.settings.defaults}</SectionHeading>
      <ListCard>
        <Column gap="md" style={styles.choices}>
          <SegmentedControl
            label={text.settings.defaultUnit}
            isLabelShown
            options={DOSE_UNITS}
            value={settings.defaultUnit}
            onChange={(defaultUnit) => updatePreferences({ defaultUnit })}
          />
          <SegmentedControl
            label={text.reminders.followUps}
            isLabelShown
            options={FOLLOW_UP_COUNTS}
            value={settings.defaultFollowUpCount}
            onChange={(defaultFollowUpCount) => updatePreferences({ defaultFollowUpCount })}
          />
        </Column>
        <ItemRow
          title={text.reminders.followUpSpacing}
          titleVariant="body"
          trailing={
            <Text variant="strong">
              {text.settings.spacing(settings.defaultFollowUpSpacingMin)}
            </Text>
          }
          hasChevron
          onPress={() => setIsEditingSpacing(true)}
        />
      </ListCard>
      {isEditingSpacing && (
        <WholeNumberDialog
          title={text.reminders.followUpSpacing}
          label={text.settings.spacingLabel}
          value={settings.defaultFollowUpSpacingMin}
          range={FOLLOW_UP_SPACING_RANGE}
          onSave={(defaultFollowUpSpacingMin) => updatePreferences({ defaultFollowUpSpacingMin })}
          onClose={() => setIsEditingSpacing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choices: { paddingTop: spacing.md, paddingBottom: spacing.lg },
});
