import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ExerciseDetailSheet } from '../../components/exercises/ExerciseDetailSheet';
import { CounterStage } from '../../components/train/CounterStage';
import { ExerciseStrip } from '../../components/train/ExerciseStrip';
import { ParameterSteppers } from '../../components/train/ParameterSteppers';
import { QuickActions } from '../../components/train/QuickActions';
import { TrainHeader } from '../../components/train/TrainHeader';
import { TransportControls } from '../../components/train/TransportControls';
import { ValueEntryForm } from '../../components/train/ValueEntryForm';
import { WriteFailureBanner } from '../../components/train/WriteFailureBanner';
import { screenStyles } from '../../components/ui/Screen';
import { Sheet } from '../../components/ui/Sheet';
import { CommandHelpSheet } from '../../components/voice/CommandHelpSheet';
import { VoiceCaption } from '../../components/voice/VoiceCaption';
import { useSendCommand } from '../../src/hooks/train/useSendCommand';
import {
  useValueEntry,
  type EntryName,
  type ValueEntry,
} from '../../src/hooks/train/useValueEntry';
import { useAppStores } from '../../src/hooks/useAppStores';
import { useIsLargeText } from '../../src/hooks/useIsLargeText';
import { spacing } from '../../src/theme';

/** Below this height the last row can scroll out of view, so the quick actions come first. */
const SHORT_WINDOW_HEIGHT = 640;

export function TrainScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const isShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const { workoutStore } = useAppStores();
  const sendCommand = useSendCommand();
  const createEntry = useValueEntry();
  const [entry, setEntry] = useState<ValueEntry | null>(null);
  const [shownExerciseId, setShownExerciseId] = useState<string | null>(null);
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  const openEntry = (name: EntryName): void => setEntry(createEntry(name));

  // An open entry describes the exercise that was loaded, and must not be applied to the next one.
  useEffect(
    () =>
      workoutStore.subscribe(({ workout }, previous) => {
        if (workout.exercise?.id !== previous.workout.exercise?.id) setEntry(null);
      }),
    [workoutStore],
  );

  // With large text these rows scroll too, or they would leave no room for the counter.
  const topRows = (
    <>
      <TrainHeader onShowExercise={setShownExerciseId} />
      <ExerciseStrip onShowExercise={setShownExerciseId} />
      <WriteFailureBanner />
    </>
  );

  return (
    <View style={[screenStyles.screen, { paddingTop: insets.top }]}>
      {!isLargeText && topRows}
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.scrollContent}>
        {isLargeText && topRows}
        <View style={styles.content}>
          <CounterStage onEnterValue={openEntry} />
          <VoiceCaption onOpenHelp={() => setIsHelpVisible(true)} />
          <View style={styles.controls}>
            {isShort && <QuickActions />}
            <ParameterSteppers onEnterValue={openEntry} />
            {!isShort && <QuickActions />}
          </View>
        </View>
      </ScrollView>
      <TransportControls />

      <Sheet isVisible={entry !== null} title={entry?.title ?? ''} onClose={() => setEntry(null)}>
        {entry && (
          <ValueEntryForm
            entry={entry}
            onSubmit={(value) => {
              sendCommand(entry.createCommand(value));
              setEntry(null);
            }}
          />
        )}
      </Sheet>
      <ExerciseDetailSheet exerciseId={shownExerciseId} onClose={() => setShownExerciseId(null)} />
      <CommandHelpSheet isVisible={isHelpVisible} onClose={() => setIsHelpVisible(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  controls: { gap: spacing.sm },
});
