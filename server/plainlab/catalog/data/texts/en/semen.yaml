semen_volume:
  name: Semen volume
  brief: The amount of semen in the sample.
  about: Most of the fluid comes from the seminal vesicles and the prostate.
  low: A low volume often follows a short abstinence or a partly lost sample. If it recurs, it can relate to the ducts, ejaculation or hormones.
  high: A high result is not usually a concern.
  factors: Days since the last ejaculation, a recent fever and an incomplete or cooled sample change it. Results vary a lot, so the test is usually repeated.

sperm_concentration:
  name: Sperm concentration
  brief: The number of sperm in each milliliter.
  about: It reflects how many sperm the testicles make and how much fluid dilutes them.
  low: A low result can make conception take longer, but does not by itself mean infertility.
  high: A high result is not usually a concern.
  factors: Days since the last ejaculation, a recent fever and an incomplete or cooled sample change it. Results vary a lot, so the test is usually repeated.

sperm_total_count:
  name: Total sperm count
  brief: The number of sperm in the whole sample.
  about: It is the concentration multiplied by the volume.
  low: A low result can make conception take longer, but does not by itself mean infertility.
  high: A high result is not usually a concern.
  factors: Days since the last ejaculation, a recent fever and an incomplete or cooled sample change it. Results vary a lot, so the test is usually repeated.

sperm_progressive_motility:
  name: Progressive sperm motility
  brief: The share of sperm that swim forward.
  about: Sperm need to move forward to reach an egg.
  low: A low result can make conception take longer, but does not by itself mean infertility.
  high: A high result is not usually a concern.
  factors: Days since the last ejaculation, a recent fever and an incomplete or cooled sample change it. Results vary a lot, so the test is usually repeated.

sperm_total_motility:
  name: Total sperm motility
  brief: The share of sperm that move at all.
  about: It counts sperm that swim forward and those that move on the spot.
  low: A low result can make conception take longer, but does not by itself mean infertility.
  high: A high result is not usually a concern.
  factors: Days since the last ejaculation, a recent fever and an incomplete or cooled sample change it. Results vary a lot, so the test is usually repeated.

sperm_vitality:
  name: Sperm vitality
  brief: The share of sperm that are alive.
  about: A stain tells living sperm that do not move from dead ones.
  low: A low result can make conception take longer, but does not by itself mean infertility.
  high: A high result is not usually a concern.
  factors: Days since the last ejaculation, a recent fever and an incomplete or cooled sample change it. Results vary a lot, so the test is usually repeated.

sperm_normal_forms:
  name: Normal sperm forms
  brief: The share of sperm with a typical shape.
  about: The criteria are strict, so even in fertile men only a small share counts as typical.
  low: A low result can make conception take longer, but does not by itself mean infertility.
  high: A high result is not usually a concern.
  factors: Days since the last ejaculation, a recent fever and an incomplete or cooled sample change it. Results vary a lot, so the test is usually repeated.

semen_liquefaction_time:
  name: Semen liquefaction time
  brief: How long semen takes to turn liquid.
  about: Semen is a gel at first. Enzymes from the prostate thin it, which frees the sperm to swim.
  low: A short time is not usually a concern.
  high: A long time can hinder sperm movement and can relate to the prostate.
  factors: Days since the last ejaculation, a recent fever and an incomplete or cooled sample change it. Results vary a lot, so the test is usually repeated.
