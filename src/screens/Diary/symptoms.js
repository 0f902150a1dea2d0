// Stored as codes, so that they follow the interface language.
export const CYCLE_SYMPTOMS = [
  'cramps',
  'tired',
  'headache',
  'bloating',
  'tender_breasts',
  'mood_swings',
  'back_pain',
  'acne',
];
export const ILLNESS_SYMPTOMS = [
  'cough',
  'sore_throat',
  'runny_nose',
  'headache',
  'body_aches',
  'chills',
  'tired',
  'nausea',
  'diarrhoea',
  'rash',
];

const SYMPTOM_CODES = new Set([...CYCLE_SYMPTOMS, ...ILLNESS_SYMPTOMS]);

/** A symptom that is not a code is the user's own text. */
export const formatSymptom = (symptom, t) =>
  SYMPTOM_CODES.has(symptom) ? t(`diary:symptoms.${symptom}`) : symptom;
