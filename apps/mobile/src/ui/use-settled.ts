import { useEffect, useState } from 'react';

/** Whether `value` has stayed the same for this long. */
export function useSettled(value: unknown, ms: number): boolean {
  const [settled, setSettled] = useState<{ value: unknown }>();
  useEffect(() => {
    const timer = setTimeout(() => setSettled({ value }), ms);
    return () => clearTimeout(timer);
  }, [value, ms]);
  return settled !== undefined && settled.value === value;
}
