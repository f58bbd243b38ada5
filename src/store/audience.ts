import { createContext, useContext, useMemo } from 'react';
import { useRecoilState, useRecoilValue } from 'recoil';
import type { Audience } from '../utils/audience';
import { meetingAtom, profileAtom } from './atoms';
import { useUpdateProfile } from './profile';

type CurrentAudience = Audience & { isMeeting: boolean };

export const AudienceContext = createContext<CurrentAudience | undefined>(undefined);

/** The value for `AudienceContext`. It keeps its identity until one of its fields changes. */
export function useStoredAudience(): CurrentAudience {
  const profile = useRecoilValue(profileAtom);
  const meeting = useRecoilValue(meetingAtom);
  const { language, cityCode, cityName, ageBracket, frenchLevel } = meeting ?? profile;
  const isMeeting = meeting !== undefined;
  return useMemo(
    () => ({ language, cityCode, cityName, ageBracket, frenchLevel, isMeeting }),
    [language, cityCode, cityName, ageBracket, frenchLevel, isMeeting],
  );
}

/** Whose language and filters apply now: the meeting's if there is one, else the profile's. */
export function useAudience(): CurrentAudience {
  const audience = useContext(AudienceContext);
  if (!audience) throw new Error('useAudience must be called inside withScreenProviders');
  return audience;
}

export function useUpdateAudience(): (changes: Partial<Audience>) => void {
  const [meeting, setMeeting] = useRecoilState(meetingAtom);
  const updateProfile = useUpdateProfile();
  return changes => {
    if (meeting) setMeeting(current => current && { ...current, ...changes });
    else updateProfile(changes);
  };
}
