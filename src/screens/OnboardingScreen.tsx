import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import type { AudienceField } from '../components/AudienceFields';
import { Button } from '../components/Button';
import { ScreenHeading } from '../components/Headings';
import { layout } from '../components/layout';
import { Logo } from '../components/Logo';
import { ProgressBar } from '../components/ProgressBar';
import { SPACE } from '../components/tokens';
import { useProfile, useUpdateProfile } from '../store/profile';
import type { Audience } from '../utils/audience';
import type { RootScreenProps } from './navigation/routes';
import { CLEARED_FIELDS, FieldPicker } from './shared/FieldPicker';
import { Screen } from './shared/Screen';

const STEPS: AudienceField[] = ['language', 'city', 'age', 'level'];

export function OnboardingScreen({ route, navigation }: RootScreenProps<'Onboarding'>): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const stepIndex = route.params?.stepIndex ?? 0;
  const field = STEPS[stepIndex];
  const isFirstStep = stepIndex === 0;
  const scrollRef = useRef<ScrollView>(null);
  const pickerOffset = useRef(0);

  function completeStep(changes: Partial<Audience>): void {
    const isLastStep = stepIndex === STEPS.length - 1;
    Keyboard.dismiss();
    updateProfile({ ...changes, onboardingDone: isLastStep });
    if (!isLastStep) navigation.navigate('Onboarding', { stepIndex: stepIndex + 1 });
  }

  /** On a small phone, the cities that match would otherwise appear behind the keyboard. */
  function scrollToPickerWhileTyping(): void {
    if (Keyboard.isVisible()) scrollRef.current?.scrollTo({ y: pickerOffset.current });
  }

  const skipButton = (
    <Button
      variant="plain"
      label={t('action.skip')}
      onPress={() => completeStep(CLEARED_FIELDS[field])}
    />
  );
  return (
    <Screen hasBackButton={!isFirstStep} actions={skipButton}>
      {isFirstStep && (
        <View style={[layout.spread, styles.firstStepBar]}>
          <Logo />
          {skipButton}
        </View>
      )}
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={field === 'city' ? scrollToPickerWhileTyping : undefined}
        contentContainerStyle={layout.content}
      >
        <ProgressBar
          label={t('onboarding.step', { step: stepIndex + 1, total: STEPS.length })}
          fraction={(stepIndex + 1) / STEPS.length}
        />
        <ScreenHeading>{t(`onboarding.title.${field}`)}</ScreenHeading>
        <AppText color="mutedInk">{t(`onboarding.hint.${field}`)}</AppText>
        <View
          onLayout={event => (pickerOffset.current = event.nativeEvent.layout.y)}
          style={styles.picker}
        >
          <FieldPicker field={field} audience={profile} onChange={completeStep} />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The top bar's padding, so that "Skip" is at the same position in every step.
  firstStepBar: { padding: SPACE.xs, paddingStart: SPACE.lg },
  picker: { gap: SPACE.md },
});
