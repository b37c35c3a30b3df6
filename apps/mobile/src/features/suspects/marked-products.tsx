import type { Mark } from '@skinscan/domain/insights/marks';
import type { Reaction } from '@skinscan/domain/schemas/records';
import { useState } from 'react';
import { useEdit } from '@/features/account/use-edit';
import { openProduct } from '@/features/product/links';
import { describeProduct } from '@/features/product/product-row';
import { IconButton } from '@/ui/button';
import { Section } from '@/ui/layout';
import { ProductImage } from '@/ui/product-image';
import { Row } from '@/ui/row';
import { ConfirmSheet } from '@/ui/sheet';
import { ShowMore } from '@/ui/show-more';
import { REACTION_WORDS } from './reaction-section';

export function MarkedProducts({ marks, reaction }: { marks: readonly Mark[]; reaction: Reaction }) {
  const edit = useEdit();
  const [clearing, setClearing] = useState<Mark | null>(null);
  const chosen = marks
    .filter((mark) => mark.reaction === reaction)
    .sort((a, b) => a.product.name.localeCompare(b.product.name));
  if (chosen.length === 0) return null;

  function clear({ product }: Mark) {
    setClearing(null);
    void edit({ type: 'product.setReaction', product, reaction: null });
  }

  return (
    <Section title={`${REACTION_WORDS[reaction]} (${chosen.length})`}>
      <ShowMore items={chosen} atFirst={8}>
        {(mark) => (
          <Row
            key={mark.product.id}
            title={mark.product.name}
            detail={mark.formula ? describeProduct(mark.product) : 'Add its ingredients so that it counts'}
            leading={<ProductImage product={mark.product} size={44} />}
            onPress={() => openProduct(mark.product.id)}
            action={
              <IconButton
                icon="close"
                colour="muted"
                label={`Clear the mark on ${mark.product.name}`}
                onPress={() => setClearing(mark)}
              />
            }
          />
        )}
      </ShowMore>
      {clearing && (
        <ConfirmSheet
          title={`Clear “${REACTION_WORDS[reaction]}”?`}
          message={`${clearing.product.name} will no longer count towards your suspects.`}
          confirmLabel="Clear mark"
          onConfirm={() => clear(clearing)}
          onClose={() => setClearing(null)}
        />
      )}
    </Section>
  );
}
