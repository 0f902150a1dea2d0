import { api } from '../../src/api/generated/endpoints';
import { deleteRecord, putRecord } from '../../src/store/outbox/thunks';

// An invented collection keeps the outbox's tests independent of the features that use it.
const { endpoints } = api.injectEndpoints({
  endpoints: build => ({
    putTestNote: build.mutation({
      query: note => ({ method: 'PUT', url: `/notes/${note.id}`, body: note }),
    }),
    deleteTestNote: build.mutation({
      query: ({ id }) => ({ method: 'DELETE', url: `/notes/${id}` }),
    }),
  }),
});

export const putNote = (id, text) =>
  putRecord({
    collection: 'notes',
    record: { id, text },
    endpoint: endpoints.putTestNote,
    args: { id, text },
  });

export const deleteNote = id =>
  deleteRecord({
    collection: 'notes',
    recordId: id,
    endpoint: endpoints.deleteTestNote,
    args: { id },
  });

/** Returns the handlers of both routes. */
export function serveNotes(server) {
  return {
    put: server.on('PUT /notes/:id', ({ body }) =>
      server.putRecord('notes', body),
    ),
    remove: server.on('DELETE /notes/:id', ({ params }) =>
      server.deleteRecord('notes', params.id),
    ),
  };
}
