import type { ReactElement } from 'react';

import { DEMO_ACCOUNTS } from '../../demoAccounts';
import './panel.css';
import { PhoneStation } from './PhoneStation';

export function Workbench(): ReactElement {
  return (
    <main className="workbench">
      <PhoneStation
        phoneName="office"
        title="Office phone"
        initialEmail={DEMO_ACCOUNTS.dana.email}
      />
      <PhoneStation phoneName="field" title="Field phone" initialEmail={DEMO_ACCOUNTS.luis.email} />
    </main>
  );
}
