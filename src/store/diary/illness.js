import { createSelector } from '@reduxjs/toolkit';
import { api } from '../../api/generated/endpoints';
import { compareNewestFirst } from '../../utils/timestamps';
import { createCollectionSelectors } from '../records';
import { compareLatestStartFirst, createRecordEdits } from './edits';

export const { selectAll: selectEpisodes, selectEntities: selectEpisodesById } =
  createCollectionSelectors('illnessEpisodes', compareLatestStartFirst);

export const {
  selectAll: selectIllnessEntries,
  selectEntities: selectIllnessEntriesById,
} = createCollectionSelectors('illnessEntries', compareNewestFirst);

/** Newest first. */
export const selectEpisodeEntries = createSelector(
  [state => selectIllnessEntries(state), (_state, episodeId) => episodeId],
  (entries, episodeId) =>
    entries.filter(entry => entry.episodeId === episodeId),
);

export const { saveRecord: saveEpisode, removeRecord: deleteEpisode } =
  createRecordEdits({
    collection: 'illnessEpisodes',
    saveEndpoint: api.endpoints.saveIllnessEpisode,
    deleteEndpoint: api.endpoints.deleteIllnessEpisode,
    getPathArgs: ({ id }) => ({ episodeId: id }),
    bodyName: 'illnessEpisodeInput',
  });

export const {
  saveRecord: saveIllnessEntry,
  removeRecord: deleteIllnessEntry,
} = createRecordEdits({
  collection: 'illnessEntries',
  saveEndpoint: api.endpoints.saveIllnessEntry,
  deleteEndpoint: api.endpoints.deleteIllnessEntry,
  getPathArgs: ({ id }) => ({ entryId: id }),
  bodyName: 'illnessEntryInput',
});
