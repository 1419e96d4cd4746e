import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../../src/hooks/useIsLargeText';
import { spacing } from '../../src/theme';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

interface EditToggleProps {
  isEditing?: boolean;
  onPress: () => void;
}

/** The Edit and Done button of a header. */
export function EditToggle({ isEditing = false, onPress }: EditToggleProps): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const label = t(isEditing ? 'common.done' : 'common.edit');
  if (isLargeText) {
    return (
      <IconButton
        icon={isEditing ? 'checkmark-circle' : 'create-outline'}
        iconSize={30}
        color="primary"
        label={label}
        onPress={onPress}
      />
    );
  }
  return isEditing ? (
    <Button size="small" variant="tonal" label={label} onPress={onPress} />
  ) : (
    <Button
      size="small"
      variant="plain"
      label={label}
      onPress={onPress}
      style={styles.plainButton}
    />
  );
}

const styles = StyleSheet.create({
  // Aligns the label, rather than the invisible pill, with the content below.
  plainButton: { marginRight: -spacing.md },
});
