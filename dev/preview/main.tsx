import { createRoot } from 'react-dom/client';

import './fonts.css';

const MAX_PHONE_WIDTH = 500;

/** A wide window shows the workbench, whose phone frames load this same page at phone width. */
async function startPreview(): Promise<void> {
  const root = createRoot(document.getElementById('root')!);
  if (window.innerWidth > MAX_PHONE_WIDTH) {
    const { Workbench } = await import('./panel/Workbench');
    root.render(<Workbench />);
  } else {
    const { launchPhone } = await import('./phone/launchPhone');
    root.render(await launchPhone());
  }
}

void startPreview();
