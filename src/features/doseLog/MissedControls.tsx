import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/design/Button';
import { Cell, Row } from '@/design/Layout';
import { spacing } from '@/design/tokens';
import { text } from '@/i18n/text';
import { useActions } from '@/store/hooks';

export function MissedControls({ doseItemId }: { doseItemId: string }): ReactNode {
  const { openLogSheet, skipDose } = useActions();
  return (
    <Row wraps style={styles.controls}>
      <Cell minWidth={124}>
        <Button
          variant="tonal"
          size="small"
          label={text.doses.markInjected}
          onPress={() => openLogSheet({ doseItemId })}
        />
      </Cell>
      <Cell minWidth={110}>
        <Button
          variant="quiet"
          size="small"
          label={text.doses.markSkipped}
          onPress={() => skipDose(doseItemId)}
        />
      </Cell>
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { paddingBottom: spacing.md },
});
