psa:
  name: PSA
  brief: A protein made by the prostate.
  about: PSA rises with many changes in the prostate. It can't show or rule out cancer by itself.
  low: A low level is the usual finding, though it can't fully rule out a prostate condition.
  high: A mild rise often comes from a harmless enlarged prostate or inflammation, and less often from cancer. A large or steady rise needs a prompt check.
  factors: Cycling, a urinary infection or a catheter can raise it. Some prostate and hair-loss medicines lower it.
  remarks:
  - flag: high
    audience: older_adult
    text: The prostate grows with age, and PSA tends to rise with it.
  - flag: high
    audience: man
    text: Ejaculation in the two days before the test can raise it a little.

free_psa:
  name: Free PSA
  brief: The part of PSA not bound to proteins.
  about: It is used to work out the free share of total PSA. Alone it can't show or rule out cancer.
  low: A low amount means little unless total PSA is raised.
  high: A high amount usually follows a high total PSA. Its share of the total says more than the amount.
  factors: A prostate exam can raise it, and it breaks down if the sample waits.

complexed_psa:
  name: Complexed PSA
  brief: The part of PSA bound to proteins.
  about: Most PSA in blood travels in this bound form. Like total PSA, it can't show or rule out cancer alone.
  low: A low level is the usual finding.
  high: A mild rise often comes from an enlarged or inflamed prostate, and less often from cancer. A large or steady rise needs a prompt check.
  factors: A urinary infection or a prostate procedure raises it. Some prostate medicines lower it.

free_psa_ratio:
  name: Free/total PSA ratio
  brief: Helps make sense of a mildly raised PSA.
  about: It shows what share of PSA is unbound. It means little when total PSA is in range.
  low: With a raised PSA, a low share makes cancer more likely, but inflammation lowers it too. It proves nothing alone.
  high: A high share more often goes with harmless enlargement, though it can't rule out cancer.
  factors: Recent prostate exams and a delayed sample can distort it.

cea:
  name: CEA
  brief: A marker mainly used to follow treatment.
  about: CEA is a protein used to follow known bowel cancer and some others. It can't show or rule out cancer alone.
  low: A low level is usual. Some growths make no CEA at all.
  high: A mild rise often comes from inflammation in the gut, liver or lungs. A large or steady rise carries more weight.
  factors: Methods differ, so a trend is best read from one lab.
  remarks:
  - flag: high
    audience: adult
    text: People who smoke often have a higher level.

afp:
  name: AFP (alpha-fetoprotein)
  brief: A liver protein that is highest before birth.
  about: AFP is used to follow liver conditions and certain growths of the liver, testicles or ovaries. It can't show or rule out cancer alone.
  low: A low level is the usual finding after infancy.
  high: A rise often goes with an inflamed or healing liver. A large or steady rise can relate to a growth.
  factors: It is naturally very high in babies, and runs high in some families.
  remarks:
  - flag: high
    audience: childbearing_age
    text: It rises naturally in pregnancy, when it is read by the week.

ca_125:
  name: CA-125
  brief: A marker mainly used for ovary conditions.
  about: This protein comes from the linings of the belly and pelvis. It can't show or rule out cancer alone.
  low: A low level is usual, though an early growth may not raise it.
  high: A mild rise often comes from harmless cysts, inflammation or fluid in the belly, and less often from ovarian cancer. A large or steady rise needs a prompt check.
  factors: Recent belly surgery and liver or heart conditions raise it.
  remarks:
  - flag: high
    audience: childbearing_age
    text: Periods, pregnancy, fibroids and endometriosis often raise it.

ca_15_3:
  name: CA 15-3
  brief: A marker used to follow breast treatment.
  about: This protein helps follow known breast cancer. It is not a screening test and can't show or rule out cancer alone.
  low: A low level is usual, and does not replace breast imaging.
  high: A mild rise can come from harmless breast changes, the liver or inflammation. A steady rise over several tests carries more weight.
  factors: Low vitamin B12 can raise it, and results differ between labs.

ca_19_9:
  name: CA 19-9
  brief: A marker linked to the pancreas and bile ducts.
  about: It is mainly used to follow known growths in these organs. It can't show or rule out cancer alone.
  low: A low level is usual. Some people can't make this marker at all.
  high: A mild rise often comes from gallstones, slowed bile flow or inflammation, and less often from a growth. A large or steady rise needs a prompt check.
  factors: Diabetes and liver conditions can raise it, and methods differ a lot.

ca_72_4:
  name: CA 72-4
  brief: A marker mainly used to follow stomach treatment.
  about: It helps follow known growths of the stomach or ovaries. It can't show or rule out cancer alone.
  low: A low level is usual, but says little about the health of the stomach.
  high: A mild rise often has harmless causes, such as an inflamed stomach lining or cysts, and may settle on its own. A large or steady rise needs a prompt check.
  factors: Gout medicines, some painkillers and some mushroom supplements can raise it a lot.

he4:
  name: HE4
  brief: A marker that helps assess an ovary finding.
  about: HE4 is read with CA-125 and a scan when a lump is found in an ovary. It can't show or rule out cancer alone.
  low: A low level is usual, though an early growth may not raise it.
  high: A rise often comes from weaker kidneys, and can also relate to a growth in the ovaries or womb.
  factors: Kidney function, age and the lab's method affect it.
  remarks:
  - flag: high
    audience: woman
    text: It is higher after menopause and in people who smoke.

cyfra_21_1:
  name: CYFRA 21-1
  brief: A marker mainly used to follow lung treatment.
  about: It is a fragment of a protein from lining cells, such as those of the airways. It can't show or rule out cancer alone.
  low: A low level is usual, and does not replace lung imaging.
  high: A mild rise often comes from lung inflammation or kidney or liver conditions. A large or steady rise carries more weight.
  factors: Weaker kidneys, a recent injury or saliva in the sample can raise it.

nse:
  name: NSE (neuron-specific enolase)
  brief: An enzyme from nerve and hormone-making cells.
  about: NSE helps follow certain known growths of the lungs or nerve tissue. It can't show or rule out cancer alone.
  low: A low level is the usual finding.
  high: A rise often comes from blood cells that burst in the tube. It can also follow a brain injury or relate to a growth.
  factors: A difficult blood draw or a delayed sample raises it falsely.

scc_antigen:
  name: SCC antigen
  brief: A protein from skin and similar lining cells.
  about: It helps follow known growths of the cervix, lungs or throat. It can't show or rule out cancer alone.
  low: A low level is the usual finding.
  high: A rise often comes from eczema, psoriasis or weaker kidneys. A steady rise after treatment carries more weight.
  factors: Traces of saliva, sweat or skin in the sample raise it falsely.

chromogranin_a:
  name: Chromogranin A
  brief: A protein from hormone-making cells.
  about: It helps follow rare growths of hormone-making cells, often in the gut. It can't show or rule out such a growth alone.
  low: A low level is the usual finding.
  high: A rise most often comes from acid-blocking medicines, an inflamed stomach lining or weaker kidneys. A large or steady rise needs a prompt check.
  factors: Acid blockers can keep it high for weeks. Meals and exercise raise it a little.

beta2_microglobulin:
  name: Beta-2 microglobulin
  brief: Reflects immune cell activity and kidney filtering.
  about: Cells shed this small protein and the kidneys clear it. It helps follow some blood cancers, but can't show or rule one out alone.
  low: A low level usually means nothing.
  high: A rise often comes from weaker kidneys, a viral infection or inflammation, and less often from a blood cell condition.
  factors: It depends strongly on kidney function, so it is read with creatinine.
