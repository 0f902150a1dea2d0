import { getButton } from './phone.mjs';

export function getMessageInput(page, t) {
  return page.getByRole('textbox', { name: t('assistant:input') });
}

/** Types and sends a message, and resolves once the server has responded. */
export async function sendChatMessage(page, t, text) {
  await getMessageInput(page, t).fill(text);
  const response = page.waitForResponse('**/api/assistant');
  await getButton(page, t('assistant:send')).click();
  await response;
}
