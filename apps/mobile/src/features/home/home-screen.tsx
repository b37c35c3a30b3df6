import { Screen } from '@/ui/screen';
import { CatalogueNotice } from './catalogue-notice';
import { ScanAndSearch } from './scan-and-search';

export function HomeScreen() {
  return (
    <Screen tab title="Skinscan">
      <ScanAndSearch />
      <CatalogueNotice />
    </Screen>
  );
}
