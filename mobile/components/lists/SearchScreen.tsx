import { useDeferredValue, useMemo } from 'react';
import type { TextInputKeyPressEvent } from 'react-native';
import { focusFirstRow } from '@/hooks/lists/useRowFocus';
import { useSearch } from '@/hooks/lists/useSearch';
import { setLocalValue, useLocalValue } from '@/stores/shell/localValues';
import { countOf } from '@/utils/format';
import EmptyState from '../EmptyState';
import Screen from '../Screen';
import TextField from '../TextField';
import EntryList from './EntryList';
import SearchRow from './SearchRow';

const QUERY = 'searchQuery';

function leaveByArrow(press: TextInputKeyPressEvent) {
  if (press.nativeEvent.key !== 'ArrowDown') return;
  press.preventDefault();
  focusFirstRow();
}

/** Search over everything that is not deleted, answering as the user types. It keeps its query. */
export default function SearchScreen() {
  const typed = useLocalValue(QUERY);
  // The typed key is drawn first, so that a slow phone never holds it back.
  const query = useDeferredValue(typed).trim();
  const entries = useSearch(query);
  const results = useMemo(
    () => (
      <EntryList
        // A new list starts at the top, and draws one screenful before the rest.
        key={query}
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
    ),
    [entries, query],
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
          // Not `inputMode`, since a browser empties its own search fields on Esc.
          role="searchbox"
          returnKeyType="search"
          selectTextOnFocus
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          value={typed}
          onChangeText={(text) => setLocalValue(QUERY, text)}
          onKeyPress={leaveByArrow}
        />
      }
    >
      {results}
    </Screen>
  );
}
