import { useState, type ReactNode } from 'react';
import { useUnsavedInput } from '../../src/hooks/useUnsavedInput';
import { DiscardSheet } from './DiscardSheet';
import { Sheet } from './Sheet';

interface FormSheetProps {
  isVisible: boolean;
  title: string;
  hasUnsavedInput: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet that asks before closing on unsaved input. */
export function FormSheet({
  isVisible,
  title,
  hasUnsavedInput,
  onClose,
  children,
}: FormSheetProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  useUnsavedInput(isVisible && hasUnsavedInput);
  return (
    <>
      <Sheet
        isVisible={isVisible}
        title={title}
        isSwipeDisabled={hasUnsavedInput}
        onClose={hasUnsavedInput ? () => setIsConfirming(true) : onClose}
      >
        {children}
      </Sheet>
      <DiscardSheet
        isVisible={isVisible && isConfirming}
        onCancel={() => setIsConfirming(false)}
        onDiscard={() => {
          setIsConfirming(false);
          onClose();
        }}
      />
    </>
  );
}
