import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { Button } from '../../components/controls/Button';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useOverlays } from '../../components/overlays/useOverlays';
import { Screen, ScrollBody } from '../../components/Screen';
import { Section } from '../../components/SectionHeader';
import { EmptyCard } from '../../components/states/EmptyState';
import { Text } from '../../components/Text';
import type { Lookup } from '../../domain/lookups';
import { useIsLookupInUse, useLookups } from '../../hooks/lookups';
import { useService } from '../../hooks/useService';
import type { ScreenProps } from '../../navigation/routes';
import {
  createLookup,
  deleteLookup,
  renameLookup,
  setLookupArchived,
} from '../../services/lookups';
import { LookupNameSheet } from '../shared/LookupNameSheet';

function EditLookupSheet({
  lookup,
  onClose,
}: {
  lookup: Lookup;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { askToDelete } = useOverlays();
  const isUnused = useIsLookupInUse(lookup).data === false;
  const runRenameLookup = useService(renameLookup);
  const runSetArchived = useService(setLookupArchived);
  const runDeleteLookup = useService(deleteLookup);

  async function toggleArchived(): Promise<void> {
    await runSetArchived(lookup, !lookup.archived);
    onClose();
  }

  async function confirmDelete(): Promise<void> {
    if (
      !(await askToDelete({
        title: t('common.deleteNamed', { name: lookup.name }),
        message: t('common.cannotUndo'),
      }))
    ) {
      return;
    }
    await runDeleteLookup(lookup);
    onClose();
  }

  return (
    <LookupNameSheet
      title={lookup.name}
      initialName={lookup.name}
      onSave={(name) => runRenameLookup(lookup, name)}
      onDelete={isUnused ? confirmDelete : undefined}
      onClose={onClose}
    >
      <Button
        variant="neutral"
        icon="archive-outline"
        label={t(lookup.archived ? 'common.unarchive' : 'common.archive')}
        onPress={toggleArchived}
      />
      <Text variant="caption" color="textMuted">
        {t('lookups.archiveHint')}
      </Text>
    </LookupNameSheet>
  );
}

export function LookupsScreen({ route }: ScreenProps<'Lookups'>): ReactElement {
  const { t } = useTranslation();
  const { kind } = route.params;
  const lookups = useLookups(kind);
  const runCreateLookup = useService(createLookup);
  const [editedLookup, setEditedLookup] = useState<Lookup | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  const activeLookups = lookups.filter((lookup) => !lookup.archived);
  const archivedLookups = lookups.filter((lookup) => lookup.archived);

  function renderRow(lookup: Lookup): ReactElement {
    return (
      <ListRow
        key={lookup.id}
        title={lookup.name}
        trailing={<Icon name="chevron-forward" size={16} />}
        onPress={() => setEditedLookup(lookup)}
      />
    );
  }

  return (
    <Screen
      title={t(`lookups.${kind}.title`)}
      footer={
        <Button icon="add" label={t(`lookups.${kind}.new`)} onPress={() => setIsAdding(true)} />
      }
    >
      <ScrollBody>
        {activeLookups.length > 0 ? (
          <RowGroup>{activeLookups.map(renderRow)}</RowGroup>
        ) : (
          <EmptyCard message={t('lookups.empty')} />
        )}
        {archivedLookups.length > 0 && (
          <Section title={t('common.archived')}>
            <RowGroup>{archivedLookups.map(renderRow)}</RowGroup>
          </Section>
        )}
      </ScrollBody>
      {isAdding && (
        <LookupNameSheet
          title={t(`lookups.${kind}.new`)}
          initialName=""
          onSave={(name) => runCreateLookup(kind, name)}
          onClose={() => setIsAdding(false)}
        />
      )}
      {editedLookup && (
        <EditLookupSheet lookup={editedLookup} onClose={() => setEditedLookup(null)} />
      )}
    </Screen>
  );
}
