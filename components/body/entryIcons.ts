import type { EntryKind } from '../../src/domain/body/bodyHistory';
import type { IconName } from '../ui/Icon';

export const ENTRY_ICONS: Record<EntryKind, IconName> = {
  weight: 'scale-outline',
  height: 'resize-outline',
  shape: 'body-outline',
};
