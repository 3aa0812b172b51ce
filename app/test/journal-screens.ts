import { screen } from '@testing-library/react-native';

import { createJournalValues } from '../../dev/journal-values';
import { TODAY } from './create-test-journal';
import { pressByRole, renderApp } from './render-app';

export const IN_RAMADAN = '2027-02-15T12:30:00+02:00';
export const FAJR_LOGGED = { [TODAY]: { prayers: { fajr: 'onTime' } } };

/** Renders the app for a user who has logged `days`. */
export const renderJournal = ({ days = {}, settings = {}, storedValues = {}, ...options } = {}) =>
  renderApp({ ...options, storedValues: { ...createJournalValues(days, settings), ...storedValues } });

/** The week and the month can both have the day. */
export const getDay = (name: string | RegExp) => screen.getAllByLabelText(name)[0];
export const pressMark = (name: string) => pressByRole('checkbox', name);
