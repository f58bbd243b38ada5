import { useRecoilState, useRecoilValue } from 'recoil';
import type { Audience } from '../utils/audience';
import { meetingAtom, profileAtom } from './atoms';
import { useUpdateProfile } from './profile';

/** Whose language and filters apply now: the meeting's if there is one, else the profile's. */
export function useAudience(): Audience & { isMeeting: boolean } {
  const profile = useRecoilValue(profileAtom);
  const meeting = useRecoilValue(meetingAtom);
  const { language, cityCode, cityName, ageBracket, frenchLevel } = meeting ?? profile;
  return {
    language,
    cityCode,
    cityName,
    ageBracket,
    frenchLevel,
    isMeeting: meeting !== undefined,
  };
}

export function useUpdateAudience(): (changes: Partial<Audience>) => void {
  const [meeting, setMeeting] = useRecoilState(meetingAtom);
  const updateProfile = useUpdateProfile();
  return changes => {
    if (meeting) setMeeting(current => current && { ...current, ...changes });
    else updateProfile(changes);
  };
}
