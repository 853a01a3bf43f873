import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ProtocolFormValues } from '@/core/protocolForm';
import { ListCard } from '@/design/Card';
import { FieldMessage } from '@/design/FieldMessage';
import { Cell, Column, Row } from '@/design/Layout';
import { SwitchRow } from '@/design/SwitchRow';
import { spacing } from '@/design/tokens';
import { text } from '@/i18n/text';

import { NumericField } from '../../forms/NumericField';
import type { FormFields } from '../../forms/useForm';

const editorText = text.protocols.editor;
const CYCLE_FIELDS = ['cycleOnDays', 'cycleOffDays'] as const;

interface LimitFieldsProps {
  form: FormFields<ProtocolFormValues>;
  injectedCount: number;
}

/** The optional cycle and the optional number of injections. */
export function LimitFields({ form, injectedCount }: LimitFieldsProps): ReactNode {
  const { values, errors, update } = form;
  return (
    <ListCard>
      <Column>
        <SwitchRow
          label={editorText.cycle}
          isOn={values.hasCycle}
          onChange={(hasCycle) => update({ hasCycle })}
        />
        {values.hasCycle && (
          <Column gap="sm" style={styles.fields}>
            <Row wraps align="flex-start">
              {CYCLE_FIELDS.map((field) => (
                <Cell key={field} minWidth={110}>
                  <NumericField form={form} field={field} label={editorText[field]} />
                </Cell>
              ))}
            </Row>
            <FieldMessage error={errors.hasCycle} />
          </Column>
        )}
      </Column>
      <Column>
        <SwitchRow
          label={editorText.finish}
          isOn={values.hasFinishCount}
          onChange={(hasFinishCount) => update({ hasFinishCount })}
        />
        {values.hasFinishCount && (
          <Column style={styles.fields}>
            <NumericField
              form={form}
              field="finishAfterCount"
              label={editorText.finishCount}
              hint={injectedCount > 0 ? editorText.injectedSoFar(injectedCount) : undefined}
            />
          </Column>
        )}
      </Column>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  fields: { paddingBottom: spacing.lg },
});
