import { type ReactElement, useSyncExternalStore } from 'react';

import type { Destination } from '@services/device/types';

import type { FakeDevice } from '../../fakes/createFakeDevice';
import type { SharedFile } from '../../fakes/deviceState';
import { downloadText, openHtmlInNewTab } from './openDocument';
import { PanelSection } from './PanelSection';

function openSharedFile({ fileName, mimeType, text }: SharedFile): void {
  if (mimeType === 'application/pdf') {
    openHtmlInNewTab(text);
  } else {
    downloadText(fileName, text);
  }
}

function formatDestination(destination: Destination): string {
  return 'address' in destination ? destination.address : `${destination.lat}, ${destination.lng}`;
}

export function DeviceOutputs({ device }: { device: FakeDevice }): ReactElement {
  const output = useSyncExternalStore(device.output.subscribe, device.output.get);
  const sharedItems = [
    ...output.sharedFiles.map((file, index) => (
      <button key={`file-${index}`} onClick={() => openSharedFile(file)}>
        {file.fileName}
      </button>
    )),
    ...output.sharedMessages.map((message, index) => (
      <article key={`message-${index}`}>
        <p>{message}</p>
        <a href={message.match(/https?:\/\/\S+/)?.[0]} target="_blank" rel="noreferrer">
          Open link
        </a>
      </article>
    )),
    ...[
      ...output.directions.map(destination => `Directions to ${formatDestination(destination)}`),
      ...output.openedSettings.map(page => `Opened the ${page} settings`),
    ].map((text, index) => <p key={`launch-${index}`}>{text}</p>),
  ];

  return (
    <>
      <PanelSection title="Notifications" emptyText="None yet.">
        {output.notifications.map(({ id, title, body }) => (
          <button key={id} className="notification" onClick={() => device.pressNotification(id)}>
            <strong>{title}</strong>
            <p>{body}</p>
          </button>
        ))}
      </PanelSection>
      <PanelSection title="Sent to other apps" emptyText="Exports, links and directions.">
        {sharedItems}
      </PanelSection>
    </>
  );
}
