import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';

import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../../demoAccounts';
import type { FakeDevice } from '../../fakes/createFakeDevice';
import { API_PATH, loadLaunchOptions, saveLaunchOptions } from '../launchOptions';
import { DeviceControls } from './DeviceControls';
import { DeviceOutputs } from './DeviceOutputs';
import { Mailbox } from './Mailbox';
import { PanelSection } from './PanelSection';

type PhoneStationProps = {
  phoneName: string;
  title: string;
  /** The demo account that is signed in at the phone's first launch. */
  initialEmail: string;
};

/** One phone in its frame, beside the panel that controls it. */
export function PhoneStation({ phoneName, title, initialEmail }: PhoneStationProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [device, setDevice] = useState<FakeDevice>();
  const [signInError, setSignInError] = useState('');

  const relaunchApp = useCallback(() => frameRef.current?.contentWindow?.location.replace('/'), []);

  const signIn = useCallback(
    async (email: string) => {
      const response = await fetch(`${API_PATH}/auth/login`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ email, password: DEMO_PASSWORD }),
      });
      setSignInError(response.ok ? '' : `Signing in ${email} failed with HTTP ${response.status}.`);
      if (response.ok) {
        const session = await response.json();
        saveLaunchOptions(phoneName, { ...loadLaunchOptions(phoneName), session });
      }
      relaunchApp();
    },
    [phoneName, relaunchApp],
  );

  useEffect(() => {
    const frame = frameRef.current;
    const handleLaunch = (): void => setDevice(frame?.contentWindow?.device);
    frame?.addEventListener('phonelaunch', handleLaunch);
    if (loadLaunchOptions(phoneName)) {
      relaunchApp();
    } else {
      void signIn(initialEmail);
    }
    return () => frame?.removeEventListener('phonelaunch', handleLaunch);
  }, [initialEmail, phoneName, relaunchApp, signIn]);

  return (
    <section className="station" aria-label={title}>
      <div className="panel">
        <h1>{title}</h1>
        <PanelSection title="Sign in as">
          <div className="button-row">
            {Object.values(DEMO_ACCOUNTS).map(({ email, name, role }) => (
              <button key={email} onClick={() => signIn(email)}>
                {name} <small>{role}</small>
              </button>
            ))}
          </div>
          {signInError && <p role="alert">{signInError}</p>}
        </PanelSection>
        {device && (
          <>
            <DeviceControls device={device} onRelaunch={relaunchApp} />
            <Mailbox onOpenInApp={device.openLink} />
            <DeviceOutputs device={device} />
          </>
        )}
      </div>
      <iframe ref={frameRef} className="phone-frame" name={phoneName} title={title} />
    </section>
  );
}
