import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

export function PanelSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <Text style={[styles.text, styles.title]}>{title}</Text>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

export function PanelLine({ children }: { children: ReactNode }): ReactNode {
  return <Text style={[styles.text, styles.line]}>{children}</Text>;
}

interface PanelButtonProps {
  label: string;
  isOn?: boolean;
  onPress(): void;
}

export function PanelButton({ label, isOn, onPress }: PanelButtonProps): ReactNode {
  return (
    <Pressable role="button" onPress={onPress} style={[styles.button, isOn && styles.on]}>
      <Text style={styles.text}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  text: { color: '#E8ECF3', fontSize: 13 },
  title: { fontWeight: '700' },
  line: { width: '100%' },
  button: {
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderRadius: 8,
    backgroundColor: '#39404D',
  },
  on: { backgroundColor: '#1558D6' },
});
