import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { AppText } from '../components/AppText';
import type { AudienceField } from '../components/AudienceFields';
import { Button } from '../components/Button';
import { ScreenHeading } from '../components/Headings';
import { layout } from '../components/layout';
import { Logo } from '../components/Logo';
import { ProgressBar } from '../components/ProgressBar';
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

  function completeStep(changes: Partial<Audience>): void {
    const isLastStep = stepIndex === STEPS.length - 1;
    Keyboard.dismiss();
    updateProfile({ ...changes, onboardingDone: isLastStep });
    if (!isLastStep) navigation.navigate('Onboarding', { stepIndex: stepIndex + 1 });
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
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.content}>
        {isFirstStep && (
          <View style={layout.spread}>
            <Logo />
            {skipButton}
          </View>
        )}
        <ProgressBar
          label={t('onboarding.step', { step: stepIndex + 1, total: STEPS.length })}
          fraction={(stepIndex + 1) / STEPS.length}
        />
        <ScreenHeading>{t(`onboarding.title.${field}`)}</ScreenHeading>
        <AppText color="mutedInk">{t(`onboarding.hint.${field}`)}</AppText>
        <FieldPicker field={field} audience={profile} onChange={completeStep} />
      </ScrollView>
    </Screen>
  );
}
