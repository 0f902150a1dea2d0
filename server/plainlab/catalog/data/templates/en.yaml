# Sentence templates. An analyte's name is never inflected and may be singular or plural, so no verb agrees with it.
# {Names} starts a sentence and {names} stands inside one, in lower case where the language has it so.
# A mapping of CLDR plural categories is selected by {count}. month_pattern is a CLDR date pattern.
month_pattern: MMMM y
position:
  far_below: Well below the lab’s range.
  below: Below the lab’s range.
  slightly_below: A little below the lab’s range.
  near_low: In range, close to the lower limit.
  within: Within the lab’s range.
  near_high: In range, close to the upper limit.
  slightly_above: A little above the lab’s range.
  above: Above the lab’s range.
  far_above: Well above the lab’s range.
  as_expected: This is the result that the lab expects.
  not_as_expected: This differs from what the lab expects.
  positive: This test is usually negative, so ask a doctor about it.
  lab_marked: The lab marked this result, so ask a doctor about it.
  no_range: The lab printed no range to compare it with.
  no_matching_range: None of the printed ranges clearly applies.
  undetermined: It can’t be compared exactly with the lab’s range.
result:
  far_below: The result, {value}, is well below the lab’s range ({range}).
  below: The result, {value}, is below the lab’s range ({range}).
  slightly_below: The result, {value}, is a little below the lab’s range ({range}).
  near_low: The result, {value}, is within the lab’s range ({range}), close to its lower limit. On its own, that is usually no cause for concern.
  within: The result, {value}, is within the lab’s range ({range}).
  near_high: The result, {value}, is within the lab’s range ({range}), close to its upper limit. On its own, that is usually no cause for concern.
  slightly_above: The result, {value}, is a little above the lab’s range ({range}).
  above: The result, {value}, is above the lab’s range ({range}).
  far_above: The result, {value}, is well above the lab’s range ({range}).
  as_expected: The result, {value}, matches what the lab expects ({range}).
  not_as_expected: The result, {value}, differs from what the lab expects ({range}).
  positive: The result is {value}. This test is usually negative.
  lab_marked: The result is {value}. The lab marked it for attention.
  no_range: The result is {value}. The lab printed no range, so Plainlab can’t say whether it is low or high.
  no_matching_range: The result is {value}. It isn’t clear which of the lab’s ranges applies ({range}).
  undetermined: The result, {value}, can’t be compared exactly with the lab’s range ({range}).
  word: "The result is {value}. The lab printed no expected result."
caveat:
  protection: "Here that usually means protection, not illness."
  no_protection: "The test did not show protection."
  screening: "A screening result is not a diagnosis and needs a follow-up test."
  pregnancy: "Levels usually rise in pregnancy, so this range may be too low."
range:
  female: The range is the one printed for women.
  male: The range is the one printed for men.
  age: The range is the one printed for the age on the day of the test.
  special_condition: "The lab printed this range for a special case: {condition}. It may not apply otherwise."
  child: Children’s ranges change with age, so check that the lab used the right age.
  alternative: "The result is within the range ({range}) that the lab printed for a special case: {condition}."
cycle:
  follicular: Taken in the follicular phase of the cycle.
  ovulatory: Taken in the ovulatory phase of the cycle.
  luteal: Taken in the luteal phase of the cycle.
  none: There is no cycle data for this date.
  pregnancy: Taken during pregnancy.
  contraception: Taken while on hormonal contraception.
  fertility_treatment: Taken during fertility treatment.
  menopause: Taken during or after menopause.
  log_period: This hormone changes through the cycle. Log the period, or set the phase on the report, to have it read against the right range.
  matching_range: The range is the one printed for that time.
  general_range: The lab printed no separate range for that time, so this one may not apply.
  different_phases: The two tests were taken in different phases of the cycle, so a difference is expected.
change:
  rose: That is up from {previous} on {date}.
  fell: That is down from {previous} on {date}.
  unchanged: It is the same as on {date}.
  not_comparable: It can’t be compared directly with the result from {date}.
  back_in_range: Back in range since the last test.
explanation:
  outside_catalog: Plainlab has no description of this test. A doctor or the lab can tell you what it measures.
  ask_doctor: A doctor can tell you what applies in this case.
notice:
  soon: "{names}: it is best to see a doctor about this soon."
  critical: "{names}: please contact a doctor or the lab today."
  old: "{names}: please make sure that a doctor has seen this result."
question:
  low: "{name} came back low, at {value}. What could explain that?"
  high: "{name} came back high, at {value}. What could explain that?"
  discuss: "{name} came back as {value}. What does that mean for me?"
  fell: "{name} fell from {previous} to {value} since {month}. What could explain that?"
  rose: "{name} rose from {previous} to {value} since {month}. What could explain that?"
  still_low: "{name} came back low again, at {value}. Should we look into it further?"
  still_high: "{name} came back high again, at {value}. Should we look into it further?"
  urgent: "{name} came back as {value}. How soon should this be looked into?"
  group: "{Names} stood out together. Could they be related, and what should be checked next?"
  unknown: "The report doesn’t show whether {names} came back in range. Is there anything I should know?"
  retest: When should I have {names} tested again?
  routine: When should I have my next routine tests?
  pregnancy: "{name} came back at {value}. Is that expected at this stage of pregnancy?"
finding:
  low: "{name} ({value}, low)"
  high: "{name} ({value}, high)"
  discuss: "{name} ({value})"
headline:
  critical: A result needs a doctor’s attention
  soon: A result is worth showing a doctor
  all_in_range: All results are in range
  most_in_range: Most results are in range
  some_outside: Some results are worth a look
  unknown: Some results can’t be checked against a range
  protection: "Some results suggest protection"
summary:
  urgent: "Ask a doctor to look at {names}."
  low: "{Names} came back low."
  high: "{Names} came back high."
  discuss: "Ask your doctor about {names}."
  near_bound: "{Names} came back in range, but close to a limit."
  back_in_range: "{Names} returned to the lab’s range."
  falling: "{Names} fell over the last {test_count} tests, to below the lab’s range."
  rising: "{Names} rose over the last {test_count} tests, to above the lab’s range."
  nothing_stands_out: Nothing stands out against the lab’s ranges.
  unknown:
    one: "{count} result couldn’t be checked against a range."
    other: "{count} results couldn’t be checked against a range."
  more: "{count} more"
  protection: "{Names} showed likely protection."
  no_protection: "{Names} did not show protection."
  pregnancy: "{Names} came back high, which is common in pregnancy."
flag:
  in_range: in range
  low: low
  high: high
  discuss: worth discussing
  unknown: not checked against a range
share:
  title: "Lab results: {details}"
  results: Results
  range: range {range}
  changes: Changes since previous
  questions: Questions for the doctor
  unconfirmed: These values have not been checked against the original report yet.
  disclaimer: Explained by Plainlab, which does not diagnose or prescribe.
