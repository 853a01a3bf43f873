import { useEffect, useState, type ReactNode } from 'react';
import { DevSettings, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { DevPanel, type DevPanelProps } from './DevPanel';

const PHONE_WIDTH = 390;
const SIDE_BY_SIDE_WIDTH = 760;

/** The backquote key in a browser, and an item of the developer menu on a phone. */
function subscribeToShortcut(listener: () => void): (() => void) | undefined {
  if (Platform.OS !== 'web') {
    DevSettings.addMenuItem('Dosemark dev panel', listener);
    return undefined;
  }
  const handleKey = ({ code }: KeyboardEvent): unknown => code === 'Backquote' && listener();
  addEventListener('keydown', handleKey, true);
  return () => removeEventListener('keydown', handleKey, true);
}

type DevFrameProps = Omit<DevPanelProps, 'onClose'> & { children: ReactNode };

/** Puts the panel beside the app in a wide window, and over it only on request in a narrow one. */
export function DevFrame({ children, ...panelProps }: DevFrameProps): ReactNode {
  const isSideBySide = useWindowDimensions().width >= SIDE_BY_SIDE_WIDTH;
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => subscribeToShortcut(() => setIsOpen((wasOpen) => !wasOpen)), []);

  return (
    <View style={styles.frame}>
      <View style={isSideBySide ? styles.phone : styles.fill}>{children}</View>
      {(isSideBySide || isOpen) && (
        <View style={isSideBySide ? styles.fill : StyleSheet.absoluteFill}>
          <DevPanel {...panelProps} onClose={isSideBySide ? undefined : () => setIsOpen(false)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  phone: { width: PHONE_WIDTH, overflow: 'hidden' },
});
