import axios from 'axios';

const REQUEST_TIMEOUT_MS = 20_000;

export function createHttpClient(apiUrl) {
  return axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
}

export function createAuthHeaders(token) {
  return token ? { Authorization: `Bearer ${token}` } : {};
}
