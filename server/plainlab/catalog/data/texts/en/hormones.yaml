lh:
  name: LH (luteinizing hormone)
  brief: Tells the ovaries or testicles to make hormones.
  about: LH comes from the pituitary, a small gland under the brain. It steers the making of sex hormones.
  low: A low level can go with stress, low weight or a less active pituitary.
  high: A high level can mean the ovaries or testicles need a stronger signal.
  factors: It comes in bursts and changes with age and hormone medicines.
  remarks:
  - flag: high
    audience: woman
    text: LH peaks just before ovulation and stays high after menopause.
  - flag: low
    audience: child
    text: Low levels are usual before puberty.

fsh:
  name: FSH (follicle-stimulating hormone)
  brief: Helps eggs or sperm mature.
  about: FSH comes from the pituitary gland under the brain. It guides puberty and the work of the ovaries or testicles.
  low: A low level can go with stress, low weight or a less active pituitary.
  high: A high level often means the ovaries or testicles respond less to it.
  factors: Age, hormone medicines and biotin supplements can change the result.
  remarks:
  - flag: high
    audience: woman
    text: FSH varies over the cycle and rises naturally around menopause.
  - flag: low
    audience: child
    text: Low levels are usual before puberty.

lh_fsh_ratio:
  name: LH/FSH ratio
  brief: Compares two hormones that guide the sex glands.
  about: This is LH divided by FSH. It is read together with both values.
  low: A low ratio usually means little by itself.
  high: A high ratio means LH outweighs FSH, which can be a brief natural peak.
  factors: It shifts with age, the day of the test and hormone medicines.
  remarks:
  - flag: high
    audience: menstruating_age
    text: It is high around ovulation, and sometimes with polycystic ovaries.

estradiol:
  name: Estradiol
  brief: The main form of the hormone estrogen.
  about: Estradiol guides sexual development and keeps bones strong. Every body makes some.
  low: A low level can go with less active sex glands, low weight or hard training.
  high: A high level can relate to hormone medicines, extra body fat or liver strain.
  factors: It depends strongly on sex, age and the day of the test.
  remarks:
  - flag: low
    audience: woman
    text: It is low early in the cycle, on the pill and after menopause.
  - flag: high
    audience: childbearing_age
    text: It rises before ovulation and in pregnancy.
  - flag: low
    audience: child
    text: Low levels are usual before puberty.

estrone:
  name: Estrone
  brief: A milder form of estrogen.
  about: Estrone is an estrogen made in fat tissue and the sex glands.
  low: A low level can go with little body fat or less active sex glands.
  high: A high level often relates to extra body fat or estrogen medicines.
  factors: Sex, age and body weight shape the level.

free_estriol:
  name: Free estriol
  brief: An estrogen made during pregnancy.
  about: The placenta and baby make estriol together. It is one part of pregnancy screening, which only estimates chances.
  low: A low level often means the pregnancy is earlier than thought. It is weighed with other markers and the scan.
  high: A high level can go with twins or a later week, and is rarely a concern.
  factors: The week of pregnancy, steroids and some antibiotics change it.

progesterone:
  name: Progesterone
  brief: A sex hormone that rises after ovulation.
  about: Progesterone prepares the lining of the womb. The adrenal glands make a little in everyone.
  low: A low level is usual except in the days after an egg is released.
  high: A high level often follows the release of an egg or hormone medicines, and rarely comes from the adrenal glands.
  factors: The day of the test matters most, and it can swing within hours.
  remarks:
  - flag: high
    audience: childbearing_age
    text: It is high in the second half of the cycle and in pregnancy.

hydroxyprogesterone_17:
  name: 17-OH progesterone
  brief: A building block of the hormone cortisol.
  about: The adrenal glands, above the kidneys, turn this substance into cortisol.
  low: A low level usually means nothing, or follows steroid medicines.
  high: A mild rise often comes from stress or timing. A clear rise can relate to an inborn change in how cortisol is made.
  factors: It is highest in the morning and in newborns.
  remarks:
  - flag: high
    audience: childbearing_age
    text: It rises naturally after ovulation and in pregnancy.

prolactin:
  name: Prolactin
  brief: A hormone that responds to stress and sleep.
  about: Prolactin comes from the pituitary gland under the brain. It triggers milk making and affects sex hormones.
  low: A low level rarely matters and often comes from medicines.
  high: A mild rise often comes from stress or medicines. A lasting one can relate to the thyroid or a usually harmless pituitary growth.
  factors: Sleep, exercise and some medicines for mood or nausea raise it.
  remarks:
  - flag: high
    audience: childbearing_age
    text: It is naturally high in pregnancy and while breastfeeding.

macroprolactin:
  name: Macroprolactin
  brief: A large, mostly inactive form of prolactin.
  about: This is prolactin bound to an antibody. It can make prolactin look high without having an effect.
  low: Little macroprolactin means most of the measured prolactin is active.
  high: A lot of macroprolactin is usually harmless and can explain a high prolactin result.
  factors: Some labs report the prolactin left after removing it (recovery), which reads the opposite way.

amh:
  name: AMH (anti-Müllerian hormone)
  brief: Reflects the egg reserve or testicle activity.
  about: AMH is made in the ovaries or testicles. In the ovaries it gives a rough idea of the number of eggs, not their quality.
  low: A low level suggests a smaller egg reserve or less active testicles.
  high: A high level often goes with many small egg sacs in the ovaries, and is usual in young boys.
  factors: Age, hormone medicines and the lab's method change it.
  remarks:
  - flag: low
    audience: woman
    text: AMH falls naturally with age and is very low by menopause.
  - flag: low
    audience: adult
    text: AMH alone can't predict fertility.

inhibin_b:
  name: Inhibin B
  brief: Reflects how the ovaries or testicles work.
  about: Inhibin B comes from the cells that nurse eggs or sperm. It holds back the hormone FSH.
  low: A low level can go with a smaller egg reserve or less sperm being made.
  high: A high level often means little, and rarely relates to a growth in an ovary.
  factors: It changes with age, puberty and the day of the test.

hcg:
  name: hCG
  brief: Best known as the pregnancy hormone.
  about: hCG is made by the placenta. Outside pregnancy it is sometimes used to follow certain rare growths.
  low: A low or negative result is usual without a pregnancy, but can miss a very early one. In pregnancy, the change over days says more than one value.
  high: hCG is high in pregnancy. Without one, it can come from hCG injections, a false reading or a growth, so the cause needs to be found.
  factors: The week of pregnancy matters most, and it stays up for weeks after one ends.
  remarks:
  - flag: high
    audience: man
    text: In men, a raised level needs a prompt check, including of the testicles.

free_beta_hcg:
  name: Free beta-hCG
  brief: A marker used in early pregnancy screening.
  about: This is one part of the hormone hCG. With PAPP-A and a scan, it helps estimate the chance of chromosome changes.
  low: A low level is often seen in healthy pregnancies and only counts within the combined result.
  high: A high level alone does not show a problem. It can go with twins or raise the estimated chance.
  factors: The exact week, body weight and fertility treatment change it.

papp_a:
  name: PAPP-A
  brief: A placenta protein used in pregnancy screening.
  about: With free beta-hCG and a scan, PAPP-A helps estimate the chance of chromosome changes in early pregnancy.
  low: A low level can raise the estimated chance or prompt growth checks. Most such pregnancies go well.
  high: A high level is usually no concern.
  factors: The exact week, body weight, twins and smoking change it.

testosterone:
  name: Testosterone
  brief: A sex hormone that supports muscles and bones.
  about: Testosterone is the main male-type hormone, and every body makes some. This test counts both its bound and free forms.
  low: A low level can go with illness, extra weight, poor sleep or less active sex glands.
  high: A high level can come from hormone products or more active sex or adrenal glands.
  factors: It is highest in the morning and depends strongly on sex and age.
  remarks:
  - flag: high
    audience: menstruating_age
    text: In women, a mild rise often goes with polycystic ovaries.
  - flag: low
    audience: man
    text: In men it falls slowly with age, and one low value is often rechecked in the morning.
  - flag: low
    audience: child
    text: Low levels are usual before puberty.

free_testosterone:
  name: Free testosterone
  brief: The testosterone that is ready to act.
  about: This is the small share of testosterone that is not bound to proteins.
  low: A low level can mean less is made, or more is held by the carrier protein SHBG.
  high: A high level can relate to low SHBG or hormone products, and may go with acne or more body hair.
  factors: Time of day matters, and lab methods differ a lot.

bioavailable_testosterone:
  name: Bioavailable testosterone
  brief: The testosterone that your tissues can use.
  about: It adds free testosterone to the part that is only loosely bound.
  low: A low level can go with less active sex glands or more of the carrier protein SHBG.
  high: A high level can relate to low SHBG, hormone products or more testosterone being made.
  factors: It is often calculated, so SHBG and albumin results affect it.

shbg:
  name: SHBG
  brief: A protein that carries sex hormones.
  about: The liver makes SHBG. It binds testosterone and estrogen, and so sets how much of them is free to act.
  low: A low level often goes with extra weight, a weaker response to insulin or a slow thyroid.
  high: A high level can go with low weight, an overactive thyroid or liver strain.
  factors: Estrogen and some seizure medicines raise it, and steroids lower it.
  remarks:
  - flag: high
    audience: childbearing_age
    text: The pill and pregnancy often raise it a lot.

free_androgen_index:
  name: Free androgen index
  brief: Estimates how much testosterone is active.
  about: It compares total testosterone with its carrier protein, SHBG.
  low: A low index reflects less testosterone or more SHBG.
  high: A high index reflects more testosterone or less SHBG, and may go with acne or more body hair.
  factors: Weight and hormone medicines shift it, and it is less reliable when SHBG is very low.

dihydrotestosterone:
  name: Dihydrotestosterone (DHT)
  brief: A stronger form of testosterone.
  about: The body makes DHT from testosterone. It acts on skin, hair and the sex organs.
  low: A low level can go with low testosterone or, rarely, an inborn trouble converting it.
  high: A high level may go with acne, more body hair or thinning scalp hair.
  factors: Some hair-loss medicines lower it, and testosterone gels raise it.

androstenedione:
  name: Androstenedione
  brief: A building block of sex hormones.
  about: The adrenal and sex glands make it. The body turns it into testosterone and estrogen.
  low: A low level often means little, or follows steroid medicines.
  high: A high level can relate to more active ovaries or adrenal glands.
  factors: It is highest in the morning and rises in puberty.

dhea_sulfate:
  name: DHEA sulfate
  brief: A hormone made by the adrenal glands.
  about: The adrenal glands, above the kidneys, make it as raw material for sex hormones.
  low: A low level often means little, and sometimes goes with less active adrenal glands.
  high: A mild rise is common and may go with acne or more body hair. A large one can relate to an adrenal condition.
  factors: It depends on age. DHEA supplements raise it and steroid medicines lower it.
  remarks:
  - flag: low
    audience: older_adult
    text: It falls naturally with age.

cortisol:
  name: Cortisol
  brief: Your body's main stress hormone.
  about: The adrenal glands make cortisol. It helps control blood sugar, blood pressure and the response to stress.
  low: A low level can come from a late sample, steroid medicines or less active adrenal or pituitary glands. With vomiting, fainting or great weakness it is an emergency.
  high: A high level often reflects stress, pain or illness, and rarely a lasting excess.
  factors: It peaks in the morning and is lowest at night. Estrogen medicines raise it.

evening_cortisol:
  name: Evening cortisol
  brief: Your main stress hormone, measured late in the day.
  about: Cortisol normally falls through the day. An afternoon or evening sample shows whether it does.
  low: A low level is usual late in the day, and steroid medicines lower it further. A morning sample tells more about a lack of cortisol.
  high: A high level often reflects stress, pain, illness or shift work, and rarely a lasting excess.
  factors: The time of the sample and your sleep pattern affect it. Estrogen medicines raise it.

salivary_cortisol:
  name: Saliva cortisol
  brief: The active stress hormone, measured in saliva.
  about: It shows free cortisol, often late at night when the level should be lowest.
  low: A low level is expected at night. In the morning it can relate to less active adrenal glands.
  high: A high level can come from stress or poor sleep. Repeated high night values can point to too much cortisol.
  factors: Shift work, bleeding gums, licorice and steroid creams can change it.

acth:
  name: ACTH
  brief: Tells the adrenal glands to make cortisol.
  about: ACTH comes from the pituitary gland under the brain. It is read together with cortisol.
  low: A low level can follow steroid medicines, high cortisol or a less active pituitary.
  high: A high level can go with stress, adrenal glands that respond weakly or, rarely, overproduction.
  factors: It peaks in the early morning and breaks down fast if the sample is not cooled.

aldosterone:
  name: Aldosterone
  brief: Helps control salt and blood pressure.
  about: This adrenal hormone makes the kidneys keep salt and release potassium. It is read together with renin.
  low: A low level can go with salty food, some medicines or less active adrenal glands.
  high: A high level can follow loss of salt or fluid, or come from overactive adrenal glands.
  factors: Standing, salt intake, water pills and blood pressure medicines change it.

renin:
  name: Renin
  brief: A kidney signal that supports blood pressure.
  about: The kidneys release renin when pressure or salt runs low. This test measures its amount.
  low: A low level can go with salty food or too much of the hormone aldosterone.
  high: A high level can go with fluid loss, water pills or less blood flow to a kidney.
  factors: Posture, time of day and most blood pressure medicines change it.

renin_activity:
  name: Renin activity
  brief: Shows how strongly the kidney signal renin works.
  about: Renin starts a chain that raises blood pressure. This test measures how fast it does so.
  low: Low activity can go with a lot of salt or too much aldosterone.
  high: High activity can go with little salt, fluid loss or less blood flow to a kidney.
  factors: Posture, blood pressure medicines and sample handling change it.

aldosterone_renin_ratio:
  name: Aldosterone/renin ratio
  brief: Looks for a hormone cause of high blood pressure.
  about: It shows whether aldosterone is higher than its trigger, renin, would explain.
  low: A low ratio usually means nothing of concern.
  high: A high ratio can mean the adrenal glands make aldosterone on their own. It takes another test to confirm.
  factors: Blood pressure medicines, potassium level and posture can shift it a lot.

metanephrine:
  name: Metanephrine
  brief: A breakdown product of adrenaline.
  about: It shows how much adrenaline the adrenal glands make over time.
  low: A low level usually means nothing.
  high: A mild rise often comes from stress or medicines. A large one can relate to a rare, mostly benign adrenal growth.
  factors: Caffeine, exercise, cold remedies and some antidepressants can raise it.

normetanephrine:
  name: Normetanephrine
  brief: A breakdown product of noradrenaline.
  about: It reflects noradrenaline, a stress signal from the nerves and adrenal glands.
  low: A low level usually means nothing.
  high: Mild rises are common with stress or disturbed sleep. A large one can relate to a rare hormone-making growth.
  factors: Sitting instead of lying for the sample, caffeine and some antidepressants raise it.

growth_hormone:
  name: Growth hormone
  brief: Supports growth, muscles and bones.
  about: The pituitary gland releases it in short bursts, so one value says little.
  low: A low level is usual between bursts and can't show a shortage alone.
  high: A high level is often just a natural burst, and rarely a lasting excess.
  factors: Sleep, exercise, fasting and stress raise it, and sugar lowers it.

igf1:
  name: IGF-1
  brief: A steady sign of growth hormone activity.
  about: The liver makes IGF-1 in answer to growth hormone. Its level stays even through the day.
  low: A low level can go with eating too little, liver or thyroid problems, or too little growth hormone.
  high: A high level is usual in a growth spurt, and otherwise can relate to extra growth hormone.
  factors: It depends strongly on age and nutrition.

gastrin:
  name: Gastrin
  brief: Tells the stomach to make acid.
  about: The stomach lining releases gastrin after meals and when acid is low.
  low: A low level usually means little and can go with plenty of stomach acid.
  high: A high level often comes from acid-blocking medicines or an inflamed stomach lining, and rarely from a growth.
  factors: A recent meal, H. pylori infection and weaker kidneys raise it.
