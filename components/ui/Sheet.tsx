import { Portal } from '@gorhom/portal';
import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useId, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { SetOpenSheetCountContext } from './SheetHost';
import { SHEET_ANIMATION_MS, SheetPanel, type SheetPanelProps } from './SheetPanel';

/**
 * A bottom sheet above the whole app. Its children mount afresh on each opening, and render
 * through a portal: keep a text field's state inside them, or typing lags by one render.
 */
export function Sheet(props: SheetPanelProps): ReactNode {
  const { isVisible, onClose } = props;
  // Undefined for a sheet that belongs to no screen.
  const screenNavigation = useContext(NavigationContext);
  const setOpenSheetCount = useContext(SetOpenSheetCountContext);
  const sheetId = useId();
  // The last visible props keep the content in place while the sheet slides out.
  const [visibleProps, setVisibleProps] = useState<SheetPanelProps | null>(null);
  const [wasVisible, setWasVisible] = useState(false);
  const [openingCount, setOpeningCount] = useState(0);

  if (isVisible && props !== visibleProps) setVisibleProps(props);
  if (isVisible !== wasVisible) {
    setWasVisible(isVisible);
    if (isVisible) setOpeningCount(openingCount + 1);
  }

  useEffect(() => {
    if (!isVisible) return;
    // A sheet rises above the keyboard only for a field of its own.
    Keyboard.dismiss();
    setOpenSheetCount?.((count) => count + 1);
    return () => {
      Keyboard.dismiss();
      setOpenSheetCount?.((count) => count - 1);
    };
  }, [isVisible, setOpenSheetCount]);

  // A voice command can open another screen, which this sheet would cover.
  useEffect(() => {
    if (isVisible && onClose) return screenNavigation?.addListener('blur', () => onClose());
  }, [isVisible, onClose, screenNavigation]);

  useEffect(() => {
    if (isVisible || !visibleProps) return;
    const timeoutId = setTimeout(() => setVisibleProps(null), SHEET_ANIMATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isVisible, visibleProps]);

  if (!visibleProps) return null;
  // The portal host renders all open sheets as one list, so each panel needs a key of its own.
  const key = `${sheetId}-${openingCount}`;
  return (
    <Portal key={key}>
      <SheetPanel key={key} {...visibleProps} isVisible={isVisible} />
    </Portal>
  );
}
