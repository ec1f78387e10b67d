import type {FC} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '../../components/controls/Button';
import {buttonRowStyles} from '../../components/controls/buttonRowStyles';
import {BottomBar} from '../../components/layout/BottomBar';
import {Logo} from '../../components/layout/Logo';
import {Screen} from '../../components/layout/Screen';
import {AppText} from '../../components/text/AppText';
import {useScreenSizeClass} from '../../hooks/useScreenSizeClass';
import {colors} from '../../theme/colors';
import {sizes, spacing} from '../../theme/metrics';
import {PANELS} from './panels';
import {StepIndicator} from './StepIndicator';

interface OnboardingPanelProps {
  panelIndex: number;
  onBackPress: () => void;
  onNextPress: () => void;
  onDonePress: () => void;
}

export const OnboardingPanel: FC<OnboardingPanelProps> = ({
  panelIndex,
  onBackPress,
  onNextPress,
  onDonePress,
}) => {
  const insets = useSafeAreaInsets();
  const {height: windowHeight} = useWindowDimensions();
  const {isShort} = useScreenSizeClass();
  const {title, message, Illustration, Controls} = PANELS[panelIndex];
  const isLastPanel = panelIndex === PANELS.length - 1;

  return (
    <Screen gradientHeight={windowHeight * 0.8}>
      <ScrollView
        bounces={false}
        style={{marginTop: insets.top}}
        contentContainerStyle={styles.content}>
        <View style={styles.header}>
          <Logo size={32} />
          <AppText variant="heading" color={colors.textOnDark} style={styles.appName}>
            Chalkline
          </AppText>
          <StepIndicator stepIndex={panelIndex} stepCount={PANELS.length} />
        </View>
        <View style={[styles.illustration, isShort && styles.compactIllustration]}>
          <Illustration />
        </View>
        <BottomBar>
          <View style={isShort ? styles.compactForm : styles.form}>
            <View style={styles.introduction}>
              <AppText role="heading" variant={isShort ? 'heading' : 'title'}>
                {title}
              </AppText>
              <AppText color={colors.textSecondary}>{message}</AppText>
            </View>
            {Controls && <Controls />}
            <View style={[buttonRowStyles.row, styles.buttons]}>
              {panelIndex > 0 && <Button label="Back" variant="tonal" onPress={onBackPress} />}
              <Button
                label={isLastPanel ? 'Done' : 'Next'}
                onPress={isLastPanel ? onDonePress : onNextPress}
                style={buttonRowStyles.button}
              />
            </View>
          </View>
        </BottomBar>
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.mainAction,
    paddingHorizontal: spacing.xl,
  },
  appName: {flex: 1, fontSize: 20},
  illustration: {
    flexGrow: 1,
    minHeight: 96,
    marginHorizontal: spacing.md,
    marginVertical: spacing.lg,
  },
  compactIllustration: {marginVertical: spacing.xs},
  form: {gap: spacing.md, padding: spacing.md, paddingTop: spacing.lg},
  compactForm: {gap: spacing.sm, paddingHorizontal: spacing.sm, paddingTop: spacing.sm},
  introduction: {gap: spacing.xs, marginBottom: spacing.xs},
  buttons: {marginTop: spacing.sm},
});
