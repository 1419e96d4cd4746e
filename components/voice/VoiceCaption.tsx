import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Localized } from '../../src/domain/language';
import { useAppStores } from '../../src/hooks/useAppStores';
import { useIsLargeText } from '../../src/hooks/useIsLargeText';
import { useLanguage } from '../../src/hooks/useLanguage';
import { useVoiceStore } from '../../src/hooks/useVoiceStore';
import type { VoiceFeedback } from '../../src/store/voice/respondToOutcome';
import { MIN_TOUCH_SIZE, spacing, typography, type ColorName } from '../../src/theme';
import { Icon, type IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { MAX_FONT_SCALE, Text, useFontStyle } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { LevelBars } from './LevelBars';

const RESERVED_LINE_COUNT = 2;
const ICON_SIZE = 17;
/** The characters that fit one line on the narrowest phone. */
const SHORTEST_LINE_LENGTHS: Localized<number> = { en: 26, id: 26, zh: 13 };

interface VoiceCaptionProps {
  onOpenHelp: () => void;
}

/** The state of voice control in words, or what was just heard and what it did. */
export function VoiceCaption({ onOpenHelp }: VoiceCaptionProps): ReactNode {
  const { t } = useTranslation();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  // Room for two lines is reserved, so that the controls below do not move when the text changes.
  const minHeight = RESERVED_LINE_COUNT * typography.caption.lineHeight * fontScale;
  return (
    <View style={[styles.row, { minHeight }]}>
      <View testID="voice-caption" style={styles.content}>
        <CaptionContent />
      </View>
      <IconButton
        icon="help-circle-outline"
        iconSize={20}
        color="primary"
        label={t('voice.caption.help')}
        onPress={onOpenHelp}
      />
    </View>
  );
}

function CaptionContent(): ReactNode {
  const { t } = useTranslation();
  const { status, route, problem, interimText, feedback, isVoiceMissing } = useVoiceStore(
    (state) => state,
  );

  if (status === 'inCall')
    return <Notice icon="call" color="caution" text={t('voice.caption.inCall')} />;
  if (status === 'retrying')
    return <Notice icon="sync" color="caution" text={t('voice.caption.retrying')} />;
  if (problem && status !== 'starting') {
    const text = t(`voice.problems.${problem}.caption`);
    return status === 'denied' ? (
      <SettingsLink text={text} />
    ) : (
      <Notice icon="alert-circle" color="caution" text={text} />
    );
  }
  if (interimText)
    return <ListeningLine text={t('voice.caption.heard', { text: interimText })} isHearing />;
  if (feedback) return <FeedbackLine feedback={feedback} />;
  if (status === 'starting')
    return <Notice icon="mic-outline" text={t('voice.caption.starting')} />;
  if (route) return <ListeningLine text={t(`voice.caption.${route}`)} isHearing={false} />;
  if (isVoiceMissing)
    return <Notice icon="volume-mute" color="caution" text={t('voice.caption.noVoice')} />;
  return <Notice icon="chatbubble-ellipses-outline" text={t('voice.caption.off')} />;
}

interface NoticeProps {
  icon: IconName;
  color?: ColorName;
  text: string;
}

function Notice({ icon, color = 'textMuted', text }: NoticeProps): ReactNode {
  return (
    <>
      <Icon name={icon} size={ICON_SIZE} color={color} />
      <Text variant="caption" color={color} style={styles.text}>
        {text}
      </Text>
    </>
  );
}

function ListeningLine({ text, isHearing }: { text: string; isHearing: boolean }): ReactNode {
  return (
    <>
      <LevelBars isMoving={isHearing} />
      <Text
        variant="caption"
        color={isHearing ? 'text' : 'textMuted'}
        numberOfLines={isHearing ? RESERVED_LINE_COUNT : undefined}
        style={styles.text}
      >
        {text}
      </Text>
    </>
  );
}

// Not a live region: a screen reader would speak into the open microphone.
function FeedbackLine({ feedback }: { feedback: VoiceFeedback }): ReactNode {
  const { t } = useTranslation();
  const { heardText, text, isAccepted } = feedback;
  const resultFont = useFontStyle(600);
  // A long refusal takes both lines, since no other part of the screen shows its reason.
  const maxLineLength = SHORTEST_LINE_LENGTHS[useLanguage()];
  const isLongRefusal = !isAccepted && text.length > maxLineLength;
  const resultLineCount = isLongRefusal ? RESERVED_LINE_COUNT : 1;
  const isLargeText = useIsLargeText();
  return (
    <>
      <LevelBars isMoving={false} />
      <View style={styles.feedback}>
        {heardText !== '' && !isLongRefusal && (
          <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.text}>
            {t('voice.caption.heard', { text: heardText })}
          </Text>
        )}
        <View style={styles.result}>
          <Icon
            name={isAccepted ? 'checkmark-circle' : 'alert-circle'}
            size={16}
            color={isAccepted ? 'success' : 'caution'}
          />
          <Text
            variant="caption"
            numberOfLines={isLargeText ? undefined : resultLineCount}
            style={[styles.text, resultFont]}
          >
            {text}
          </Text>
        </View>
      </View>
    </>
  );
}

function SettingsLink({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  const { appLifecycle } = useAppStores().services;
  const linkFont = useFontStyle(600);
  return (
    <Touchable role="link" onPress={() => appLifecycle.openSystemSettings()} style={styles.link}>
      <Icon name="mic-off" size={ICON_SIZE} color="danger" />
      <View style={styles.feedback}>
        <Text variant="caption" color="textMuted" style={styles.text}>
          {text}
        </Text>
        <Text variant="caption" color="primary" style={linkFont}>
          {t('voice.openSettings')}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: spacing.md,
  },
  content: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
  feedback: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  result: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  link: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
});
