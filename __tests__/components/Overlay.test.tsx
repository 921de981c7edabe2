import { act, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Platform, Text } from 'react-native';

import { Overlay } from '@components/overlays/Overlay';

function Sheet({ label, children }: { label: string; children?: ReactNode }) {
  return (
    <Overlay label={label} placement="sheet" onClose={() => {}}>
      <Text>{label}</Text>
      {children}
    </Overlay>
  );
}

const createSheets = (...labels: string[]) => (
  <>
    {labels.map(label => (
      <Sheet key={label} label={label} />
    ))}
  </>
);
const runTimers = () => act(() => jest.runOnlyPendingTimers());

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

describe('on iOS', () => {
  beforeEach(() => render(createSheets('first')));

  test('an overlay is not presented while its sibling is open', async () => {
    await screen.rerender(createSheets('first', 'second'));
    await runTimers();
    expect(screen.queryByText('second')).toBeNull();
  });

  test('a waiting overlay is presented after its sibling closes', async () => {
    await screen.rerender(createSheets('first', 'second'));
    await screen.rerender(createSheets('second'));
    await runTimers();
    expect(screen.getByText('second')).toBeOnTheScreen();
  });

  test('a replacement is presented in a later commit than the dismissal', async () => {
    await screen.rerender(createSheets('second'));
    expect(screen.queryByText('second')).toBeNull();
    await runTimers();
    expect(screen.getByText('second')).toBeOnTheScreen();
  });

  test('a nested overlay is presented at once', async () => {
    await screen.rerender(
      <Sheet key="first" label="first">
        <Sheet label="nested" />
      </Sheet>,
    );
    expect(screen.getByText('nested')).toBeOnTheScreen();
  });
});

test('on Android, sibling overlays are presented together', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await render(createSheets('first'));
  await screen.rerender(createSheets('first', 'second'));
  expect(screen.getByText('second')).toBeOnTheScreen();
});
