import { act, fireEvent, screen } from '@testing-library/react-native';
import { syncAccount } from '../../../src/store/sync/thunks';
import { buildChatMessages, buildExchange } from '../../support/assistant';
import {
  apiError,
  createTestServer,
  NETWORK_FAILURE,
} from '../../support/createTestServer';
import { buildAccount, PROFILE, SECOND_PROFILE } from '../../support/fixtures';
import { buildFerritinReports } from '../../support/history';
import { renderApp, settleApp } from '../../support/renderApp';
import { ROW_COUNT, scrollListTo } from '../../support/scrollList';

const getButton = name => screen.getByRole('button', { name });

async function renderChat({
  remainingMessageCount = 10,
  account,
  records,
} = {}) {
  const server = createTestServer({ account, records });
  server.on('GET /profiles/:id/assistant', () => ({
    prompts: ['What stands out?'],
    remainingMessageCount,
  }));
  const postMessage = server.on('POST /assistant', ({ body }) =>
    buildExchange(body),
  );
  return {
    postMessage,
    ...(await renderApp({ route: 'AssistantTab', server })),
  };
}

async function sendMessage(user, text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await user.press(getButton('Send'));
  await settleApp();
}

function failMessages(server, error) {
  return server.on('POST /assistant', () => {
    throw error;
  });
}

describe('sending', () => {
  it('shows the answer below the question', async () => {
    const { user } = await renderChat();
    await sendMessage(user, 'My ferritin?');
    expect(screen.getByText('My ferritin?')).toBeOnTheScreen();
    expect(screen.getByText('Here is the answer.')).toBeOnTheScreen();
  });

  it('sends a suggested prompt with the device’s time zone', async () => {
    const { user, postMessage } = await renderChat();
    await user.press(getButton('What stands out?'));
    await settleApp();
    expect(postMessage.mock.calls[0][0].body).toMatchObject({
      text: 'What stands out?',
      timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    });
  });

  it('shows a waiting state in place of the send button', async () => {
    const { user, server } = await renderChat();
    server.on('POST /assistant', () => new Promise(() => {}));
    await sendMessage(user, 'My ferritin?');
    expect(screen.getByText('Looking it up…')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
  });

  it('retries a failed message with the same text and id', async () => {
    const { user, server } = await renderChat();
    const failedPost = failMessages(server, NETWORK_FAILURE);
    await sendMessage(user, 'My ferritin?');
    const retriedPost = server.on('POST /assistant', ({ body }) =>
      buildExchange(body),
    );
    await user.press(getButton('Try again'));
    await settleApp();
    expect(retriedPost.mock.calls[0][0].body).toEqual(
      failedPost.mock.calls[0][0].body,
    );
  });

  it('keeps a failed message when another is sent', async () => {
    const { user, server } = await renderChat();
    failMessages(server, NETWORK_FAILURE);
    await sendMessage(user, 'First');
    await sendMessage(user, 'Second');
    expect(screen.getAllByRole('button', { name: 'Try again' })).toHaveLength(
      2,
    );
  });

  it('takes the answer from sync when its response was lost', async () => {
    const { user, server, store } = await renderChat();
    const failedPost = failMessages(server, NETWORK_FAILURE);
    await sendMessage(user, 'My ferritin?');
    const { question, answer } = buildExchange(
      failedPost.mock.calls[0][0].body,
    );
    [question, answer].forEach(record =>
      server.putRecord('chatMessages', record),
    );
    store.dispatch(syncAccount());
    await settleApp();
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });

  it('names the limit of an overlong message and keeps its text', async () => {
    await renderChat();
    fireEvent.changeText(screen.getByLabelText('Message'), 'a'.repeat(2001));
    expect(screen.getByText(/up to 2000 characters/)).toBeOnTheScreen();
    expect(getButton('Send')).toBeDisabled();
  });

  it('disables send while offline and keeps the history readable', async () => {
    const { services } = await renderChat({
      records: { chatMessages: buildChatMessages() },
    });
    act(() => services.network.setOnline(false));
    fireEvent.changeText(screen.getByLabelText('Message'), 'My ferritin?');
    expect(getButton('Send')).toBeDisabled();
    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
    expect(screen.getByText('Here is the answer.')).toBeOnTheScreen();
  });
});

describe('the free limit', () => {
  it('shows the remaining count before it runs out', async () => {
    await renderChat({ remainingMessageCount: 3 });
    expect(screen.getByText('3 free messages left today')).toBeOnTheScreen();
  });

  it('opens the paywall when the server refuses a message', async () => {
    const { user, server } = await renderChat({ remainingMessageCount: 0 });
    failMessages(server, apiError(402, 'message_limit_reached'));
    await sendMessage(user, 'My ferritin?');
    expect(screen.getByText('Pay once, keep it for life')).toBeOnTheScreen();
  });

  it('still sends past the limit, so that an emergency is answered', async () => {
    const { user, server } = await renderChat({ remainingMessageCount: 0 });
    server.on('POST /assistant', ({ body }) =>
      buildExchange(body, { caution: 'emergency' }),
    );
    await sendMessage(user, 'I have chest pain');
    expect(
      screen.getByRole('heading', { name: 'Get help now' }),
    ).toBeOnTheScreen();
  });
});

describe('a stored conversation', () => {
  it('opens a cited result from its card', async () => {
    const reports = buildFerritinReports();
    const cards = [
      { kind: 'value', analyteCode: 'ferritin', reportId: reports[1].id },
    ];
    const { user } = await renderChat({
      records: { reports, chatMessages: buildChatMessages({ cards }) },
    });
    await user.press(getButton(/^Ferritin, .*, Low$/));
    await settleApp();
    expect(getButton('Set retest reminder')).toBeOnTheScreen();
  });

  it('keeps an answer expanded after it was scrolled off screen', async () => {
    const cards = ['cycle', 'diary', 'visit', 'add_report'].map(kind => ({
      kind,
    }));
    const chatMessages = Array.from({ length: ROW_COUNT / 2 }, (_, index) => {
      const createdAt = new Date(2025, 0, 1, 0, -index).toISOString();
      const { question, answer } = buildExchange(
        { id: `message-${index}` },
        { createdAt, cards: index === 1 ? cards : [] },
      );
      return [{ ...question, createdAt }, answer];
    }).flat();
    const { user } = await renderChat({ records: { chatMessages } });
    await scrollListTo(0);
    await user.press(getButton('Show all'));
    await scrollListTo(2000);
    expect(screen.queryByRole('button', { name: 'Cycle' })).toBeNull();

    await scrollListTo(0);

    expect(getButton('Cycle')).toBeOnTheScreen();
    expect(screen.queryByText('Show all')).toBeNull();
  });

  it('adds an answer’s question to the visit', async () => {
    const doctorQuestion = 'Do I need treatment?';
    const { user, server } = await renderChat({
      records: { chatMessages: buildChatMessages({ doctorQuestion }) },
    });
    const savePlan = server.on('PUT /profiles/:id/visit');
    await user.press(getButton('Add to my questions'));
    await settleApp();
    expect(savePlan.mock.calls[0][0].body).toEqual({
      questions: [doctorQuestion],
    });
  });

  it('leaves out another profile’s messages', async () => {
    const chatMessages = buildChatMessages().map(message => ({
      ...message,
      profileId: SECOND_PROFILE.id,
    }));
    const account = buildAccount({ profiles: [PROFILE, SECOND_PROFILE] });
    await renderChat({ account, records: { chatMessages } });
    expect(screen.queryByText('Here is the answer.')).toBeNull();
  });

  it('is cleared after a confirmation', async () => {
    const chatMessages = buildChatMessages();
    const { user, server } = await renderChat({ records: { chatMessages } });
    server.on('DELETE /profiles/:id/chat-messages', () =>
      chatMessages.forEach(({ id }) => server.deleteRecord('chatMessages', id)),
    );
    for (const name of ['Chat options', 'Clear conversation', 'Clear']) {
      await user.press(getButton(name));
      await settleApp();
    }
    expect(screen.queryByText('Here is the answer.')).toBeNull();
  });
});
