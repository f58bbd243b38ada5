import { useRecoilState } from 'recoil';
import { LIMITS } from '../../domain/limits';
import type { HandoutItem } from '../db/records';
import { useAppContext } from './appContext';
import { meetingAtom } from './atoms';
import { getSheetResource } from './content/resources';
import { useSetToast } from './toast';

export interface Handout {
  items: HandoutItem[];
  hasSheet: (sheetId: string) => boolean;
  toggleItem: (item: HandoutItem) => void;
}

/** The current meeting's hand-out, or undefined outside a meeting. */
export function useHandout(): Handout | undefined {
  const { loader } = useAppContext();
  const [meeting, setMeeting] = useRecoilState(meetingAtom);
  const setToast = useSetToast();
  if (!meeting) return undefined;

  const items = meeting.handout;
  const hasSheet = (sheetId: string): boolean => items.some(item => item.sheetId === sheetId);
  const setItems = (handout: HandoutItem[]): void =>
    setMeeting(current => current && { ...current, handout });

  function toggleItem(item: HandoutItem): void {
    if (hasSheet(item.sheetId)) {
      setItems(items.filter(({ sheetId }) => sheetId !== item.sheetId));
    } else if (items.length >= LIMITS.handoutSize) {
      setToast({ messageKey: 'handout.full' });
    } else {
      setItems([...items, item]);
      // The message needs the sheet's address and phone, and the signal may not last.
      loader.loadResource(getSheetResource(item.sheetId));
    }
  }

  return { items, hasSheet, toggleItem };
}
