import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { UserRoundPlus } from '../../components/icons';
import { useEndMeeting } from '../../store/meeting';
import { resetToHome } from '../navigation/routes';

/** `undoScreen` is where "Undo" returns to, on top of Home. */
export function NextPersonButton({ undoScreen }: { undoScreen?: 'Handout' }): ReactNode {
  const { t } = useTranslation();
  const endMeeting = useEndMeeting();

  function startNextMeeting(): void {
    endMeeting(() => resetToHome(undoScreen));
    resetToHome('HelpSomeone');
  }

  return (
    <Button
      variant="plain"
      icon={UserRoundPlus}
      label={t('meeting.nextPerson')}
      onPress={startNextMeeting}
    />
  );
}
