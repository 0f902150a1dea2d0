import { createSelector } from '@reduxjs/toolkit';
import { selectActiveProfileId, selectIsLifetime } from '../account';
import { createCollectionSelectors } from '../records';
import { selectOverallSummary } from '../trends/selectors';

const NO_ITEMS = [];

// A question and its answer have the same time.
const compareNewestFirst = (first, second) =>
  Date.parse(second.createdAt) - Date.parse(first.createdAt) ||
  Number(first.role === 'user') - Number(second.role === 'user');

export const { selectAll: selectChatMessages } = createCollectionSelectors(
  'chatMessages',
  compareNewestFirst,
);

const { selectAll: selectVisitPlans } = createCollectionSelectors('visitPlans');

export const selectUnsentMessages = state =>
  state.assistant.unsent[selectActiveProfileId(state)] ?? NO_ITEMS;

/** The last answer's follow-ups, or else the prompts drawn from the profile's results. */
export function selectSuggestions(state) {
  const [lastAnswer] = selectChatMessages(state);
  if (lastAnswer?.caution === 'emergency') {
    return NO_ITEMS;
  }
  return lastAnswer?.suggestions.length > 0
    ? lastAnswer.suggestions
    : (state.assistant.prompts[selectActiveProfileId(state)] ?? NO_ITEMS);
}

export const selectRemainingMessageCount = state =>
  selectIsLifetime(state) ? null : state.assistant.remainingMessageCount;

const selectSummaryQuestions = state =>
  selectOverallSummary(state)?.doctorQuestions ?? NO_ITEMS;

/** Until the user edits the list, it is the questions that the results suggest. */
export const selectVisitQuestions = state =>
  selectVisitPlans(state)[0]?.questions ?? selectSummaryQuestions(state);

export const selectUnusedVisitQuestions = createSelector(
  [selectSummaryQuestions, selectVisitQuestions],
  (suggested, listed) => suggested.filter(text => !listed.includes(text)),
);
