import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/design/Button';
import { ListCard, SectionHeading } from '@/design/Card';
import { BackHeader, navigateBack } from '@/design/Headers';
import { IconTile } from '@/design/Icon';
import { ItemRow } from '@/design/ItemRow';
import { Column } from '@/design/Layout';
import { ScreenFrame } from '@/design/Screen';
import { spacing } from '@/design/tokens';
import { text } from '@/i18n/text';
import { useActions, useFormatter, useProtocol } from '@/store/hooks';

import { EntryList } from '../history/EntryList';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { useFocusedQueries } from '../shell/useFocusedQueries';
import { useLastDefined } from '../shell/useLastDefined';
import { RequirePro } from './RequirePro';
import { VialRow } from './VialRow';

const { record } = text.vials;

function VialRecord(): ReactNode {
  const { deleteVial } = useActions();
  const { formatDate } = useFormatter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const queries = useFocusedQueries();
  const vial = useLastDefined(useMemo(() => queries.findVial(id), [queries, id]));
  const protocol = useProtocol(vial?.protocolId);
  if (!vial || !protocol) return <NotFoundScreen />;

  const deleteButton = (
    <IconButton
      icon="trash"
      variant="danger"
      label={text.vials.delete}
      onPress={() => deleteVial(id).isOk && navigateBack()}
    />
  );
  return (
    <ScreenFrame
      header={<BackHeader title={text.vials.title(protocol.name)} action={deleteButton} />}
    >
      <EntryList
        filter={{ vialId: id }}
        layout="singleProtocol"
        header={
          <Column gap="md" style={styles.header}>
            <ListCard>
              <VialRow vial={vial} color={protocol.color} />
              <ItemRow
                title={text.vials.useBy(formatDate(vial.useBy))}
                titleVariant="note"
                titleColor="textSecondary"
              />
            </ListCard>
            <SectionHeading>{record.link}</SectionHeading>
          </Column>
        }
        emptyContent={
          <ListCard>
            <ItemRow
              leading={<IconTile name="history" color="textSecondary" />}
              title={record.emptyTitle}
              subtitle={record.emptyMessage}
            />
          </ListCard>
        }
      />
    </ScreenFrame>
  );
}

export function VialRecordScreen(): ReactNode {
  return (
    <RequirePro>
      <VialRecord />
    </RequirePro>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
});
