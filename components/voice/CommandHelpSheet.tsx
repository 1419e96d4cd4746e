import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { commandHelp } from '../../src/i18n/locales/en/commandHelp';
import { colors, getTint, radius, spacing, type ColorName } from '../../src/theme';
import { Icon, type IconName } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface CommandGroup {
  name: keyof typeof commandHelp.groups;
  icon: IconName;
  accent: ColorName;
  commandNames: readonly (keyof typeof commandHelp.commands)[];
}

const COMMAND_GROUPS: readonly CommandGroup[] = [
  {
    name: 'setup',
    icon: 'options',
    accent: 'caution',
    commandNames: [
      'changeRepCount',
      'changeSetCount',
      'changeRepDuration',
      'changeRestDuration',
      'changeLoad',
      'timedSet',
    ],
  },
  {
    name: 'counting',
    icon: 'play',
    accent: 'primary',
    commandNames: [
      'startCounting',
      'pauseCounting',
      'resumeCounting',
      'decreaseRepDuration',
      'increaseRepDuration',
      'advanceSet',
      'stopCounting',
    ],
  },
  {
    name: 'resting',
    icon: 'timer',
    accent: 'success',
    commandNames: ['skipRest', 'extendRest', 'correctLastSet', 'reportStatus'],
  },
  {
    name: 'workout',
    icon: 'barbell',
    accent: 'primary',
    commandNames: [
      'loadExercise',
      'advanceExercise',
      'loadCounter',
      'startNewSession',
      'finishWorkout',
    ],
  },
];

interface CommandHelpSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function CommandHelpSheet({ isVisible, onClose }: CommandHelpSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet isVisible={isVisible} title={t('voice.caption.help')} onClose={onClose}>
      <View style={styles.combinedExample}>
        <View style={styles.heading}>
          <Icon name="mic" size={16} color="primary" />
          <Text variant="overline" color="primary" style={styles.headingText}>
            {t('commandHelp.combined.title')}
          </Text>
        </View>
        <Text variant="heading">
          {t('commandHelp.quote', { text: t('commandHelp.combined.example') })}
        </Text>
      </View>
      <Text variant="caption" color="textMuted">
        {t('commandHelp.hint')}
      </Text>
      {COMMAND_GROUPS.map((group) => (
        <CommandGroupSection key={group.name} {...group} />
      ))}
    </Sheet>
  );
}

function CommandGroupSection({ name, icon, accent, commandNames }: CommandGroup): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <View style={[styles.badge, { backgroundColor: getTint(accent) }]}>
          <Icon name={icon} size={16} color={accent} />
        </View>
        <Text role="heading" variant="subheading" style={styles.headingText}>
          {t(`commandHelp.groups.${name}`)}
        </Text>
      </View>
      <View style={styles.list}>
        {commandNames.map((commandName, index) => (
          <View key={commandName} accessible style={[styles.row, index > 0 && styles.divided]}>
            <Text variant="caption" color="textMuted">
              {t(`commandHelp.commands.${commandName}.title`)}
            </Text>
            <View style={styles.examples}>
              <Text variant="label" color={accent}>
                {t('commandHelp.quote', { text: t(`commandHelp.commands.${commandName}.example`) })}
              </Text>
              <Text>
                {t('commandHelp.quote', {
                  text: t(`commandHelp.commands.${commandName}.alternative`),
                })}
              </Text>
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  combinedExample: {
    gap: spacing.sm,
    padding: spacing.lg,
    backgroundColor: getTint('primary', 0.12),
    borderColor: getTint('primary', 0.4),
    borderWidth: 1,
    borderRadius: radius.card,
  },
  section: { gap: spacing.sm, marginTop: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  headingText: { flex: 1 },
  badge: { padding: 6, borderRadius: radius.pill },
  list: {
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.background,
    borderRadius: radius.card,
  },
  row: { gap: 2, paddingVertical: spacing.md },
  divided: { borderTopColor: colors.raised, borderTopWidth: 1 },
  examples: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
  },
});
