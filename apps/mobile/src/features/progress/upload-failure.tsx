import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useAccount } from '@/features/account/context';
import { Button } from '@/ui/button';
import { Callout } from '@/ui/callout';

/** Says why an upload failed, one photo's or any, and offers to try again. */
export function UploadFailure({ photoId }: { photoId?: string }) {
  const { photos } = useAccount();
  const reason = useStore(photos.uploads, (uploads) => {
    const considered = photoId ? [uploads[photoId]] : Object.values(uploads);
    return considered.find((upload) => upload?.state === 'failed')?.reason;
  });
  const retry = useMutation({ mutationFn: photos.sendNow });
  if (!reason) return null;
  return (
    <Callout tone="poor" title="Upload failed" message={`${reason} The photo stays on this phone.`}>
      <Button kind="link" label="Retry" busy={retry.isPending} onPress={() => retry.mutate()} />
    </Callout>
  );
}
