export interface EntryFormProps<Entry> {
  /** The entry to edit. Without it, the form adds one. */
  entry?: Entry;
  onDirtyChange: (isDirty: boolean) => void;
  onSaved: () => void;
}
