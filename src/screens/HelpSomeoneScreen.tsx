import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { Chip } from '../components/Chip';
import { AgeOptions, LevelOptions } from '../components/ChoiceOptions';
import { GroupHeading } from '../components/Headings';
import { ChevronDown, HeartHandshake, MapPin, ShieldCheck } from '../components/icons';
import { LanguageOptions } from '../components/LanguageOptions';
import { layout } from '../components/layout';
import { Notice } from '../components/Notice';
import { SPACE } from '../components/tokens';
import { useStartMeeting } from '../store/meeting';
import { useProfile } from '../store/profile';
import type { Audience } from '../utils/audience';
import { resetToHome } from './navigation/routes';
import { useAudienceDialog } from './shared/AudienceDialog';
import { OfflineGuideCard } from './shared/OfflineGuideCard';
import { Screen } from './shared/Screen';

/** Choosing the selected value again unsets it. */
function toggleValue<Value>(selected: Value | undefined, chosen: Value): Value | undefined {
  return selected === chosen ? undefined : chosen;
}

export function HelpSomeoneScreen(): ReactNode {
  const { t } = useTranslation();
  const { cityCode, cityName } = useProfile();
  const startMeeting = useStartMeeting();
  const [person, setPerson] = useState<Partial<Audience>>({ cityCode, cityName });
  const updatePerson = (changes: Partial<Audience>): void => setPerson({ ...person, ...changes });
  const { dialog, editField } = useAudienceDialog(person, updatePerson);
  const cityLabel = person.cityName ?? t('field.notSet');

  function startAndGoHome(): void {
    if (!person.language) return;
    startMeeting({ ...person, language: person.language });
    resetToHome();
  }

  return (
    <Screen
      title={t('meeting.title')}
      footer={
        <Button
          icon={HeartHandshake}
          label={t('meeting.start')}
          disabled={!person.language}
          onPress={startAndGoHome}
        />
      }
    >
      <ScrollView contentContainerStyle={[layout.listItem, layout.stack]}>
        <GroupHeading>{t('meeting.language')}</GroupHeading>
        <LanguageOptions
          isCompact
          value={person.language}
          onSelect={language => updatePerson({ language })}
        />
        <View style={[layout.spread, styles.cityRow]}>
          <GroupHeading>{t('field.city')}</GroupHeading>
          <Chip
            icon={MapPin}
            trailingIcon={ChevronDown}
            label={cityLabel}
            aria-label={`${t('field.city')}, ${cityLabel}`}
            onPress={() => editField('city')}
          />
        </View>
        <GroupHeading>{t('field.age')}</GroupHeading>
        <AgeOptions
          isCompact
          value={person.ageBracket}
          onSelect={chosen => updatePerson({ ageBracket: toggleValue(person.ageBracket, chosen) })}
        />
        <GroupHeading>{t('field.level')}</GroupHeading>
        <LevelOptions
          isCompact
          value={person.frenchLevel}
          onSelect={chosen =>
            updatePerson({ frenchLevel: toggleValue(person.frenchLevel, chosen) })
          }
        />
        <Notice icon={ShieldCheck} text={t('meeting.hint')} isQuiet />
        <GroupHeading>{t('guide.title')}</GroupHeading>
        <OfflineGuideCard cityCode={person.cityCode} />
      </ScrollView>
      {dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({ cityRow: { marginTop: SPACE.sm } });
