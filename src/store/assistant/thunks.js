import { nanoid } from '@reduxjs/toolkit';
import { api } from '../../api/generated/endpoints';
import { getTimeZone } from '../../utils/dates';
import { selectActiveProfileId } from '../account';
import { paywallOpened } from '../billing/slice';
import { putRecord } from '../outbox/thunks';
import { recordUpserted } from '../records';
import { messageQueued, messagesDequeued } from './slice';

export const MESSAGE_LIMIT_ERROR_CODE = 'message_limit_reached';

/**
 * Sends a message, which stays in `unsent` until it is answered. A retry passes the same `id`,
 * so the server answers and counts it once. The request's state is kept under the profile's id.
 */
export const sendChatMessage =
  ({ id = nanoid(), text }) =>
  async (dispatch, getState) => {
    const profileId = selectActiveProfileId(getState());
    dispatch(messageQueued({ profileId, id, text }));
    const { data, error } = await dispatch(
      api.endpoints.sendMessage.initiate(
        { messageInput: { profileId, id, text, timeZone: getTimeZone() } },
        { fixedCacheKey: profileId },
      ),
    );
    if (data) {
      dispatch(messagesDequeued({ profileId, ids: [id] }));
      [data.question, data.answer].forEach(record =>
        dispatch(
          recordUpserted({ profileId, collection: 'chatMessages', record }),
        ),
      );
    } else if (error.code === MESSAGE_LIMIT_ERROR_CODE) {
      dispatch(paywallOpened('messages'));
    }
    return data?.answer;
  };

/** Saves the active profile's questions for a visit, also offline. */
export const saveVisitQuestions = texts => (dispatch, getState) => {
  const profileId = selectActiveProfileId(getState());
  const questions = [...new Set(texts)];
  dispatch(
    putRecord({
      collection: 'visitPlans',
      record: { id: profileId, profileId, questions },
      endpoint: api.endpoints.saveVisitPlan,
      args: { profileId, visitPlanInput: { questions } },
    }),
  );
};
