import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

interface DiscardSheetProps {
  isVisible: boolean;
  onDiscard: () => void;
  onCancel: () => void;
}

/** Asks before unsaved input is lost. */
export function DiscardSheet({ isVisible, onDiscard, onCancel }: DiscardSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
