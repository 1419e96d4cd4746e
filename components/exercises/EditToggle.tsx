import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../src/theme';
import { Button } from '../ui/Button';

interface EditToggleProps {
  isEditing?: boolean;
  onPress: () => void;
}

/** The Edit and Done button of a header. */
export function EditToggle({ isEditing = false, onPress }: EditToggleProps): ReactNode {
  const { t } = useTranslation();
  return isEditing ? (
    <Button size="small" variant="tonal" label={t('common.done')} onPress={onPress} />
  ) : (
    <Button
      size="small"
      variant="plain"
      label={t('common.edit')}
      onPress={onPress}
      style={styles.plainButton}
    />
  );
}

const styles = StyleSheet.create({
  // Aligns the label, rather than the invisible pill, with the content below.
  plainButton: { marginRight: -spacing.md },
});
