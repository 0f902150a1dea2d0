import { isAnyOf, isFulfilled } from '@reduxjs/toolkit';
import { isResumed } from '../device';
import { languageSelected } from '../preferences';
import { sessionStarted } from '../session/slice';
import { syncAccount } from './thunks';

const isCompletedCommand = action =>
  isFulfilled(action) && action.meta.arg?.type === 'mutation';

export function addSyncListeners(startListening) {
  startListening({
    matcher: isAnyOf(
      sessionStarted,
      languageSelected,
      isResumed,
      isCompletedCommand,
    ),
    effect: (_action, { dispatch }) => dispatch(syncAccount()),
  });
}
