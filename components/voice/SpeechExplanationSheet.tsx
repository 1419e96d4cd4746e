import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useVoiceStore } from '../../src/hooks/useVoiceStore';
import { colors, radius, spacing } from '../../src/theme';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

/** Says why iOS is about to show its speech recognition prompt. */
export function SpeechExplanationSheet(): ReactNode {
  const { t } = useTranslation();
  const isVisible = useVoiceStore((state) => state.isSpeechExplanationVisible);
  const confirmExplanation = useVoiceStore((state) => state.confirmSpeechExplanation);
  const dismissExplanation = useVoiceStore((state) => state.dismissSpeechExplanation);
  return (
    <Sheet
      isVisible={isVisible}
      title={t('voice.speechExplanation.title')}
      onClose={dismissExplanation}
    >
      <Text color="textMuted">{t('voice.speechExplanation.message')}</Text>
      <View style={styles.privacy}>
        <Icon name="shield-checkmark" size={22} color="success" />
        <Text style={styles.privacyText}>{t('voice.speechExplanation.privacy')}</Text>
      </View>
      <Button label={t('voice.speechExplanation.confirm')} onPress={confirmExplanation} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  privacy: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.raised,
  },
  privacyText: { flex: 1 },
});
