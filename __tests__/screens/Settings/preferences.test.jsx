import { act, screen } from '@testing-library/react-native';
import { DARK_COLORS } from '../../../src/theme/tokens';
import { renderApp, settleApp } from '../../support/renderApp';

async function chooseOption(rowName, optionName) {
  const context = await renderApp({ route: 'MoreTab' });
  await context.user.press(screen.getByRole('button', { name: rowName }));
  await context.user.press(
    await screen.findByRole('radio', { name: optionName }),
  );
  await settleApp();
  return context;
}

it('translates the interface and tells the server', async () => {
  const { server } = await chooseOption(/^Language/, 'Deutsch');

  expect(screen.getByRole('heading', { name: 'Mehr' })).toBeOnTheScreen();
  expect(server.account.user.language).toBe('de');
});

it('restyles the open screen when the theme changes', async () => {
  await chooseOption(/^Appearance/, 'Dark');

  expect(screen.getByRole('heading', { name: 'More' })).toHaveStyle({
    color: DARK_COLORS.foreground,
  });
});

it('shows the banner while offline', async () => {
  const { services } = await renderApp({ route: 'MoreTab' });

  act(() => services.network.setOnline(false));

  expect(
    screen.getByText('You’re offline. Showing saved data.'),
  ).toBeOnTheScreen();
});
