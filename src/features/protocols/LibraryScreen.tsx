import { Fragment, useState, type ReactNode } from 'react';

import { COMPOUNDS, isSameName, matchesSearch, normalizeName } from '@/core/library';
import { PEPTIDE_CATEGORIES } from '@/core/model';
import { IconButton } from '@/design/Button';
import { ListCard, SectionHeading } from '@/design/Card';
import { BackHeader } from '@/design/Headers';
import { Icon, IconTile } from '@/design/Icon';
import { ItemRow } from '@/design/ItemRow';
import { Screen } from '@/design/Screen';
import { Caption } from '@/design/Text';
import { TextField } from '@/design/TextField';
import { text } from '@/i18n/text';

import { useFocusedQueries } from '../shell/useFocusedQueries';
import { useAddPeptide } from './useAddPeptide';

const libraryText = text.protocols.library;

export function LibraryScreen(): ReactNode {
  const addPeptide = useAddPeptide();
  const customPeptides = useFocusedQueries()
    .listPeptides()
    .filter(({ isCustom }) => isCustom);
  const [query, setQuery] = useState('');

  const sections = [
    { title: libraryText.yourOwn, compounds: customPeptides },
    ...PEPTIDE_CATEGORIES.map((category) => ({
      title: libraryText.categories[category],
      compounds: COMPOUNDS.filter((compound) => compound.category === category),
    })),
  ]
    .map(({ title, compounds }) => ({
      title,
      names: compounds.map(({ name }) => name).filter((name) => matchesSearch(name, query)),
    }))
    .filter(({ names }) => names.length > 0);
  const isListed = sections.some(({ names }) => names.some((name) => isSameName(name, query)));
  const draftName = isListed ? '' : normalizeName(query);

  return (
    <Screen header={<BackHeader title={text.protocols.addPeptide} />}>
      <TextField
        label={libraryText.search}
        placeholder={libraryText.search}
        isLabelHidden
        isOnPage
        variant="body"
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        value={query}
        onChangeText={setQuery}
        leading={<Icon name="search" color="textSecondary" />}
        trailing={
          query !== '' && (
            <IconButton
              icon="x"
              variant="quiet"
              label={libraryText.clearSearch}
              onPress={() => setQuery('')}
            />
          )
        }
      />
      <ListCard>
        <ItemRow
          leading={<IconTile name="penLine" />}
          title={libraryText.custom}
          subtitle={draftName ? libraryText.addCustom(draftName) : libraryText.customHint}
          hasChevron
          onPress={() => addPeptide({ draftName })}
        />
      </ListCard>
      {sections.map(({ title, names }) => (
        <Fragment key={title}>
          <SectionHeading>{title}</SectionHeading>
          <ListCard>
            {names.map((name) => (
              <ItemRow
                key={name}
                title={name}
                titleVariant="body"
                hasChevron
                onPress={() => addPeptide({ name })}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
      <Caption align="center">
        {sections.length > 0 ? libraryText.footnote : libraryText.noMatch}
      </Caption>
    </Screen>
  );
}
