# The assistant's sentences and the visit PDF's labels. A test's name is never inflected, so no verb agrees with it.
value:
  latest: The latest {name} test is from {date}.
  on_date: Here is the {name} test from {date}.
  nearest: I have no result for {name} from that time. The closest is from {date}.
  line: '• {name}: {value}, {flag} ({date})'
  list_latest: 'Here are the latest results:'
  list_nearest: 'These results are the closest to that time:'
  missing: I can’t find {names} in the confirmed reports.
  related: There is a related test, though.
  which_test: Which test do you mean? Type its name, or pick one below.
trend:
  rose: '{name} rose from {previous} on {previous_date} to {value} on {date}.'
  fell: '{name} fell from {previous} on {previous_date} to {value} on {date}.'
  unchanged: '{name} came back at {value} both on {previous_date} and on {date}.'
  not_comparable: '{name} came back as {previous} on {previous_date} and as {value} on {date}. These can’t be compared as numbers.'
  previous: The test before, on {date}, showed {value}.
  extremes: The lowest was {low} on {low_date}, and the highest {high} on {high_date}.
  single: One result isn’t enough to show a trend yet.
  none_in_period: There are no results from that time, so here is the trend around it.
source:
  profile: I can see only the profile “{label}”. To ask about someone else, switch to their profile.
  typed_number: I go by saved results, not by numbers typed here. Add a new result to have it checked, and call a doctor if it worries you.
reports:
  none: There are no results to look at yet. Add a lab report, and I’ll answer from its values.
  unconfirmed: A report is still waiting for your check; I’ll use it once you confirm it.
  summary: Here is the report from {date}. {headline}.
  nearest: I have no report from that time. The closest is from {date}.
findings:
  intro: 'These results stand out:'
  more: 'Also: {names}.'
  reassurance: A result outside the range doesn’t by itself mean an illness. A doctor can tell what matters here.
changes:
  intro: 'Here is what moved in the report from {date}:'
  improved: 'In the report from {date}, these moved toward the lab’s range:'
  worsened: 'In the report from {date}, these moved away from the lab’s range:'
  no_improved: In the report from {date}, nothing that was outside the lab’s range moved toward it.
  no_worsened: In the report from {date}, nothing left the lab’s range or moved further from it.
  no_intro: In the report from {date}, the results that can be compared are the same as before.
  line: '• {name}: {previous} ({previous_date}) → {value}, {flag}'
  first: The report from {date} has no earlier results to compare with. Add an older report to see what changed.
appointment:
  intro: 'Here is what you could ask, going by the results:'
  closing: You can edit the list and take it along as a PDF.
  no_results: There are no results to base questions on yet, but you can write your own list and take it along as a PDF.
retest:
  general: How soon to repeat a test depends on why it was done, so that is for a doctor to say.
  reminders: 'These reminders are set:'
  set_reminder: Open a result to set a reminder for it.
preparation:
  fasting: For {names}, labs often ask for an overnight fast, with water only.
  morning: For {names}, the time of day matters, so the sample is usually taken in the morning.
  cycle_day: For {names}, the day of the cycle matters, so ask which day the doctor wants.
  no_fasting: For {names}, fasting is usually not needed.
  general: Many blood tests are taken in the morning after an overnight fast. Water is fine; coffee, smoking, alcohol and hard exercise beforehand can shift results.
  closing: The lab’s own instructions come first. Don’t skip a medicine unless a doctor says so.
  child: Children aren’t prepared like adults. Ask the lab or the child’s doctor before keeping a child from food.
diagnosis:
  intro: I can’t tell whether someone has a condition. That takes a doctor who knows the symptoms and the history.
  results: 'What I can do is show the results:'
  question: Could these results or symptoms point to something, and what would confirm it?
treatment:
  intro: That’s one for a doctor or pharmacist, who can look at the whole picture. Please don’t start, stop or change a medicine on your own.
  value_question: '{name} came back at {value} on {date}. Do I need treatment or more tests?'
  question: Do I need any treatment or a change to it, and how will we know that it works?
you_could_ask: 'You could ask: “{question}”'
emergency:
  medical: "This could be an emergency. Please call your local emergency number now (112 in Europe, 911 in the US and Canada) and don’t wait for it to pass.\n\nIf you can, have someone stay with you, and don’t drive yourself. If something was swallowed, keep its packaging at hand."
  self_harm: "I’m so sorry that things are this hard, and I’m glad you said it. This deserves a real person’s help right now.\n\nIf you or someone close is in danger, call your local emergency number (112 in Europe, 911 in the US and Canada) or a crisis line (988 in the US and Canada, 116 123 in the UK and Ireland). Please tell someone you trust, and don’t stay alone with this."
  despair: If you are thinking of harming yourself, the same number will help. You don’t have to face this alone.
urgent_hint: If it’s urgent, call your local emergency number or a doctor.
talk:
  unsure: I’m not sure I understood. Did you mean one of these? You can also put it in other words.
  out_of_scope: I can’t help with that one. I know about the lab results and the diary in this profile, and I can help prepare a doctor’s visit.
  greeting: Hello! Ask me about any result, what changed, or what to ask a doctor.
  thanks: You’re welcome. I’m here if anything else comes up.
  farewell: Take care.
  acknowledgement: Is there anything else you’d like to look at?
  identity: I’m Plainlab’s automatic assistant, not a doctor. I answer only from the results and the diary in this profile.
  help: I can look up a result, show how it changed, explain what a test measures, read the diary and prepare questions for a doctor. Just ask in your own words.
cycle:
  unavailable: Cycle tracking is only part of female profiles.
  none: No period is logged yet. Log one in the diary, and I can tell the phase and estimate the next.
  last: The last logged period started on {date}.
  paused: Predictions are paused because of what is recorded in the cycle settings.
  next: The next is expected around {date}.
  overdue: The next was expected around {date} and isn’t logged yet.
  today:
    follicular: Today is day {day} of the cycle, in the follicular phase.
    ovulatory: Today is day {day} of the cycle, probably around ovulation.
    luteal: Today is day {day} of the cycle, probably in the luteal phase.
  average:
    one: Cycles last {count} day on average.
    other: Cycles last {count} days on average.
  fertile: The fertile window is estimated at {start} to {end}. That is an estimate, not contraception.
tracker:
  name:
    bp: Blood pressure
    glucose: Glucose
    weight: Weight
    sleep: Sleep
  unit:
    mmHg: mmHg
    mmol/L: mmol/L
    mg/dL: mg/dL
    kg: kg
    lb: lb
  duration: '{hours} h {minutes} min'
  latest: '{name}: the last entry is {value}, on {date}.'
  in_period: '{name}: the last entry from that time is {value}, on {date}.'
  average: Since {date}, when it was {first}, the average is {average}.
  extremes: 'Lowest to highest: {span}.'
  none_in_period: There are no entries from that time.
  none: Nothing like that is logged yet. You can add entries in the diary.
  habit:
    one: '{name}: ticked on {count} day, on {end}.'
    other: '{name}: ticked on {count} days between {start} and {end}.'
illness:
  none: No illness is logged in the diary.
  none_in_period: No illness is logged for that time. Here is the latest one.
  ended: “{title}” lasted from {start} to {end}.
  ongoing: “{title}” began on {start} and is still going on.
  peak: The highest temperature was {value}, on {date}.
  last_temperature: The last one logged was {value}, on {date}.
  symptoms: 'Symptoms: {names}.'
  medications: 'Medicines logged: {names}.'
  earlier: 'Before that:'
prompt:
  value_latest: What is the latest {name} result?
  value_trend: How has {name} changed?
  analyte_meaning: What does {name} mean?
  retest: When should I retest {name}?
  test_preparation: How do I prepare for a blood test?
  out_of_range: What stands out?
  changes: What changed?
  report_summary: Summarize the latest report
  appointment_questions: Prepare my appointment
  cycle: When is my next period?
  tracker: What do my trackers show?
  illness: When was I last ill?
  small_talk: What can you do?
pdf:
  title: Summary for the doctor
  patient:
    female: Female, born {date}
    male: Male, born {date}
  prepared: Prepared on {date}
  findings: Results that stand out
  no_results: No confirmed lab results.
  column:
    test: Test
    result: Latest
    range: Lab’s range
    earlier: Earlier
    trend: Trend
    average: Average
    span: Lowest to highest
    count: Entries
    period: Period
  trackers: Measured at home
  illness: Recent illness
  footer: Made with Plainlab from the patient’s own lab reports and diary. Check against the originals. Plainlab does not diagnose or prescribe.
symptom:
  cramps: cramps
  tired: tiredness
  headache: headache
  bloating: bloating
  tender_breasts: tender breasts
  mood_swings: mood swings
  back_pain: back pain
  acne: acne
  cough: cough
  sore_throat: sore throat
  runny_nose: runny nose
  body_aches: body aches
  chills: chills
  nausea: nausea
  diarrhoea: diarrhoea
  rash: rash
