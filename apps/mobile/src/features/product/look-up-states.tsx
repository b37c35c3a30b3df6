import type { Barcode } from '@skinscan/domain/barcodes/parse-barcode';
import { Button } from '@/ui/button';
import { Callout } from '@/ui/callout';
import { goBack } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { openAddProduct } from './links';
import { PhotographButton } from './photograph-button';

export function NotFound({ barcode }: { barcode: Barcode | null }) {
  const message = barcode
    ? `The catalogue has nothing under ${barcode.digits}. Photograph its ingredients and you get a score now, and on every later scan.`
    : 'It may have been deleted, or the link may be incomplete.';
  return (
    <>
      {barcode?.looksMistyped && (
        <Callout
          tone="fair"
          title="Mistyped?"
          message="The last digit of this barcode does not fit the others. Check it against the pack."
        >
          <Button kind="link" label="Type it again" onPress={goBack} />
        </Callout>
      )}
      <EmptyState icon="barcode-off" title="Product not found" message={message}>
        <PhotographButton kind="main" barcode={barcode?.digits} />
        <Button label="Add it yourself" onPress={() => openAddProduct({ barcode: barcode?.digits })} />
      </EmptyState>
    </>
  );
}

const QUEUED = 'Your scan is kept, and we will tell you when it has an answer.';

const NO_ANSWER = {
  offline: {
    icon: 'cloud-clock-outline',
    title: 'Will look up when online',
    message: `This product is not on your phone yet. ${QUEUED}`,
  },
  timeout: {
    icon: 'timer-sand',
    title: 'The look-up took too long',
    message: `The server did not answer in 8 seconds. ${QUEUED}`,
  },
  'server trouble': { icon: 'cloud-alert-outline', title: 'The server is not answering', message: QUEUED },
  'phone trouble': {
    icon: 'alert-outline',
    title: 'The look-up failed',
    message: 'Your phone may be out of space. Free some and try again.',
  },
} as const;

interface NoAnswerProps {
  why: keyof typeof NO_ANSWER;
  digits: string;
  onRetry(): void;
}

export const NoAnswer = ({ why, digits, onRetry }: NoAnswerProps) => (
  <EmptyState {...NO_ANSWER[why]}>
    <PhotographButton kind={why === 'offline' ? 'main' : 'outline'} barcode={digits} />
    <Button kind={why === 'offline' ? 'outline' : 'main'} label="Retry" onPress={onRetry} />
    <Button label="Add it yourself" onPress={() => openAddProduct({ barcode: digits })} />
  </EmptyState>
);
