creatinine:
  name: Creatinine
  brief: Shows how well your kidneys clear waste.
  about: Muscles make creatinine at a steady rate, and the kidneys filter it out.
  low: A low level usually reflects less muscle and is rarely a concern.
  high: A high level can mean the kidneys filter more slowly. It also comes with too little fluid or a lot of muscle.
  factors: Meat, creatine supplements, hard exercise and some painkillers can raise it.
  remarks:
  - flag: low
    audience: child
    text: Children have less muscle, so their levels are lower than adults'.
  - flag: low
    audience: childbearing_age
    text: It normally falls in pregnancy.

egfr:
  name: Kidney filtration rate (eGFR)
  brief: Estimates how fast your kidneys filter blood.
  about: It is worked out from creatinine and details such as age and sex. Higher usually means better filtering.
  low: A low value can mean slower filtering. It may be brief, as with too little fluid, so the trend over months matters.
  high: A high value is usually not a concern. Little muscle can make it look higher.
  factors: A lot of muscle, meat or creatine supplements can make it look lower.
  remarks:
  - flag: low
    audience: older_adult
    text: Filtering slows gradually with age, but age alone does not explain a large drop.
  - flag: low
    audience: child
    text: Children need their own formula, so an adult estimate can mislead.

egfr_cystatin_c:
  name: eGFR from cystatin C
  brief: A second way to estimate your kidney filtering.
  about: This estimate uses the protein cystatin C, so it depends little on muscle or diet.
  low: A low value can mean the kidneys filter more slowly. The trend over months says most.
  high: A high value usually means the kidneys filter well.
  factors: Steroid medicines, an overactive thyroid and inflammation can make it look lower.
  remarks:
  - flag: low
    audience: older_adult
    text: Filtering slows gradually with age, but age alone does not explain a large drop.

cystatin_c:
  name: Cystatin C
  brief: A protein that shows how your kidneys filter.
  about: Nearly all cells make this small protein, and the kidneys remove it from the blood.
  low: A low level is usually not a concern.
  high: A high level can mean the kidneys filter more slowly.
  factors: Muscle affects it little. Steroids, extra weight and an overactive thyroid can raise it.

urea:
  name: Urea
  brief: A waste product that your kidneys remove.
  about: The liver makes urea when protein is broken down, and the kidneys pass it into urine.
  low: A low level often reflects little protein in the diet or plenty of fluid, and rarely the liver.
  high: A high level often comes from too little fluid or a lot of protein, and can mean slower kidneys.
  factors: Water pills, steroid medicines and fever can raise it.
  remarks:
  - flag: low
    audience: childbearing_age
    text: It normally falls in pregnancy.

bun:
  name: Urea nitrogen (BUN)
  brief: Shows protein waste that your kidneys remove.
  about: It measures the nitrogen in urea, the waste left when the body breaks down protein.
  low: A low level often reflects little protein in the diet or plenty of fluid, and rarely the liver.
  high: A high level often comes from too little fluid or a lot of protein, and can mean slower kidneys.
  factors: Water pills, steroid medicines and fever can raise it.
  remarks:
  - flag: low
    audience: childbearing_age
    text: It normally falls in pregnancy.

bun_creatinine_ratio:
  name: BUN to creatinine ratio
  brief: Compares two waste products cleared by your kidneys.
  about: It compares urea nitrogen with creatinine, and helps to explain why one of them is out of range.
  low: A low ratio often reflects little protein in the diet or a lot of muscle.
  high: A high ratio often goes with too little fluid, and less often with bleeding in the gut. It means little if both values are in range.
  factors: Protein-rich meals, steroids and low muscle mass raise it.

urea_creatinine_ratio:
  name: Urea to creatinine ratio
  brief: Helps tell low fluid from slower kidneys.
  about: Urea rises more than creatinine when the body is short of water, so comparing them gives a clue.
  low: A low ratio often reflects little protein in the diet or a lot of muscle.
  high: A high ratio often goes with too little fluid, and less often with bleeding in the gut. It means little if both values are in range.
  factors: Protein-rich meals, steroids and low muscle mass raise it.

uric_acid:
  name: Uric acid
  brief: A waste product that can form crystals.
  about: It forms when the body breaks down purines, which are found in cells and in food. The kidneys remove most of it.
  low: A low level is usually harmless and can come from medicines.
  high: A high level often causes no symptoms, but makes gout and kidney stones more likely.
  factors: Meat, seafood, sugary drinks, water pills and slower kidneys raise it.
  remarks:
  - flag: high
    audience: adult
    text: Alcohol, especially beer, raises it.
  - flag: high
    audience: woman
    text: It often rises after menopause.

creatinine_clearance:
  name: Creatinine clearance
  brief: Shows how much blood your kidneys clean each minute.
  about: It compares creatinine in blood and collected urine, or is estimated with a formula.
  low: A low value can mean slower filtering, or that some urine was missed in the collection.
  high: A high value often comes from collecting urine for too long, and can go with high blood sugar.
  factors: Exact collection matters most. Meat, exercise and body size also affect it.
  remarks:
  - flag: low
    audience: older_adult
    text: Filtering slows gradually with age, but age alone does not explain a large drop.
  - flag: high
    audience: childbearing_age
    text: It normally rises in pregnancy.
