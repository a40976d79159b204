import { useState } from "react";
import { useDiscardGuard, type DiscardGuard } from "./useDiscardGuard";

export interface Form<Values> extends DiscardGuard {
  values: Values;
  setValues(changes: Partial<Values>): void;
}

/** `Values` must be JSON values, because they are compared by content. */
export function useForm<Values extends object>(defaultValues: Values): Form<Values> {
  const [initialValues] = useState(defaultValues);
  const [values, setAllValues] = useState(initialValues);
  const guard = useDiscardGuard(JSON.stringify(values) !== JSON.stringify(initialValues));
  return {
    ...guard,
    values,
    setValues: (changes) => setAllValues((current) => ({ ...current, ...changes })),
  };
}
