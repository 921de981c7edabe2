import { defineConfig } from '@playwright/test';

import { BASE_CONFIG, SCENE_PROJECTS } from './support/config';

export default defineConfig(BASE_CONFIG, {
  reporter: [['list'], ['./support/ContactSheetReporter.ts']],
  projects: process.env.LARGE_TEXT
    ? [SCENE_PROJECTS.largeText]
    : [SCENE_PROJECTS.english, SCENE_PROJECTS.smallSpanish],
});
