import type { Product } from '@skinscan/domain/schemas/product';
import { Button } from '@/ui/button';
import { EmptyState, Loading } from '@/ui/states';
import { AlternativeRow } from './alternative-row';
import { useAlternatives, type Relation } from './use-alternatives';

const NONE: Record<Relation, { title: string; message: string }> = {
  better: {
    title: 'Nothing scores higher',
    message: 'No product of this kind in the catalogue suits you better and is free of warnings.',
  },
  similar: {
    title: 'No close formula',
    message: 'Nothing in the catalogue is much like this one and free of warnings for you.',
  },
};

interface Props {
  product: Product;
  relation: Relation;
  /** Called instead of opening the product. */
  onPick?(product: Product): void;
  without?: readonly string[];
}

export function AlternativeList({ product, relation, onPick, without = [] }: Props) {
  const { data, isError, refetch } = useAlternatives(product, relation);
  if (isError) {
    return (
      <EmptyState icon="alert-outline" title="That did not work" message="Nothing is lost. Try it again.">
        <Button label="Retry" onPress={() => void refetch()} />
      </EmptyState>
    );
  }
  if (data === undefined) return <Loading label="Looking through the catalogue" />;
  if (data === null) {
    return (
      <EmptyState
        icon="cloud-download-outline"
        title="The catalogue is not here yet"
        message="Go online once to fetch it. After that this works offline."
      />
    );
  }
  if (data.length === 0) return <EmptyState icon="magnify-close" {...NONE[relation]} />;
  const others = data.filter((alternative) => !without.includes(alternative.product.id));
  if (others.length === 0)
    return <EmptyState icon="check" title="No others" message="Every one is in the comparison already." />;
  return others.map((alternative) => (
    <AlternativeRow
      key={alternative.product.id}
      {...alternative}
      onPress={onPick && (() => onPick(alternative.product))}
    />
  ));
}
