import { createSlice } from '@reduxjs/toolkit';
import { api } from '../../api/generated/endpoints';
import { accountReceived } from '../account';
import { changesReceived, pruneProfiles } from '../sync/slice';

const { getAssistantStatus, sendMessage } = api.endpoints;

function removeUnsent(state, profileId, ids) {
  state.unsent[profileId] &&= state.unsent[profileId].filter(
    message => !ids.includes(message.id),
  );
}

export const assistantSlice = createSlice({
  name: 'assistant',
  initialState: {
    // By profile: the messages that have no answer yet, as `{ id, text }`, oldest first.
    unsent: {},
    // By profile: the suggested prompts.
    prompts: {},
    // Null when there is no limit, or it is not known yet.
    remainingMessageCount: null,
  },
  reducers: {
    messageQueued(state, { payload: { profileId, id, text } }) {
      removeUnsent(state, profileId, [id]);
      (state.unsent[profileId] ??= []).push({ id, text });
    },
    messagesDequeued(state, { payload: { profileId, ids } }) {
      removeUnsent(state, profileId, ids);
    },
  },
  extraReducers: builder => {
    builder
      // The answer to a request whose response was lost arrives by sync.
      .addCase(
        changesReceived,
        (state, { payload: { profileId, changed } }) => {
          if (changed.chatMessages?.length > 0) {
            const ids = changed.chatMessages.map(message => message.id);
            removeUnsent(state, profileId, ids);
          }
        },
      )
      .addCase(accountReceived, (state, { payload: { profiles } }) => {
        pruneProfiles(state.unsent, profiles);
        pruneProfiles(state.prompts, profiles);
      })
      .addMatcher(getAssistantStatus.matchFulfilled, (state, action) => {
        const { profileId } = action.meta.arg.originalArgs;
        state.prompts[profileId] = action.payload.prompts;
        state.remainingMessageCount = action.payload.remainingMessageCount;
      })
      .addMatcher(sendMessage.matchFulfilled, (state, { payload }) => {
        state.remainingMessageCount = payload.remainingMessageCount;
      });
  },
});

export const { messageQueued, messagesDequeued } = assistantSlice.actions;
