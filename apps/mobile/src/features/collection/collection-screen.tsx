import { router } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '@/features/account/context';
import { SyncStatus } from '@/features/account/sync-status';
import { Button, IconButton } from '@/ui/button';
import { Callout } from '@/ui/callout';
import { Screen } from '@/ui/screen';
import { EmptyState, Loading } from '@/ui/states';
import { EntryList } from './entry-list';
import { ExpiryNotice } from './expiry';
import { ListFilter } from './list-filter';
import { listIcon } from './list-icon';
import { ListsSheet } from './lists-sheet';
import { SortBar } from './sort-bar';
import { ALL, useEntries } from './use-entries';

export function CollectionScreen() {
  const [wantedFilter, setFilter] = useState(ALL);
  const [editsLists, setEditsLists] = useState(false);
  const { filter, entries, total, counts, expiring } = useEntries(wantedFilter);
  const { sort, rescoring } = useStore(useAccount().collectionOrder.store);

  const actions = (
    <>
      <SyncStatus />
      <IconButton icon="playlist-edit" label="Edit lists" onPress={() => setEditsLists(true)} />
    </>
  );
  const isEmpty = entries?.length === 0;
  return (
    <Screen tab title="Collection" actions={actions} scroll={isEmpty}>
      <ListFilter
        value={filter}
        onChange={setFilter}
        total={total}
        counts={counts}
        expiring={expiring.length}
      />
      {isEmpty ? (
        <Empty filter={filter} hasOthers={total > 0} />
      ) : (
        <>
          <SortBar />
          {entries ? (
            <EntryList
              // Another filter or order starts from the top.
              key={filter + sort}
              entries={entries}
              namesLists={!counts.has(filter)}
              header={
                <>
                  {sort === 'score' && rescoring && (
                    <Callout
                      tone="neutral"
                      icon="sort"
                      message="These scores are current. The order is catching up."
                    />
                  )}
                  {filter === ALL && <ExpiryNotice expiring={expiring} onShow={setFilter} />}
                </>
              }
            />
          ) : (
            <Loading label="Sorting by score" />
          )}
        </>
      )}
      {editsLists && <ListsSheet counts={counts} onClose={() => setEditsLists(false)} />}
    </Screen>
  );
}

function Empty({ filter, hasOthers }: { filter: string; hasOthers: boolean }) {
  return (
    <EmptyState
      icon={filter === ALL ? 'bookmark-multiple-outline' : listIcon(filter)}
      title={hasOthers ? 'Nothing in this list yet' : 'Nothing saved yet'}
      message={
        hasOthers
          ? 'Save a product here from its page, or move one from another list.'
          : 'Keep what you own and what you want here, each with its score for your skin.'
      }
    >
      <Button kind="main" icon="barcode-scan" label="Scan a product" onPress={() => router.push('/scan')} />
      <Button label="Search by name" onPress={() => router.push('/search')} />
    </EmptyState>
  );
}
