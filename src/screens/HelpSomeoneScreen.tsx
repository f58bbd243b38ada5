import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { AgeOptions, LevelOptions } from '../components/ChoiceOptions';
import { GroupHeading, ScreenHeading } from '../components/Headings';
import { HeartHandshake, MapPin } from '../components/icons';
import { LanguageOptions } from '../components/LanguageOptions';
import { layout } from '../components/layout';
import { ListRow } from '../components/ListRow';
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

  function startAndGoHome(): void {
    if (!person.language) return;
    startMeeting({ ...person, language: person.language });
    resetToHome();
  }

  return (
    <Screen
      footer={
        <Button
          icon={HeartHandshake}
          label={t('meeting.start')}
          disabled={!person.language}
          onPress={startAndGoHome}
        />
      }
    >
      <ScrollView contentContainerStyle={layout.content}>
        <ScreenHeading>{t('meeting.title')}</ScreenHeading>
        <AppText color="mutedInk">{t('meeting.hint')}</AppText>
        <GroupHeading>{t('meeting.language')}</GroupHeading>
        <LanguageOptions
          value={person.language}
          onSelect={language => updatePerson({ language })}
        />
        <GroupHeading>{t('field.city')}</GroupHeading>
        <ListRow icon={MapPin} onPress={() => editField('city')}>
          <AppText isBold={person.cityName !== undefined}>
            {person.cityName ?? t('results.chooseCity')}
          </AppText>
        </ListRow>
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
        <GroupHeading>{t('guide.title')}</GroupHeading>
        <OfflineGuideCard cityCode={person.cityCode} />
      </ScrollView>
      {dialog}
    </Screen>
  );
}
