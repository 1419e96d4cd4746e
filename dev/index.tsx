import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { App } from '../app/App';
import { colors, spacing } from '../src/theme';
import { createBrowserServices } from './browserServices';
import { ControlPanel } from './ControlPanel';
import { createDevControls } from './devControls';
import { BrowserDatePicker } from './fakes/BrowserDatePicker';
import { emulateFontScale } from './fakes/emulateFontScale';

const MIN_PANEL_WINDOW_WIDTH = 800;

const services = createBrowserServices();
// BottomSheetTextInput throws on blur in a browser, which has no keyboard to avoid.
const nativeComponents = { SheetTextInput: TextInput, DatePicker: BrowserDatePicker };
globalThis.devControls = createDevControls(services);

const fontScale = Number(new URLSearchParams(location.search).get('fontScale'));
if (fontScale > 1) emulateFontScale(fontScale);

function DevRoot(): ReactNode {
  const isWide = useWindowDimensions().width >= MIN_PANEL_WINDOW_WIDTH;
  return (
    <View style={[styles.page, isWide && styles.widePage]}>
      <View style={isWide ? styles.phoneFrame : styles.fullWindow}>
        <App services={services} nativeComponents={nativeComponents} />
      </View>
      {isWide && <ControlPanel controls={globalThis.devControls} />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.backdrop },
  widePage: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    padding: spacing.lg,
  },
  fullWindow: { flex: 1, overflow: 'hidden' },
  phoneFrame: {
    width: 390,
    height: '100%',
    maxHeight: 844,
    overflow: 'hidden',
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: 28,
  },
});

registerRootComponent(DevRoot);
