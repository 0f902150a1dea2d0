import { PROFILE } from './fixtures';

/** Returns a question and its answer, as the server stores them. */
export function buildExchange(
  { id = 'first', text = 'Hello' } = {},
  answer = {},
) {
  const question = {
    id,
    profileId: PROFILE.id,
    role: 'user',
    text,
    createdAt: new Date().toISOString(),
    highlights: [],
    cards: [],
    suggestions: [],
    caution: null,
    doctorQuestion: null,
  };
  return {
    question,
    answer: {
      ...question,
      id: `answer:${id}`,
      role: 'assistant',
      text: 'Here is the answer.',
      ...answer,
    },
    remainingMessageCount: null,
  };
}

export function buildChatMessages(answer) {
  const exchange = buildExchange(undefined, answer);
  return [exchange.question, exchange.answer];
}
