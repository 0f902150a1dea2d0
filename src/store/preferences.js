import { createSlice } from '@reduxjs/toolkit';
import { getDeviceLanguage } from '../locales/languages';
import { accountReceived } from './account';

/** Settings of this device, which outlast a session. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: () => ({
    theme: 'system',
    language: getDeviceLanguage(),
    isLanguageUnsent: false,
  }),
  reducers: {
    preferencesRestored: (state, { payload }) => ({ ...state, ...payload }),
    themeSelected(state, { payload: theme }) {
      state.theme = theme;
    },
    languageSelected(state, { payload: language }) {
      state.language = language;
      state.isLanguageUnsent = true;
    },
  },
  extraReducers: builder => {
    // The interface follows the account's language, except while a local choice awaits sync.
    builder.addCase(accountReceived, (state, { payload: { user } }) => {
      if (!state.isLanguageUnsent || state.language === user.language) {
        state.language = user.language;
        state.isLanguageUnsent = false;
      }
    });
  },
  selectors: {
    selectThemePreference: state => state.theme,
    selectLanguage: state => state.language,
    selectIsLanguageUnsent: state => state.isLanguageUnsent,
  },
});

export const { preferencesRestored, themeSelected, languageSelected } =
  preferencesSlice.actions;
export const { selectThemePreference, selectLanguage, selectIsLanguageUnsent } =
  preferencesSlice.selectors;
