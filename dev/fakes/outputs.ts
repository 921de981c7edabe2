import type { DeviceServices } from '@services/device/types';

import type { DeviceOutput, DeviceSettings } from './deviceState';
import type { FakeFileService } from './files';
import type { Emitter, Observable } from './observable';

type OutputServices = Pick<
  DeviceServices,
  'crashReporter' | 'haptics' | 'launcher' | 'notifications' | 'share'
>;

type Dependencies = {
  output: Observable<DeviceOutput>;
  settings: Observable<DeviceSettings>;
  files: FakeFileService;
  notificationPresses: Emitter<string>;
};

/** Creates the services whose only effect is on other apps. They record it in `output`. */
export function createOutputServices({
  output,
  settings,
  files,
  notificationPresses,
}: Dependencies): OutputServices {
  return {
    crashReporter: {
      captureError: error =>
        output.update({ reportedErrors: [...output.get().reportedErrors, error] }),
    },
    haptics: {
      vibrate: () => output.update({ vibrationCount: output.get().vibrationCount + 1 }),
    },
    launcher: {
      async openDirections(destination) {
        output.update({ directions: [...output.get().directions, destination] });
        return true;
      },
      openAppSettings: async () =>
        output.update({ openedSettings: [...output.get().openedSettings, 'app'] }),
      openLocationSettings: async () =>
        output.update({ openedSettings: [...output.get().openedSettings, 'location'] }),
    },
    notifications: {
      async display(notification) {
        if (settings.get().notificationPermission === 'granted') {
          const others = output.get().notifications.filter(({ id }) => id !== notification.id);
          output.update({ notifications: [...others, notification] });
        }
      },
      onPress: notificationPresses.subscribe,
    },
    share: {
      async shareFiles({ paths, mimeType }) {
        const sharedFiles = paths.map(path => ({
          fileName: path.slice(path.lastIndexOf('/') + 1),
          mimeType,
          text: new TextDecoder('utf-8', { ignoreBOM: true }).decode(files.readBytes(path)),
        }));
        output.update({ sharedFiles: [...output.get().sharedFiles, ...sharedFiles] });
      },
      shareText: async ({ message }) =>
        output.update({ sharedMessages: [...output.get().sharedMessages, message] }),
    },
  };
}
