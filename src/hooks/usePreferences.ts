import type { PhotoQuality } from '@services/capture/proofPhoto';
import type { LanguagePreference, Preferences } from '@store/preferencesSlice';

import { useAppSelector, useRuntime } from './useRuntime';

interface PreferenceControls extends Preferences {
  setLanguage: (language: LanguagePreference) => Promise<void>;
  setPhotoQuality: (photoQuality: PhotoQuality) => Promise<void>;
}

export function usePreferences(): PreferenceControls {
  const { setPreferences } = useRuntime();
  return {
    ...useAppSelector(state => state.preferences),
    setLanguage: language => setPreferences({ language }),
    setPhotoQuality: photoQuality => setPreferences({ photoQuality }),
  };
}
