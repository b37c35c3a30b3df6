import { addPicture } from '@skinscan/domain/ocr/add-picture';
import {
  editedEntries,
  listText,
  type PhotographedEntry,
  type PhotographedList,
} from '@skinscan/domain/ocr/photographed-list';
import { MAX_LABEL_LENGTH } from '@skinscan/domain/limits';
import { useEffect, useState } from 'react';
import { toast } from 'sonner-native';
import { discardPicture } from '@/platform/pictures';

const TOO_LONG = 'That is too long for one list of ingredients.';

type Step = { name: 'camera' | 'review' | 'text' } | { name: 'crop'; uri: string };

/** A list on its way from pictures or the keyboard to plain text. It lives only as long as its screen. */
export function useLabelDraft() {
  const [step, setStep] = useState<Step>({ name: 'camera' });
  const [list, setList] = useState<PhotographedList | null>(null);
  const [typed, setTyped] = useState<string | null>(null);
  const [isCorrected, setCorrected] = useState(false);

  // The picture is deleted as soon as it is read, retaken or abandoned.
  useEffect(() => (step.name === 'crop' ? () => discardPicture(step.uri) : undefined), [step]);

  function review(next: PhotographedList) {
    if (listText(next.entries).length > MAX_LABEL_LENGTH) {
      toast.error(TOO_LONG);
      return false;
    }
    setList(next);
    setTyped(null);
    setStep({ name: 'review' });
    return true;
  }

  function correct(entries: PhotographedEntry[]) {
    if (list && review({ ...list, entries })) setCorrected(true);
  }

  return {
    step,
    list,
    text: typed ?? (list ? listText(list.entries) : ''),
    /** Whether leaving would lose something that the user typed. */
    hasInput: isCorrected || Boolean(typed),
    goTo: setStep,
    type: setTyped,
    correct,
    addRead: (read: PhotographedList) => review(list ? addPicture(list, read) : read),
    /** Takes the edited text of a photographed list back into its entries. */
    finishEditing() {
      if (typed === null) setStep({ name: 'review' });
      else if (typed.length > MAX_LABEL_LENGTH) toast.error(TOO_LONG);
      else correct(editedEntries(typed, list?.entries ?? []));
    },
    startAgain() {
      setList(null);
      setTyped(null);
      setCorrected(false);
      setStep({ name: 'camera' });
    },
  };
}

export type LabelDraft = ReturnType<typeof useLabelDraft>;
