import { PortalProvider } from '@gorhom/portal';
import { createContext, useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { StyleSheet, View } from 'react-native';

export const SetOpenSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(
  null,
);

/** Renders sheets above `children`, which TalkBack cannot reach while a sheet is open. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <SetOpenSheetCountContext value={setOpenSheetCount}>
      <PortalProvider>
        <View
          collapsable={false}
          importantForAccessibility={openSheetCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
        </View>
      </PortalProvider>
    </SetOpenSheetCountContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
