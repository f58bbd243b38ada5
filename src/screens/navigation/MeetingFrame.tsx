import { type ReactNode, useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMeeting } from '../../store/meeting';
import { MeetingBar } from './MeetingBar';
import { ProfileLanguageProvider } from './ProfileLanguageProvider';

interface MeetingFrameProps {
  onOpenHandout: () => void;
  children: ReactNode;
}

/** During a meeting, puts the meeting bar above `children` and takes over the top inset. */
export function MeetingFrame({ onOpenHandout, children }: MeetingFrameProps): ReactNode {
  const meeting = useMeeting();
  const insets = useSafeAreaInsets();
  const top = meeting ? 0 : insets.top;
  const remainingInsets = useMemo(() => ({ ...insets, top }), [insets, top]);
  return (
    <>
      {meeting && (
        <ProfileLanguageProvider>
          <MeetingBar meeting={meeting} onOpenHandout={onOpenHandout} />
        </ProfileLanguageProvider>
      )}
      <SafeAreaInsetsContext value={remainingInsets}>{children}</SafeAreaInsetsContext>
    </>
  );
}
