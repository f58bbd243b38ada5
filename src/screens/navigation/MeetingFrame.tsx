import { type ReactNode, useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMeeting } from '../../store/meeting';
import { MeetingBar } from './MeetingBar';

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
      {meeting && <MeetingBar meeting={meeting} onOpenHandout={onOpenHandout} />}
      <SafeAreaInsetsContext value={remainingInsets}>{children}</SafeAreaInsetsContext>
    </>
  );
}
