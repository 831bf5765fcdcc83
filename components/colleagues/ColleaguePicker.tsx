import { type PropsWithChildren, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/ui';
import { useColleagues } from '@/hooks/colleagues/useColleagues';

import { ColleagueList, type ColleagueSelectionProps } from './ColleagueList';

interface ColleaguePickerProps extends ColleagueSelectionProps, PropsWithChildren {
  /** Leaves out the members of this channel. */
  excludedChannelId?: string;
}

/** Fills a screen with a searchable list of colleagues. `children` precede it until the user types. */
export function ColleaguePicker({
  excludedChannelId,
  children,
  ...selectionProps
}: ColleaguePickerProps) {
  const [searchText, setSearchText] = useState('');
  const colleaguesQuery = useColleagues(searchText, excludedChannelId);
  const emptyMessage = excludedChannelId
    ? "People who are already in this channel aren't listed."
    : 'Check the spelling. Colleagues appear here once they have an account.';

  return (
    <View style={styles.picker}>
      <SearchField
        placeholder="Search colleagues"
        value={searchText}
        onChangeText={setSearchText}
      />
      {searchText === '' && children}
      <ColleagueList
        query={colleaguesQuery}
        searchText={searchText}
        emptyMessage={emptyMessage}
        {...selectionProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1, overflow: 'hidden' },
});
