import type { Product } from '@skinscan/domain/schemas/product';
import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '@/ui/button';
import { AddStepSheet } from './add-step-sheet';

export function AddToRoutineButton({ product, style }: { product: Product; style?: StyleProp<ViewStyle> }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button label="Add to routine" style={style} onPress={() => setOpen(true)} />
      {open && <AddStepSheet product={product} onClose={() => setOpen(false)} />}
    </>
  );
}
