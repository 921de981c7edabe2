import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Text } from 'react-native';

import { ErrorBoundary } from '@components/feedback/ErrorBoundary';
import { createI18n } from '@locales/i18n';

const error = new Error('render failed');

async function renderFailingTree() {
  const state = { isFailing: true, reportedErrors: [] };
  function Child() {
    if (state.isFailing) {
      throw error;
    }
    return <Text>Recovered</Text>;
  }
  await render(
    <I18nextProvider i18n={createI18n('en')}>
      <ErrorBoundary onError={caught => state.reportedErrors.push(caught)}>
        <Child />
      </ErrorBoundary>
    </I18nextProvider>,
  );
  return state;
}

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.restoreAllMocks());

it('reports a rendering error', async () => {
  const { reportedErrors } = await renderFailingTree();

  expect(reportedErrors).toEqual([error]);
});

it('mounts the app again on Restart', async () => {
  const state = await renderFailingTree();
  state.isFailing = false;

  await fireEvent.press(screen.getByRole('button', { name: 'Restart Swath' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
