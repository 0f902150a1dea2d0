tsh:
  name: TSH
  brief: The signal that tells your thyroid to work.
  about: A gland under the brain releases TSH to steer the thyroid. It rises when thyroid hormone runs short.
  low: A low level often relates to an overactive thyroid or to thyroid medicine, and rarely to the gland that makes TSH.
  high: A high level often means the thyroid is working slowly. Small rises often settle on their own.
  factors: It varies with the time of day and after illness. Biotin supplements can make it look low.
  remarks:
  - flag: low
    audience: childbearing_age
    text: It often dips in early pregnancy.
  - flag: high
    audience: older_adult
    text: Slightly higher levels are common in later life.
  - flag: high
    audience: child
    text: Children have somewhat higher levels than adults. In a baby, a high level needs prompt review.

free_t4:
  name: Free T4
  brief: The main thyroid hormone, ready for use.
  about: T4 helps set how fast the body uses energy. The free part is what cells can take up.
  low: A low level often relates to a slow thyroid, especially when TSH is high.
  high: A high level often relates to an overactive or inflamed thyroid, or to thyroid medicine.
  factors: Thyroid tablets taken just before the test and biotin supplements can raise the result.
  remarks:
  - flag: low
    audience: childbearing_age
    text: It tends to be lower later in pregnancy.

free_t3:
  name: Free T3
  brief: The active form of thyroid hormone.
  about: The body makes most T3 from T4. It acts on heart rate, warmth and energy use.
  low: A low level is common during illness or strict dieting, and can also go with a slow thyroid.
  high: A high level often relates to an overactive thyroid, especially when TSH is low.
  factors: Medicines containing T3 and biotin supplements can raise the result.
  remarks:
  - flag: high
    audience: child
    text: Children normally have higher levels than adults.

total_t4:
  name: Total T4
  brief: All of the main thyroid hormone in your blood.
  about: It counts both free T4 and the much larger part held by carrier proteins.
  low: A low level can relate to a slow thyroid or simply to fewer carrier proteins.
  high: A high level can relate to an overactive thyroid or simply to more carrier proteins.
  factors: Estrogen, thyroid medicine and liver or kidney problems change it.
  remarks:
  - flag: high
    audience: childbearing_age
    text: Pregnancy and the pill often raise it without any thyroid problem.

total_t3:
  name: Total T3
  brief: All of the active thyroid hormone in your blood.
  about: It counts both free T3 and the T3 held by carrier proteins.
  low: A low level often comes with another illness or eating little, and less often with a slow thyroid.
  high: A high level can relate to an overactive thyroid or to more carrier proteins.
  factors: Medicines with estrogen raise it, and steroids can lower it.

reverse_t3:
  name: Reverse T3
  brief: An inactive form of thyroid hormone.
  about: The body turns spare T4 into this form. It says little about the thyroid on its own.
  low: A low level usually means little and can follow a low T4.
  high: A high level is common during illness, fasting or after an injury.
  factors: Steroids and the heart medicine amiodarone raise it.

t3_uptake:
  name: T3 uptake
  brief: Reflects the proteins that carry thyroid hormones.
  about: Despite its name it does not measure T3. It shows how full the carrier proteins are, which helps to read total T4.
  low: A low value can relate to more carrier proteins or a slow thyroid.
  high: A high value can relate to fewer carrier proteins or an overactive thyroid.
  factors: Estrogen lowers it, while steroids and protein loss raise it.

tpo_antibodies:
  name: TPO antibodies
  brief: Looks for an immune reaction to your thyroid.
  about: These antibodies target an enzyme that the thyroid uses to make its hormones.
  low: A low or negative result is the usual one.
  high: A raised level often relates to immune thyroid conditions such as Hashimoto's. Many people with it have normal thyroid function.
  factors: They often run in families and can stay raised for years. Values from different labs do not compare well.
  remarks:
  - flag: high
    audience: childbearing_age
    text: They make thyroid changes more likely during and after pregnancy.

thyroglobulin_antibodies:
  name: Thyroglobulin antibodies
  brief: Looks for antibodies to a thyroid storage protein.
  about: They target thyroglobulin, the protein in which the thyroid stores its hormones.
  low: A low or negative result is the usual one.
  high: A raised level can go with immune thyroid conditions, and is also found in healthy people.
  factors: They can distort a thyroglobulin test, and methods differ between labs.

tsh_receptor_antibodies:
  name: TSH receptor antibodies
  brief: Looks for antibodies that can overdrive your thyroid.
  about: They attach where TSH normally does, and can make the thyroid work too hard.
  low: A low or negative result is the usual one.
  high: A raised level most often relates to Graves' disease, an immune cause of an overactive thyroid.
  factors: They often fall with treatment. Biotin supplements can falsely raise the result.
  remarks:
  - flag: high
    audience: childbearing_age
    text: In pregnancy they can reach the baby, so they are followed closely.

thyroglobulin:
  name: Thyroglobulin
  brief: A protein made only by thyroid tissue.
  about: It reflects how much thyroid tissue there is. It is mainly followed over time after thyroid surgery.
  low: A low level is expected after the thyroid is removed, and can follow thyroid hormone tablets.
  high: A high level is common with an enlarged or inflamed thyroid or low iodine. After removal, a rise can mean that thyroid tissue is present. That needs a closer look.
  factors: Thyroglobulin antibodies can make it look low. A high TSH or a recent biopsy raises it.

calcitonin:
  name: Calcitonin
  brief: A hormone from special cells in your thyroid.
  about: It comes from the thyroid's C cells. It is mostly measured when checking a thyroid lump or after surgery.
  low: A low or undetectable level is normal.
  high: Small rises often have causes outside the thyroid, such as weaker kidneys. A clear rise can relate to a growth of C cells and needs a closer look.
  factors: Stomach acid blockers and infections can raise it.
  remarks:
  - flag: high
    audience: man
    text: Men normally have somewhat higher levels than women.
  - flag: high
    audience: child
    text: Babies and toddlers normally have higher levels.
