import type { ProgressPhoto } from '@skinscan/domain/schemas/history';
import { format } from 'date-fns/format';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useEdit } from '@/features/account/use-edit';
import { Button, IconButton } from '@/ui/button';
import { useDiscardGuard } from '@/ui/discard-guard';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { ConfirmSheet } from '@/ui/sheet';
import { DetailsFields, toDetails, useDetailsForm } from './details-form';
import { NotRead } from './not-read';
import { FullPicture } from './picture';
import { UploadFailure } from './upload-failure';
import { useProgress, useUploadState } from './use-progress';
import { fullDate, UPLOAD_STATES } from './words';

export function PhotoScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const progress = useProgress();
  const photo = progress.data?.photos.find((each) => each.id === id);
  if (photo) return <Photo key={id} photo={photo} />;
  return (
    <Screen title="Photo">
      <NotRead query={progress} />
    </Screen>
  );
}

function Photo({ photo }: { photo: ProgressPhoto }) {
  const edit = useEdit();
  const { control, handleSubmit, formState } = useDetailsForm(photo);
  const { question, allowLeaving } = useDiscardGuard(formState.isDirty);
  const [deleting, setDeleting] = useState(false);
  const state = useUploadState(photo);

  function leaveIf(done: boolean) {
    if (!done) return;
    allowLeaving();
    router.dismissTo('/progress');
  }
  const save = handleSubmit(async (form) => {
    const before = { note: photo.note, rating: photo.rating };
    leaveIf(await edit({ type: 'photo.edit', photoId: photo.id, details: toDetails(form), before }));
  });
  async function remove() {
    setDeleting(false);
    leaveIf(await edit({ type: 'photo.delete', photoId: photo.id }));
  }

  return (
    <Screen
      title={fullDate(photo.takenAt)}
      actions={<IconButton icon="trash-can-outline" label="Delete photo" onPress={() => setDeleting(true)} />}
      footer={
        formState.isDirty && (
          <Button kind="main" label="Save changes" busy={formState.isSubmitting} onPress={() => save()} />
        )
      }
    >
      <FullPicture id={photo.id} label={`Photo of ${fullDate(photo.takenAt)}`} />
      {state === 'failed' ? (
        <UploadFailure photoId={photo.id} />
      ) : (
        <Row
          icon={UPLOAD_STATES[state].icon}
          title={UPLOAD_STATES[state].label}
          detail={format(photo.takenAt, "'Taken on' EEEE 'at' HH:mm")}
        />
      )}
      <DetailsFields control={control} />
      {question}
      {deleting && (
        <ConfirmSheet
          title="Delete this photo?"
          message="It is removed from the server and from all your phones. This cannot be undone."
          confirmLabel="Delete"
          onConfirm={remove}
          onClose={() => setDeleting(false)}
        />
      )}
    </Screen>
  );
}
