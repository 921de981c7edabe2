import { defineConfig } from '@playwright/test';

import { BASE_CONFIG, SCENE_PROJECTS } from './support/config';

export default defineConfig(BASE_CONFIG, {
  projects: [
    { name: 'flows', testMatch: '*.spec.ts' },
    SCENE_PROJECTS.english,
    SCENE_PROJECTS.smallSpanish,
  ],
});
