import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import ErrorBoundary from '../../src/components/ErrorBoundary';
import Text from '../../src/components/Text';
import { i18n } from '../../src/locales/i18n';

it('renders the children again after a retry', () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Content = jest.fn(() => {
    throw new Error('render failed');
  });
  render(
    <I18nextProvider i18n={i18n}>
      <ErrorBoundary>
        <Content />
      </ErrorBoundary>
    </I18nextProvider>,
  );

  Content.mockReturnValue(<Text>Recovered</Text>);
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
