import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { EXERCISE_IMAGES } from '../../assets/exercises';
import { useOpenTab } from '../../src/hooks/useAppNavigation';
import { EmptyState } from '../ui/EmptyState';
import { Glow } from '../ui/Glow';

const FIGURE_HEIGHT_RATIO = 0.28;

export function EmptyHistory(): ReactNode {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const size = useWindowDimensions().height * FIGURE_HEIGHT_RATIO;
  const illustration = (
    <View aria-hidden style={{ width: size, height: size }}>
      <Glow />
      <Image
        source={EXERCISE_IMAGES['jumping-jack'].poster}
        alt=""
        contentFit="contain"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        illustration={illustration}
        title={t('history.empty.title')}
        action={{ label: t('history.goToTrain'), onPress: () => openTab('Train') }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignSelf: 'center', maxWidth: 320 },
});
