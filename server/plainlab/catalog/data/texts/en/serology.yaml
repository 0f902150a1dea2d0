hbsag:
  name: Hepatitis B surface antigen (HBsAg)
  brief: Screens for a current hepatitis B infection.
  about: HBsAg is a protein from the outer coat of the hepatitis B virus, which affects the liver.
  low: Negative means no sign of a current infection. One caught in the last weeks or months may not show yet.
  high: A reactive result can mean the virus is present and needs a confirming test. It does not show when an infection began.
  factors: A hepatitis B vaccine can make it positive for a few weeks.

anti_hbs:
  name: Hepatitis B surface antibodies (anti-HBs)
  brief: Checks for protection against hepatitis B.
  about: The body makes these antibodies after vaccination or after clearing the virus.
  low: A low level means no vaccination, a weak response, or antibodies that have faded. Protection can last even after they fade.
  high: A high or positive result usually means protection and is not a sign of illness.
  factors: Levels fall over the years. Recent blood products can add antibodies for a while.

anti_hbc_total:
  name: Hepatitis B core antibodies (anti-HBc)
  brief: Shows whether you ever had hepatitis B.
  about: These antibodies form after contact with the virus itself, not after vaccination, and usually stay for life.
  low: Negative means no sign of past contact. A very recent infection may not show yet.
  high: Positive means a past or current infection, and HBsAg and anti-HBs help tell which. On its own it can be a false alarm.
  factors: Recent antibody infusions can make it positive for a while.

anti_hbc_igm:
  name: Hepatitis B core IgM
  brief: Looks for a recent hepatitis B infection.
  about: These early antibodies appear in the first months of an infection.
  low: Negative makes a recent infection unlikely, but can't rule out a very new or long-standing one.
  high: Positive can mean a recent infection or a flare of an old one. Other hepatitis B tests are needed to confirm it.
  factors: It fades over about half a year. Weak results can be false.

hbeag:
  name: Hepatitis B e antigen (HBeAg)
  brief: Shows how active a hepatitis B infection is.
  about: The virus makes this protein while it multiplies. The test is meant for people known to carry the virus.
  low: Negative means no infection or a less active one. Some forms of the virus multiply without it.
  high: Positive usually means the virus is multiplying and passes on more easily. A viral load test confirms this.
  factors: It changes with the phase of the infection and with treatment.

anti_hbe:
  name: Hepatitis B e antibodies (anti-HBe)
  brief: Helps tell the phase of hepatitis B.
  about: These antibodies often appear as the body gains control over the virus.
  low: Negative is usual without an infection. With one, it can mean an earlier or more active phase.
  high: Positive often means a quieter or past infection. It does not prove that the virus is gone.
  factors: Treatment can bring them on, but vaccination does not.

anti_hcv:
  name: Hepatitis C antibodies
  brief: Screens for contact with hepatitis C.
  about: The test finds antibodies to this liver virus, not the virus itself.
  low: Negative means no sign of contact. An infection from the last few months may not show yet.
  high: A reactive result can mean a current infection, a cleared one or a false alarm. A test for the virus itself (PCR) is needed to tell.
  factors: Antibodies stay after a cure. A weak immune system can delay them.

hepatitis_a_igg:
  name: Hepatitis A IgG
  brief: Checks for protection against hepatitis A.
  about: These lasting antibodies form after vaccination or infection with this liver virus, which spreads through food and water.
  low: Negative means no sign of protection. A very new infection may not show yet.
  high: Positive usually means lasting protection from a vaccine or a past infection.
  factors: They take a few weeks to appear after a vaccine.

hepatitis_a_igm:
  name: Hepatitis A IgM
  brief: Looks for a recent hepatitis A infection.
  about: These early antibodies appear around the start of symptoms and fade within months.
  low: Negative makes a recent infection unlikely, unless the test was done very early.
  high: Positive can mean a recent infection. Without symptoms or raised liver tests it is often a false alarm and needs confirming.
  factors: A recent hepatitis A vaccine can make it positive.

hiv_screen:
  name: HIV screening test
  brief: A first-step test for HIV.
  about: It looks for antibodies to HIV, and often for a protein of the virus too.
  low: Negative means no sign of HIV. An infection from the last weeks, or up to three months with some tests, may not show yet.
  high: A reactive result is not a diagnosis, as false alarms happen, and it always needs a confirming test. If HIV is confirmed, treatment today allows a long, healthy life.
  factors: Medicines that prevent HIV can delay a positive result. Other infections or immune conditions can cause a false one.

syphilis_antibodies:
  name: Syphilis antibodies
  brief: Screens for past or present syphilis.
  about: The test finds antibodies to the bacteria that cause syphilis, a curable infection.
  low: Negative means no sign of contact. An infection from the last weeks may not show yet.
  high: A reactive result can mean a current infection, one treated long ago or a false alarm. It needs confirming tests.
  factors: The antibodies usually stay for life, even after a cure. Immune conditions can cause a false result.

rpr:
  name: RPR / VDRL (syphilis screen)
  brief: Screens for active syphilis and follows treatment.
  about: It finds antibodies that rise with syphilis, but with some other conditions too.
  low: Negative makes active syphilis unlikely, but can miss a very early or late stage.
  high: A reactive result needs a specific syphilis test to confirm it, as false alarms are fairly common.
  factors: Viral infections, recent vaccines and immune conditions can make it reactive. It falls after treatment.
  remarks:
  - flag: high
    audience: childbearing_age
    text: Pregnancy can cause a false alarm, but a quick confirming test matters most then.

rubella_igg:
  name: Rubella IgG
  brief: Checks for protection against rubella.
  about: These lasting antibodies form after vaccination or after having rubella, a viral illness with a rash.
  low: A low or negative result means protection is missing or could not be shown.
  high: A positive result usually means protection. A high number is not a sign of illness.
  factors: Levels can fade over the years, and labs use different limits.
  remarks:
  - flag: low
    audience: childbearing_age
    text: Protection matters before a pregnancy, as rubella can harm an unborn baby.

rubella_igm:
  name: Rubella IgM
  brief: Looks for a recent rubella infection.
  about: These early antibodies appear a few days after the rash and fade over weeks.
  low: Negative makes a recent infection unlikely, but can miss one in its first days.
  high: Positive can mean a recent infection or vaccine. False alarms are common where rubella is rare, so it needs confirming.
  factors: Other viruses and rheumatoid factor can trigger the test.
  remarks:
  - flag: high
    audience: childbearing_age
    text: In pregnancy, it is important to clear this up quickly.

toxoplasma_igg:
  name: Toxoplasma IgG
  brief: Checks for past contact with the toxoplasma parasite.
  about: This common parasite spreads through undercooked meat, soil and cat litter. Most people never notice it.
  low: Negative means no sign of past contact. A very new infection may not show yet.
  high: Positive usually means an old infection, which rarely causes trouble with a healthy immune system.
  factors: The antibodies stay for life. IgM and an avidity test help date the infection.

toxoplasma_igm:
  name: Toxoplasma IgM
  brief: Looks for a recent toxoplasma infection.
  about: These antibodies appear a week or two after first contact with the parasite.
  low: Negative makes a recent infection unlikely, except in its very first days.
  high: Positive can mean a recent infection, leftover antibodies or a false alarm. It needs confirming tests.
  factors: They can linger for more than a year, so they can't date an infection alone.
  remarks:
  - flag: high
    audience: childbearing_age
    text: In pregnancy, a quick check matters, as a first infection can reach the baby.

cmv_igg:
  name: Cytomegalovirus (CMV) IgG
  brief: Checks for past contact with a very common virus.
  about: Most people catch CMV at some point, often without symptoms. It then rests in the body.
  low: Negative means no sign of past contact. A very new infection may not show yet.
  high: Positive usually means an old infection. A high number does not mean the virus is active.
  factors: The antibodies stay for life. Babies can carry their mother's for months.

cmv_igm:
  name: Cytomegalovirus (CMV) IgM
  brief: Looks for recent CMV activity.
  about: These antibodies appear with a first CMV infection, and sometimes when the resting virus wakes up.
  low: Negative makes a recent infection unlikely, but can miss a very early one.
  high: Positive can mean a new or reawakened infection, or a false alarm. Further tests are needed to tell.
  factors: They can linger for months, and Epstein-Barr virus can trigger the test.
  remarks:
  - flag: high
    audience: childbearing_age
    text: In pregnancy, it is important to find out soon whether the infection is new.

ebv_vca_igg:
  name: Epstein-Barr virus VCA IgG
  brief: Checks for contact with the virus behind mono.
  about: Nearly everyone catches Epstein-Barr virus at some point. These antibodies to its shell then stay for life.
  low: Negative means no sign of contact, or a test done very early.
  high: Positive mostly means a past infection. A high number alone does not show an active one.
  factors: It is read with VCA IgM and EBNA IgG to date the infection.

ebv_vca_igm:
  name: Epstein-Barr virus VCA IgM
  brief: Looks for a recent Epstein-Barr infection.
  about: These early antibodies appear with mono (glandular fever) and fade within a few months.
  low: Negative makes a recent infection unlikely, but can miss one in its first days.
  high: Positive often means a recent infection, above all while EBNA IgG is still negative. Other tests help confirm it.
  factors: CMV and other viruses can cause a false result.

ebv_ebna_igg:
  name: Epstein-Barr virus EBNA IgG
  brief: Checks whether an Epstein-Barr infection is long past.
  about: These late antibodies appear a few months after the infection and then stay.
  low: Negative means no contact yet or a recent infection. A few people never make them.
  high: Positive means the first infection was months or years ago. This is very common.
  factors: A weakened immune system can lower them.

hsv_igg:
  name: Herpes simplex IgG
  brief: Checks for past contact with the herpes virus.
  about: This very common virus causes cold sores and similar blisters. It rests in the body, often without symptoms.
  low: Negative means no sign of contact. An infection from the last few months may not show yet.
  high: Positive means past contact, not an active outbreak, and can't tell when or where. Weak results may need confirming.
  factors: Some tests tell virus types 1 and 2 apart, and others combine them.

hsv_igm:
  name: Herpes simplex IgM
  brief: A rough test for recent herpes activity.
  about: These antibodies can appear with a first infection or a later outbreak. A swab from a fresh blister is more reliable.
  low: Negative does not rule out a new infection or an outbreak.
  high: Positive can mean recent activity, but false alarms are common. It can't prove a new infection and needs confirming.
  factors: Related viruses, such as chickenpox or Epstein-Barr, can trigger the test.

varicella_igg:
  name: Chickenpox (varicella) IgG
  brief: Checks for protection against chickenpox.
  about: These antibodies form after chickenpox or its vaccine. The same virus can later cause shingles.
  low: Negative means protection could not be shown.
  high: Positive usually means protection from chickenpox, though not from shingles.
  factors: The test can miss the lower levels that follow vaccination.
  remarks:
  - flag: low
    audience: childbearing_age
    text: Protection matters before a pregnancy, when chickenpox carries more risk.

measles_igg:
  name: Measles IgG
  brief: Checks for protection against measles.
  about: These lasting antibodies form after vaccination or after having measles.
  low: A low or negative result means protection could not be shown. Fully vaccinated people may still be protected.
  high: A positive result usually means protection, not a current illness.
  factors: Levels are often lower after a vaccine than after the illness.

borrelia_igg:
  name: Lyme (Borrelia) IgG
  brief: Checks for contact with the Lyme bacteria from ticks.
  about: These antibodies take several weeks to form after an infected tick bite.
  low: Negative makes a long-standing infection unlikely, but can miss an early one.
  high: Positive can mean a past or current infection, or a false alarm. It needs a confirming test and counts only along with symptoms.
  factors: They can stay for years after a cure, and do not protect against a new infection.

borrelia_igm:
  name: Lyme (Borrelia) IgM
  brief: Looks for an early Lyme infection.
  about: These are the first antibodies to form, a few weeks after an infected tick bite.
  low: Negative can't rule out an early infection. A spreading red rash counts even with a negative test.
  high: Positive can mean a recent infection and needs a confirming test. With long-lasting symptoms and no IgG, it is usually a false alarm.
  factors: Viruses and immune conditions can trigger the test. Early antibiotics can keep it negative.

h_pylori_igg:
  name: H. pylori IgG
  brief: Checks for contact with a common stomach germ.
  about: H. pylori can live in the stomach lining and cause irritation or ulcers. This test finds antibodies to it.
  low: Negative makes an infection unlikely, but can miss a recent one.
  high: Positive means a past or current infection. A breath or stool test shows whether the germ is still there.
  factors: Antibodies can stay for years after treatment, so they can't show whether it worked.

sars_cov2_igg:
  name: COVID-19 (SARS-CoV-2) IgG
  brief: Checks for past COVID-19 infection or vaccination.
  about: The test finds antibodies to the coronavirus. It can't tell whether you are infected now.
  low: Negative means no antibodies were found. They may have faded or not formed yet.
  high: Positive means a past infection or vaccination. No level guarantees protection.
  factors: Most vaccines raise only antibodies to the spike protein, and tests differ in what they measure.

widal_typhi_o:
  name: Widal test, S. Typhi O
  brief: Looks for antibodies to typhoid bacteria.
  about: The Widal test shows how far blood can be diluted and still react with the S. Typhi O antigen.
  low: A low titer does not rule out an infection, above all in the first week of fever.
  high: A raised titer can follow a current or past infection or a vaccination. One result is not enough to tell, and a blood culture is more reliable.
  factors: Malaria, dengue and other infections can trigger the test. Usual titers differ by region, and early antibiotics can keep it low.

widal_typhi_h:
  name: Widal test, S. Typhi H
  brief: Looks for antibodies to typhoid bacteria.
  about: The Widal test shows how far blood can be diluted and still react with the S. Typhi H antigen.
  low: A low titer does not rule out an infection, above all in the first week of fever.
  high: A raised titer can follow a current or past infection or a vaccination. One result is not enough to tell, and a blood culture is more reliable.
  factors: Malaria, dengue and other infections can trigger the test. Usual titers differ by region, and early antibiotics can keep it low.

widal_paratyphi_a:
  name: Widal test, S. Paratyphi A
  brief: Looks for antibodies to paratyphoid bacteria.
  about: The Widal test shows how far blood can be diluted and still react with the S. Paratyphi A antigen.
  low: A low titer does not rule out an infection, above all in the first week of fever.
  high: A raised titer can follow a current or past infection or a vaccination. One result is not enough to tell, and a blood culture is more reliable.
  factors: Malaria, dengue and other infections can trigger the test. Usual titers differ by region, and early antibiotics can keep it low.

widal_paratyphi_b:
  name: Widal test, S. Paratyphi B
  brief: Looks for antibodies to paratyphoid bacteria.
  about: The Widal test shows how far blood can be diluted and still react with the S. Paratyphi B antigen.
  low: A low titer does not rule out an infection, above all in the first week of fever.
  high: A raised titer can follow a current or past infection or a vaccination. One result is not enough to tell, and a blood culture is more reliable.
  factors: Malaria, dengue and other infections can trigger the test. Usual titers differ by region, and early antibiotics can keep it low.

dengue_ns1:
  name: Dengue NS1 antigen
  brief: Looks for dengue in the first days of fever.
  about: NS1 is a protein of the dengue virus. It is in the blood during about the first week of illness.
  low: Negative does not rule out dengue, above all after the first days or in a second infection.
  high: Positive usually points to a current dengue infection, which needs prompt medical follow-up.
  factors: The day of illness on which the sample was taken matters most.

dengue_igm:
  name: Dengue IgM
  brief: Looks for a recent dengue infection.
  about: These antibodies appear about five days into the illness and last for around three months.
  low: Negative does not rule out dengue in the first days of fever.
  high: Positive can mean a current or recent infection. It is read with your symptoms and other tests.
  factors: Related viruses such as Zika, and vaccines against dengue or yellow fever, can trigger the test.

dengue_igg:
  name: Dengue IgG
  brief: Shows earlier contact with the dengue virus.
  about: These antibodies form from about the second week of a first infection and last for years.
  low: Negative means no antibodies were found. They can be missing early in an infection.
  high: Positive usually reflects a past infection, and rises early in a repeat one. It does not mean protection from every type of dengue.
  factors: Related viruses such as Zika, and vaccines against dengue or yellow fever, can trigger the test.

chagas_antibodies:
  name: Chagas antibodies
  brief: Screens for Chagas disease.
  about: The test looks for antibodies to Trypanosoma cruzi, a parasite spread by insects in the Americas and from mother to baby.
  low: Negative means no antibodies were found. They take some weeks to form.
  high: Positive needs a second test of another kind before any conclusion.
  factors: Related parasites such as Leishmania can trigger the test. Babies carry their mother's antibodies for months.

malaria_parasites:
  name: Malaria smear
  brief: Looks for malaria parasites in the blood.
  about: A drop of blood is stained and searched under a microscope.
  low: One negative smear does not rule out malaria. It is often repeated while a fever lasts.
  high: Parasites in the smear point to malaria, which needs medical care the same day.
  factors: Parasite numbers rise and fall over hours, and malaria medicines can hide them.
