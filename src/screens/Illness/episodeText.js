import { formatDateRange } from '../Diary/dateRanges';
import { getPeakTemperature, groupEntriesByDate } from './episodes';

function writeEntryLines(entry, t, format) {
  const summary = [
    format.formatTime(entry),
    entry.temperatureC !== null && format.formatTemperature(entry.temperatureC),
    t('export.wellbeing', {
      label: t(`wellbeing.${entry.wellbeing}`),
      score: entry.wellbeing,
    }),
  ];
  const details = [
    [t('diary:symptoms.label'), format.formatSymptoms(entry.symptoms)],
    [t('medications.label'), entry.medications.join(', ')],
    [t('diary:note'), entry.note],
  ];
  return [
    summary.filter(Boolean).join(' · '),
    ...details
      .filter(([, text]) => text)
      .map(([label, text]) => `  ${label}: ${text}`),
  ];
}

/**
 * Writes an episode as plain text, oldest entry first. The phone writes it, so that it works
 * offline and includes unsent entries. `format` joins useFormat and useIllnessFormat.
 */
export function writeEpisodeText({ episode, entries, profile }, t, format) {
  const peakTemperature = getPeakTemperature(entries);
  const heading = [
    `${episode.title} · ${profile.label}`,
    formatDateRange(episode, t, format.formatDate),
    peakTemperature !== null &&
      `${t('peak')}: ${format.formatTemperature(peakTemperature)}`,
  ];
  const days = groupEntriesByDate([...entries].reverse()).map(
    ([date, dayEntries]) => [
      format.formatDay(episode, date),
      ...dayEntries.flatMap(entry => writeEntryLines(entry, t, format)),
    ],
  );
  return [heading, ...days]
    .map(lines => lines.filter(Boolean).join('\n'))
    .join('\n\n');
}
