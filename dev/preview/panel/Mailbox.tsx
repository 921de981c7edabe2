import { type ReactElement, useEffect, useState } from 'react';

import { CAUGHT_MAIL_PATH, type CaughtMail } from '../../caughtMail';
import { openHtmlInNewTab } from './openDocument';
import { PanelSection } from './PanelSection';

const POLL_INTERVAL_MS = 1500;

export function Mailbox({ onOpenInApp }: { onOpenInApp: (url: string) => void }): ReactElement {
  const [messages, setMessages] = useState<CaughtMail[]>([]);

  useEffect(() => {
    const interval = setInterval(async () => {
      const response = await fetch(CAUGHT_MAIL_PATH).catch(() => null);
      if (response?.ok) {
        setMessages(await response.json());
      }
    }, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  return (
    <PanelSection title="Caught mail" emptyText="Invites and password resets arrive here.">
      {messages.map(({ id, to, subject, html, links: [link] }) => (
        <article key={id}>
          <strong>{subject}</strong>
          <p>To {to}</p>
          <div className="button-row">
            {link && <button onClick={() => onOpenInApp(link)}>Open in app</button>}
            <button onClick={() => openHtmlInNewTab(html)}>View mail</button>
          </div>
        </article>
      ))}
    </PanelSection>
  );
}
