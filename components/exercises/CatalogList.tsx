import type { ReactNode, Ref } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { spacing } from '../../src/theme';
import { screenStyles } from '../ui/Screen';

/** A virtualised list of categories or exercises that fills a screen. */
export function CatalogList<Item extends { id: string }>(
  listProps: FlatListProps<Item> & { ref?: Ref<FlatList<Item>> },
): ReactNode {
  return (
    <FlatList
      keyExtractor={(item) => item.id}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[screenStyles.content, styles.content]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
});
