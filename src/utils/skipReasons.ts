import type { TFunction } from 'i18next';

import { LANGUAGES } from '@locales/i18n';

const PRESET_NAMES = ['gateLocked', 'dog', 'tooWet', 'notNeeded', 'clientAsked'] as const;

export function listSkipPresets(t: TFunction): string[] {
  return PRESET_NAMES.map(name => t(`job.skip.presets.${name}`));
}

/**
 * A preset is stored as text in the mower's language. Returns it in the language of `t`, and a
 * typed reason unchanged.
 */
export function translateSkipReason(reason: string | null, t: TFunction): string | undefined {
  const presetName = PRESET_NAMES.find(name =>
    LANGUAGES.some(lng => t(`job.skip.presets.${name}`, { lng }) === reason),
  );
  return presetName ? t(`job.skip.presets.${presetName}`) : (reason ?? undefined);
}
