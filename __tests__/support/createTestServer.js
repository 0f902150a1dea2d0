import axios, { AxiosError } from 'axios';
import { buildAccount } from './fixtures';

/** Throw it from a handler to answer with an API error. */
export function apiError(status, code, details = {}) {
  return { response: { status, data: { code, message: code, ...details } } };
}

/** Throw it from a handler to drop the request without a response. */
export const NETWORK_FAILURE = { response: undefined };

const toPattern = route =>
  new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);

/**
 * An in-memory API behind a real axios client. It serves `/me` and sync; add other routes with
 * `on('PUT /reports/:id/results', ({ body, params, query }) => response)`.
 */
export function createTestServer({
  account = buildAccount(),
  records = {},
} = {}) {
  const routes = [];
  const changeLog = [];

  const server = {
    account,
    requests: [],
    isReachable: true,

    /** Returns the handler as a mock. A later route takes precedence. */
    on(route, handler = () => null) {
      const mock = jest.fn(handler);
      routes.unshift({ pattern: toPattern(route), handle: mock });
      return mock;
    },

    /** A record without `profileId` belongs to the first profile. Returns the record. */
    putRecord(collection, record) {
      changeLog.push({
        profileId: record.profileId ?? server.account.profiles[0].id,
        collection,
        record,
      });
      return record;
    },

    deleteRecord(collection, id, profileId = server.account.profiles[0].id) {
      changeLog.push({
        profileId,
        collection,
        record: { id },
        isDeleted: true,
      });
    },
  };

  function readChanges({ params, query }) {
    const latestChanges = new Map(
      changeLog
        .slice(query.cursor ?? 0)
        .filter(change => change.profileId === params.profileId)
        .map(change => [`${change.collection}/${change.record.id}`, change]),
    );
    const page = {
      cursor: changeLog.length,
      hasMore: false,
      changed: {},
      deleted: {},
    };
    latestChanges.forEach(({ collection, record, isDeleted }) => {
      const target = isDeleted ? page.deleted : page.changed;
      (target[collection] ??= []).push(isDeleted ? record.id : record);
    });
    return page;
  }

  async function handleRequest(config) {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body =
      typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = {
      route,
      body,
      query: config.params ?? {},
      headers: config.headers,
    };
    server.requests.push(request);
    try {
      if (!server.isReachable) {
        throw NETWORK_FAILURE;
      }
      const match = routes.find(({ pattern }) => pattern.test(route));
      if (!match) {
        throw apiError(404, 'not_found');
      }
      const data = await match.handle({
        ...request,
        params: { ...match.pattern.exec(route).groups },
      });
      return {
        status: 200,
        headers: {},
        config,
        data: JSON.stringify(data ?? null),
      };
    } catch (error) {
      throw new AxiosError(
        `${route} failed`,
        undefined,
        config,
        undefined,
        error.response,
      );
    }
  }

  server.on('GET /me', () => server.account);
  server.on('PATCH /me', ({ body }) => {
    server.account = {
      ...server.account,
      user: { ...server.account.user, ...body },
    };
    return server.account;
  });
  server.on('GET /profiles/:profileId/sync', readChanges);
  Object.entries(records).forEach(([collection, list]) =>
    list.forEach(record => server.putRecord(collection, record)),
  );

  return Object.assign(server, {
    httpClient: axios.create({ adapter: handleRequest }),
  });
}
