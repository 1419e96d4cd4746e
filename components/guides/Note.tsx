import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../../src/theme';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

interface NoteProps {
  icon: IconName;
  iconColor?: ColorName;
  text: string;
}

export function Note({ icon, iconColor = 'textMuted', text }: NoteProps): ReactNode {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={16} color={iconColor} />
      <Text variant="caption" color="textMuted" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  text: { flex: 1 },
});
