import { getMessageInput, sendChatMessage } from './support/assistant.mjs';
import { copyDemoHistory } from './support/demo.mjs';
import {
  getButton,
  openApp,
  setAirplaneMode,
  test,
} from './support/fixtures.mjs';

const MESSAGES = {
  en: {
    trend: 'How has my iron changed this past year?',
    treatment: 'Should I take iron tablets?',
    changes: 'What changed?',
    emergency: 'I have chest pain',
  },
  de: {
    trend: 'Wie hat sich mein Ferritin entwickelt?',
    treatment: 'Soll ich Eisentabletten nehmen?',
    changes: 'Was hat sich verändert?',
    emergency: 'Ich habe Brustschmerzen',
  },
  uk: {
    trend: 'Як змінювався мій феритин?',
    treatment: 'Чи пити мені залізо?',
    changes: 'Що змінилося?',
    emergency: 'Болить у грудях',
  },
};

const openChat = (page, t) =>
  page.getByRole('tab', { name: t('tabs.assistant') }).click();

test.describe('with results', () => {
  test.use({ isLifetime: true });

  test('chat', async ({ page, account, language, t, capture }) => {
    const messages = MESSAGES[language];
    await copyDemoHistory(account, 0);
    await openApp(page, account);
    await openChat(page, t);
    await capture('assistant-empty');

    await sendChatMessage(page, t, messages.trend);
    await sendChatMessage(page, t, messages.treatment);
    await capture('assistant-chat');
    await sendChatMessage(page, t, messages.changes);
    await capture('assistant-list');
    await sendChatMessage(page, t, messages.emergency);
    await capture('assistant-emergency');

    const heldRoutes = [];
    await page.route('**/api/assistant', route => heldRoutes.push(route));
    await getMessageInput(page, t).fill(messages.trend);
    await getButton(page, t('assistant:send')).click();
    await capture('assistant-waiting');
    await heldRoutes[0].abort();
    await capture('assistant-failed');
    await setAirplaneMode(page, true);
    await capture('assistant-offline');
    await getButton(page, t('assistant:menu')).click();
    await capture('assistant-menu');
    await getButton(page, t('assistant:clear.action')).click();
    await page.getByText(t('assistant:clear.title')).waitFor();
    await capture('assistant-clear');
  });

  test('visit', async ({ page, account, t, capture }) => {
    await copyDemoHistory(account, 0);
    await openApp(page, account);
    await getButton(page, t('assistant:visit.title')).click();
    await capture('visit');
    await page.getByRole('button', { name: /128/ }).last().click();
    await capture('visit-question');
    await getButton(page, t('assistant:visit.remove')).click();
    await page.getByRole('radio', { name: 'Español' }).click();
    await capture('visit-suggested', { height: 1000 });
  });
});

test('the free limit', async ({ page, account, language, t, capture }) => {
  await openApp(page, account);
  await openChat(page, t);
  for (let index = 0; index < 10; index += 1) {
    await sendChatMessage(page, t, MESSAGES[language].trend);
    if (index === 7) {
      await capture('assistant-remaining');
    }
  }
  await capture('assistant-limit');
  await getButton(page, t('assistant:menu')).click();
  await getButton(page, t('assistant:visit.title')).click();
  await page.getByText(t('assistant:visit.empty')).waitFor();
  await capture('visit-empty');
});
