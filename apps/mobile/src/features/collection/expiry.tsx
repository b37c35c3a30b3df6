import { expiryOf, SOON_DAYS, type Expiry } from '@skinscan/domain/collection/expiry';
import { format } from 'date-fns/format';
import { useUserState } from '@/features/account/context';
import { Button } from '@/ui/button';
import { Badge, Callout } from '@/ui/callout';
import { count } from '@/ui/words';
import { EXPIRING } from './use-entries';
import { useToday } from './use-today';

export const useExpiry = (productId: string) =>
  expiryOf(
    useUserState((state) => state.notes[productId]),
    useToday(),
  );

export const describeUseBy = ({ useBy, status }: Expiry) =>
  `${status === 'expired' ? 'Expired' : 'Use by'} ${format(useBy, 'd MMM yyyy')}`;

export function ExpiryBadge({ expiry: { status, daysLeft } }: { expiry: Expiry }) {
  if (status === 'expired') return <Badge tone="poor" label="Expired" />;
  return <Badge tone="fair" label={daysLeft === 0 ? 'Expires today' : `${count(daysLeft, 'day')} left`} />;
}

export function ExpiryNotice({
  expiring,
  onShow,
}: {
  expiring: readonly Expiry[];
  onShow(filter: string): void;
}) {
  if (expiring.length === 0) return null;
  const expired = expiring.filter(({ status }) => status === 'expired').length;
  const soon = expiring.length - expired;
  const message = [
    expired > 0 && `${count(expired, 'product has', 'products have')} expired.`,
    soon > 0 && `${count(soon, 'product expires', 'products expire')} within ${SOON_DAYS} days.`,
  ];
  return (
    <Callout tone="fair" icon="timer-sand" message={message.filter(Boolean).join(' ')}>
      <Button
        kind="link"
        label={expiring.length > 1 ? 'Show them' : 'Show it'}
        onPress={() => onShow(EXPIRING)}
      />
    </Callout>
  );
}
