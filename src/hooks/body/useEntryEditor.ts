import { useState } from 'react';
import type { BodyEntry, EntryKind } from '../../domain/body/bodyHistory';
import type { HeightEntry, WeightEntry } from '../../domain/body/bodyRecords';
import { useAppNavigation } from '../useAppNavigation';

export type BodyInputKind = EntryKind | 'birthDate';

export type EntrySheetTarget =
  | { kind: 'weight'; entry?: WeightEntry }
  | { kind: 'height'; entry?: HeightEntry }
  | { kind: 'birthDate' };

interface EntryEditor {
  /** What `EntrySheet` shows. Shapes have a screen of their own. */
  sheetTarget: EntrySheetTarget | null;
  addInput(kind: BodyInputKind): void;
  editEntry(entry: BodyEntry): void;
  closeSheet(): void;
}

export function useEntryEditor(): EntryEditor {
  const navigation = useAppNavigation();
  const [sheetTarget, setSheetTarget] = useState<EntrySheetTarget | null>(null);
  return {
    sheetTarget,
    addInput(kind) {
      if (kind === 'shape') navigation.navigate('ShapePicker', {});
      else setSheetTarget({ kind });
    },
    editEntry(entry) {
      if ('kg' in entry) setSheetTarget({ kind: 'weight', entry });
      else if ('cm' in entry) setSheetTarget({ kind: 'height', entry });
      else navigation.navigate('ShapePicker', { entryId: entry.id });
    },
    closeSheet: () => setSheetTarget(null),
  };
}
