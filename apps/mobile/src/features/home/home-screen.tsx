import { useDeferredValue } from 'react';
import { SyncStatus } from '@/features/account/sync-status';
import { TodayRoutine } from '@/features/routines/today-routine';
import { Screen } from '@/ui/screen';
import { CatalogueNotice } from './catalogue-notice';
import { FirstScan } from './first-scan';
import { RecentScans } from './recent-scans';
import { Recommendations } from './recommendations';
import { ScanAndSearch } from './scan-and-search';

export function HomeScreen() {
  // Scan and Search are painted first; the rest follows a frame later.
  const showsRest = useDeferredValue(true, false);
  return (
    <Screen tab title="Skinscan" actions={<SyncStatus />}>
      <ScanAndSearch />
      {showsRest && (
        <>
          <CatalogueNotice />
          <FirstScan />
          <TodayRoutine />
          <RecentScans />
          <Recommendations />
        </>
      )}
    </Screen>
  );
}
