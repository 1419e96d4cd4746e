import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet isVisible={isVisible} title={title} onClose={onCancel}>
      <Text color="textMuted">{message}</Text>
      <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
      <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
    </Sheet>
  );
}
