import { StyleSheet } from 'react-native';
import { Inset } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { SearchField } from './search-field';
import { SearchResults } from './search-results';
import { useSearch } from './use-search';

export function SearchScreen() {
  const session = useSearch();
  return (
    <Screen title="Search" scroll={false}>
      <Inset style={styles.field}>
        <SearchField autoFocus onType={session.type} />
      </Inset>
      <SearchResults session={session} />
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { paddingBottom: 12 } });
