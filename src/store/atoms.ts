import { atom } from 'recoil';
import type { Favourite } from '../db/FavouriteRepository';
import type { GuideStatus } from '../db/GuideRepository';
import type { Meeting, Profile } from '../db/records';
import type { StringKey } from '../utils/i18n';

export interface Toast {
  messageKey: StringKey;
  undo?: () => void;
}

/** Has no default: StoreProvider sets it before the first render. */
export const profileAtom = atom<Profile>({ key: 'profile' });

export const meetingAtom = atom<Meeting | undefined>({ key: 'meeting', default: undefined });

/** Undefined until the stored favourites have been read. */
export const favouritesAtom = atom<Favourite[] | undefined>({
  key: 'favourites',
  default: undefined,
});

export const guideStatusAtom = atom<GuideStatus | undefined>({
  key: 'guideStatus',
  default: undefined,
});

/** From 0 to 1 while the guide downloads. */
export const guideProgressAtom = atom<number | undefined>({
  key: 'guideProgress',
  default: undefined,
});

export const toastAtom = atom<Toast | undefined>({ key: 'toast', default: undefined });

/** Increases each time the app returns to the foreground, which re-checks stale content. */
export const foregroundCountAtom = atom<number>({ key: 'foregroundCount', default: 0 });
