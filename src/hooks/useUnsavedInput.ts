import { useEffect, useId } from 'react';

const unsavedFormIds = new Set<string>();

/** Registers a form's unsaved input, so that a voice command does not navigate away from it. */
export function useUnsavedInput(hasUnsavedInput: boolean): void {
  const formId = useId();
  useEffect(() => {
    if (!hasUnsavedInput) return;
    unsavedFormIds.add(formId);
    return () => void unsavedFormIds.delete(formId);
  }, [formId, hasUnsavedInput]);
}

export function isAnyInputUnsaved(): boolean {
  return unsavedFormIds.size > 0;
}
