import { screen } from '@testing-library/react-native';
import { settleApp } from './renderApp';

/** Presses the last button with this name, which is the one in an open sheet, and lets the app settle. */
export async function pressButton(user, name) {
  await user.press(screen.getAllByRole('button', { name }).at(-1));
  await settleApp();
}
