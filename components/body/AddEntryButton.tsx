import type { ReactNode } from 'react';
import { useIsLargeText } from '../../src/hooks/useIsLargeText';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

/** The header action. With large text it drops its label, which would crowd out the title. */
export function AddEntryButton(props: { label: string; onPress: () => void }): ReactNode {
  return useIsLargeText() ? (
    <IconButton {...props} icon="add-circle" iconSize={36} color="primary" />
  ) : (
    <Button {...props} variant="tonal" size="small" icon="add" />
  );
}
