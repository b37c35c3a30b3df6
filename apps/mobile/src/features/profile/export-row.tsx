import { localDay } from '@skinscan/domain/routines/days';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { toast } from 'sonner-native';
import { ApiError } from '@/client/api';
import { useAccount, useClient } from '@/features/account/context';
import { shareZip } from '@/platform/share-file';
import { Row } from '@/ui/row';
import { ConfirmSheet } from '@/ui/sheet';
import { count } from '@/ui/words';

const FIRST_BYTE_MS = 60_000;
const CUT_SHORT = 'The export did not finish. Check your connection and your free space, then try again.';

export function ExportRow() {
  const { now } = useClient().ports;
  const { api, photos, unsentWork } = useAccount();
  const [missing, setMissing] = useState(0);
  // Signing out removes this row, and the zip must not reach whoever has the phone next.
  const download = useRef<AbortController>(undefined);
  useEffect(() => () => download.current?.abort(), []);

  const { mutate, isPending } = useMutation({
    // The server makes the zip, so it needs what is still only on this phone.
    async mutationFn(accepted: number) {
      const { signal } = (download.current = new AbortController());
      setMissing(0);
      if (accepted === 0) await photos.sendNow();
      const unsent = await unsentWork();
      if (unsent > accepted) return setMissing(unsent);
      const zip = await api.stream('account/export', { timeoutMs: FIRST_BYTE_MS, signal });
      await shareZip(`skinscan-${localDay(now())}.zip`, zip);
    },
    onError(error) {
      if (!download.current?.signal.aborted)
        toast.error(error instanceof ApiError ? error.message : CUT_SHORT);
    },
  });

  return (
    <>
      <Row
        icon="tray-arrow-down"
        title="Export my data"
        detail={isPending ? 'Preparing your zip…' : 'Everything in one zip, photos included'}
        trailing={null}
        disabled={isPending}
        onPress={() => mutate(0)}
      />
      {missing > 0 && (
        <ConfirmSheet
          title="Export without the latest?"
          message={`${count(missing, 'change or photo has', 'changes or photos have')} not reached the server yet, and would be missing from the zip.`}
          confirmLabel="Export anyway"
          onConfirm={() => mutate(missing)}
          onClose={() => setMissing(0)}
        />
      )}
    </>
  );
}
