import type { RecordReader } from '@gtd/core/records/reader';
import { search } from '@gtd/core/search/search';
import { useCallback, useDeferredValue, useState } from 'react';
import { useEntries } from '@/hooks/lists/useEntries';
import { countOf } from '@/utils/format';
import EmptyState from '../EmptyState';
import Screen from '../Screen';
import TextField from '../TextField';
import EntryList from './EntryList';
import SearchRow from './SearchRow';

/** Search over everything that is not deleted, answering as the user types. */
export default function SearchScreen() {
  const [typed, setTyped] = useState('');
  // The typed key is drawn first, so that a slow phone never holds it back.
  const query = useDeferredValue(typed).trim();
  const entries = useEntries(
    useCallback((records: RecordReader) => search(records, query), [query]),
  );

  return (
    <Screen
      title="Search"
      subtitle={query ? countOf(entries.length, 'result') : 'Items, projects and appointments'}
      scrollsItself
      pinned={
        <TextField
          label="Search"
          hideLabel
          placeholder="Search titles and notes"
          inputMode="search"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          value={typed}
          onChangeText={setTyped}
        />
      }
    >
      <EntryList
        entries={entries}
        Row={SearchRow}
        empty={
          <EmptyState
            icon="search"
            title={query ? 'No matches' : 'Find anything you have saved'}
            hint={query ? 'Try fewer words, or look in the Trash.' : 'Type a word or part of one.'}
          />
        }
      />
    </Screen>
  );
}
