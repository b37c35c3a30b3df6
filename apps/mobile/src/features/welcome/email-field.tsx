import type { ComponentProps } from 'react';
import { FormField } from '@/ui/form';

export const EmailField = <Values extends { email: string }>(
  props: Omit<ComponentProps<typeof FormField<Values>>, 'label'>,
) => (
  <FormField
    label="E-mail address"
    inputMode="email"
    autoComplete="email"
    autoCapitalize="none"
    autoCorrect={false}
    {...props}
  />
);
