import { createContext, useContext } from 'react';
import type { DeviceDatabase } from '../db/DeviceDatabase';
import type { Services } from '../services/Services';
import type { ContentLoader } from './content/ContentLoader';
import type { UsageTracker } from './UsageTracker';

export interface AppContextValue {
  services: Services;
  database: DeviceDatabase;
  loader: ContentLoader;
  usage: UsageTracker;
  /** Discards all state in memory and starts again from what the device stores. */
  restartApp: () => void;
}

export const AppContext = createContext<AppContextValue | undefined>(undefined);

export function useAppContext(): AppContextValue {
  const context = useContext(AppContext);
  if (!context) throw new Error('useAppContext must be called inside StoreProvider');
  return context;
}
