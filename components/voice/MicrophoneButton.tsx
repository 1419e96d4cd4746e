import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { MicrophoneStatus } from '../../src/domain/voice/microphoneStatus';
import { useVoiceStore } from '../../src/hooks/useVoiceStore';
import { colors, getTint, radius, type ColorName } from '../../src/theme';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { SpeechExplanationSheet } from './SpeechExplanationSheet';

const BUTTON_SIZE = 56;
const BADGE_SIZE = 22;
const HALO_WIDTH = 5;

interface Badge {
  icon: IconName;
  color: ColorName;
}

interface Appearance {
  /** Null shows a spinner. */
  icon: IconName | null;
  iconColor: ColorName;
  backgroundColor: string;
  badge?: Badge;
}

const EARBUD_BADGE: Badge = { icon: 'headset', color: 'text' };

// Each status differs in icon or badge as well as in colour.
const APPEARANCES: Record<MicrophoneStatus, Appearance> = {
  off: { icon: 'mic-outline', iconColor: 'text', backgroundColor: colors.raised },
  starting: { icon: null, iconColor: 'success', backgroundColor: getTint('success', 0.2) },
  listening: { icon: 'mic', iconColor: 'onAccent', backgroundColor: colors.success },
  speaking: { icon: 'volume-high', iconColor: 'success', backgroundColor: getTint('success', 0.2) },
  inCall: {
    icon: 'mic',
    iconColor: 'caution',
    backgroundColor: getTint('caution', 0.2),
    badge: { icon: 'call', color: 'caution' },
  },
  retrying: {
    icon: 'mic',
    iconColor: 'caution',
    backgroundColor: getTint('caution', 0.2),
    badge: { icon: 'sync', color: 'caution' },
  },
  denied: {
    icon: 'mic-off-outline',
    iconColor: 'danger',
    backgroundColor: getTint('danger'),
    badge: { icon: 'lock-closed', color: 'danger' },
  },
  unavailable: {
    icon: 'mic-off-outline',
    iconColor: 'textMuted',
    backgroundColor: colors.raised,
    badge: { icon: 'alert', color: 'caution' },
  },
};

export function MicrophoneButton(): ReactNode {
  const { t } = useTranslation();
  const status = useVoiceStore((state) => state.status);
  const isOnEarbuds = useVoiceStore((state) => state.route === 'earbuds');
  const toggleMicrophone = useVoiceStore((state) => state.toggleMicrophone);

  const { icon, iconColor, backgroundColor, badge: statusBadge } = APPEARANCES[status];
  const badge = statusBadge ?? (isOnEarbuds ? EARBUD_BADGE : null);
  const isListening = status === 'listening';
  const labelKey = isListening && isOnEarbuds ? 'listeningOnEarbuds' : status;

  return (
    <>
      <Touchable
        testID="microphone-button"
        aria-label={t(`voice.button.${labelKey}`)}
        onPress={toggleMicrophone}
        style={[styles.button, { backgroundColor }]}
      >
        {isListening && <View style={styles.halo} />}
        {icon ? (
          <Icon name={icon} size={26} color={iconColor} />
        ) : (
          <ActivityIndicator color={colors[iconColor]} aria-hidden />
        )}
        {badge && (
          <View style={[styles.badge, { backgroundColor: colors[badge.color] }]}>
            <Icon name={badge.icon} size={13} color="onAccent" />
          </View>
        )}
      </Touchable>
      <SpeechExplanationSheet />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  halo: {
    position: 'absolute',
    inset: -HALO_WIDTH,
    borderWidth: HALO_WIDTH,
    borderColor: getTint('success', 0.22),
    borderRadius: radius.pill,
  },
  badge: {
    position: 'absolute',
    top: -5,
    right: -5,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
