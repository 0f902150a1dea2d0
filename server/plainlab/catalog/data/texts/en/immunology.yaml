iga:
  name: Immunoglobulin A (IgA)
  brief: Antibodies that guard the gut and airways.
  about: IgA protects the moist linings of the body. This test measures the total amount in blood.
  low: A low level is often inborn and causes no trouble, though some people get more infections. It can make a celiac test falsely negative.
  high: A high level often goes with lasting inflammation or liver conditions, and rarely with a blood cell disorder.
  factors: It builds up through childhood. Some seizure and immune medicines lower it.

igg:
  name: Immunoglobulin G (IgG)
  brief: The main antibodies in your blood.
  about: IgG holds the body's memory of past infections and vaccines.
  low: A low level can relate to medicines, protein loss or making fewer antibodies, and can mean more infections.
  high: A high level often goes with lasting infection, inflammation or liver conditions, and less often with a blood cell disorder.
  factors: Steroids lower it and antibody infusions raise it. It dips naturally in young babies.

igm:
  name: Immunoglobulin M (IgM)
  brief: The first antibodies to answer an infection.
  about: The body makes IgM early on, before longer-lasting antibodies take over.
  low: A slightly low level is common and often harmless. A very low one can go with frequent infections.
  high: A high level often follows a recent infection. If it lasts, it can relate to the liver, inflammation or a blood cell disorder.
  factors: Age and medicines that calm the immune system affect it.

ige:
  name: Total IgE
  brief: Antibodies involved in allergies.
  about: IgE reacts to things like pollen, foods and parasites. The total does not show what you react to.
  low: A low level is usual, but does not rule out an allergy.
  high: A high level often goes with hay fever, eczema or asthma, and sometimes with parasites. It does not show how severe an allergy is.
  factors: It varies with age and pollen season, and runs high in some healthy people.

complement_c3:
  name: Complement C3
  brief: A protein that helps antibodies fight germs.
  about: C3 is the central part of complement, a chain of defense proteins made by the liver.
  low: A low level can mean it is being used up, as in some immune or kidney conditions, or that the liver makes less.
  high: A high level mostly reflects inflammation and says little alone.
  factors: Recent infections and extra weight affect it.

complement_c4:
  name: Complement C4
  brief: A defense protein that antibodies switch on.
  about: C4 acts early in the complement chain, which clears germs. It is read together with C3.
  low: A low level can be a harmless inherited trait. It can also go with lupus or a rare cause of swelling attacks.
  high: A high level usually just reflects inflammation.
  factors: Genes set the usual level, and liver conditions can lower it.

rheumatoid_factor:
  name: Rheumatoid factor
  brief: An antibody linked with joint inflammation.
  about: It is an antibody aimed at the body's own antibodies. It helps look into swollen or stiff joints.
  low: A low or negative result is usual, but does not rule out arthritis.
  high: A high level can go with rheumatoid arthritis or other immune conditions, but is also found in healthy people.
  factors: Infections, above all long-lasting ones like hepatitis C, can raise it.
  remarks:
  - flag: high
    audience: older_adult
    text: A mild rise without illness becomes more common with age.

anti_ccp:
  name: Anti-CCP antibodies
  brief: Antibodies closely linked with rheumatoid arthritis.
  about: They target slightly changed proteins in the joints, and are more specific than rheumatoid factor.
  low: Negative is usual, though some people with rheumatoid arthritis never have them.
  high: Positive makes rheumatoid arthritis more likely when joints are swollen. It can appear without symptoms and is not a diagnosis alone.
  factors: The level changes little with symptoms, and labs use different scales.

ana:
  name: Antinuclear antibodies (ANA)
  brief: Screens for antibodies against your own cells.
  about: ANA target the center of the body's cells. The test is a first step when an autoimmune condition is in question.
  low: Negative is usual and makes lupus unlikely.
  high: Many healthy people have a weak positive result. A strong one with symptoms can relate to lupus or a similar condition.
  factors: Recent infections and some medicines can make it positive.
  remarks:
  - flag: high
    audience: older_adult
    text: A positive result without illness is more common in later life.

anti_dsdna:
  name: Anti-dsDNA antibodies
  brief: Antibodies used to check for and follow lupus.
  about: They target the body's own DNA, and are usually tested after a positive ANA.
  low: Negative is usual, but does not fully rule out lupus.
  high: A clear rise can relate to lupus and how active it is. A weak one without symptoms is often a false alarm.
  factors: Methods differ a lot, and some immune medicines can bring them on.

anti_ssa:
  name: Anti-SSA (Ro) antibodies
  brief: Antibodies linked with dry eyes and mouth.
  about: They target a protein in the body's own cells, and help look into dryness, rashes and joint pain.
  low: Negative is usual, though it can't fully rule out Sjögren's disease.
  high: Positive can relate to Sjögren's disease or lupus. Some people have them with no illness.
  factors: They tend to stay for years and do not track symptoms.
  remarks:
  - flag: high
    audience: childbearing_age
    text: They matter in pregnancy, because in rare cases they affect the baby's heartbeat.

anti_ssb:
  name: Anti-SSB (La) antibodies
  brief: Antibodies that are read together with anti-SSA.
  about: They target a protein in the body's own cells and seldom appear alone.
  low: Negative is usual, also in many people with Sjögren's disease.
  high: Along with anti-SSA, they can relate to Sjögren's disease or lupus. On their own they often mean little.
  factors: Weak results can differ from one method to another.

anca:
  name: ANCA
  brief: Antibodies linked with inflamed small blood vessels.
  about: ANCA target a type of white blood cell. Follow-up tests called PR3 and MPO show which kind they are.
  low: Negative is usual, but can't fully rule out inflamed vessels.
  high: Positive can relate to inflamed vessels, or to bowel or liver inflammation. It is weighed with symptoms and further tests.
  factors: Infections and some thyroid or blood pressure medicines can make it positive.

anti_mitochondrial_antibodies:
  name: Antimitochondrial antibodies (AMA)
  brief: Antibodies linked with the liver's small bile ducts.
  about: They target the parts of cells that make energy, and help explain raised liver tests.
  low: Negative is usual and makes an immune cause in the small bile ducts less likely.
  high: Positive with raised liver tests can point to slow inflammation of the bile ducts. Some people have them and stay well.
  factors: The level does not show how the liver is doing, and weak results can fade.

cardiolipin_igg:
  name: Cardiolipin antibodies IgG
  brief: Antibodies that can make clots more likely.
  about: They bind to a fatty part of cell membranes. Despite the name, this is not a heart test.
  low: Negative is the usual finding.
  high: A weak positive is often temporary. A clear one that is still there months later can go with a tendency to clot.
  factors: Infections and some medicines can bring them on for a while.
  remarks:
  - flag: high
    audience: childbearing_age
    text: A lasting positive result matters when planning a pregnancy.

cardiolipin_igm:
  name: Cardiolipin antibodies IgM
  brief: An early type of clot-related antibody.
  about: This is one of several tests for an immune cause of clots. It carries less weight than the IgG type.
  low: Negative is the usual finding.
  high: Positive often follows an infection and then fades. It matters mainly if it is high and still there months later.
  factors: Rheumatoid factor can cause a false result.

beta2_glycoprotein_igg:
  name: Beta-2 glycoprotein antibodies IgG
  brief: Antibodies against a protein that helps control clotting.
  about: They are read with cardiolipin antibodies and lupus anticoagulant to look for an immune cause of clots.
  low: Negative is the usual finding.
  high: A positive result that lasts for months can mean a higher chance of clots, above all if the other two tests are positive too.
  factors: An infection can raise them briefly, and labs use different scales.

beta2_glycoprotein_igm:
  name: Beta-2 glycoprotein antibodies IgM
  brief: One of several tests for clot-related antibodies.
  about: These early-type antibodies target a blood protein that helps keep clotting in balance.
  low: Negative is the usual finding.
  high: A positive result alone is only weakly linked with clots. It counts more if it lasts and related tests are positive.
  factors: Recent infections and rheumatoid factor can raise the reading.

ttg_iga:
  name: Tissue transglutaminase IgA
  brief: The main blood test for celiac disease.
  about: These antibodies form when the gut reacts to gluten, a protein in wheat, barley and rye.
  low: Negative makes celiac disease unlikely, as long as you eat gluten and your total IgA is normal.
  high: Positive can point to celiac disease, more so when it is very high. It needs confirming.
  factors: A gluten-free diet lowers it and can hide the condition in later tests.

ttg_igg:
  name: Tissue transglutaminase IgG
  brief: A celiac test for people with low IgA.
  about: It looks for a reaction to gluten when the body makes too little IgA for the usual test.
  low: Negative is usual, but can't rule out celiac disease alone.
  high: With low total IgA, a positive result can point to celiac disease and needs confirming. With normal IgA it often means little.
  factors: It falls slowly when gluten is left out of the diet.

gliadin_iga:
  name: Gliadin antibodies IgA
  brief: Antibodies against a part of gluten.
  about: Gliadin is part of the gluten in wheat. This test adds to the main celiac test, transglutaminase IgA.
  low: Negative is usual, but can miss celiac disease, above all when total IgA is low.
  high: Positive can go with celiac disease, but on its own it is often a false alarm.
  factors: Eating little gluten lowers it. Newer tests, marked deamidated or DGP, are more exact.

gliadin_igg:
  name: Gliadin antibodies IgG
  brief: An extra test for a reaction to gluten.
  about: It helps look for celiac disease when total IgA is low. It is not a test for wheat allergy.
  low: Negative is usual, and is only reliable while gluten is being eaten.
  high: Positive can go with celiac disease, but is also found in healthy people. It needs confirming.
  factors: Older versions of the test give more false alarms than those marked deamidated or DGP.

hla_b27:
  name: HLA-B27
  brief: An inherited trait linked with back inflammation.
  about: HLA-B27 is a marker on cells that some people are born with. It helps look into lasting back, joint or eye inflammation.
  low: Negative makes these conditions less likely, but does not rule them out.
  high: Positive means a higher chance of them, not an illness. Most people with the trait never get one.
  factors: It stays the same for life, and how common it is depends on ancestry.

cd3_percent:
  name: T cells (CD3), %
  brief: The share of T cells among your lymphocytes.
  about: T cells are white blood cells that direct defenses and fight viruses.
  low: A low share can follow an infection or medicines, or just reflect more of the other lymphocytes.
  high: A high share often goes with a viral infection and rarely matters alone.
  factors: It shifts when other cell types change, so the count says more.

cd3_count:
  name: T cells (CD3), count
  brief: The number of T cells in your blood.
  about: This counts all T cells, both those that direct defenses and those that destroy infected cells.
  low: A low count is often brief during illness. If it lasts, it can relate to medicines or a weaker immune system.
  high: A high count mostly goes with an infection, and rarely with a blood cell disorder.
  factors: Steroids lower it, and young children naturally have more.

cd4_percent:
  name: Helper T cells (CD4), %
  brief: The share of lymphocytes that direct your defenses.
  about: Helper T cells tell other immune cells what to do.
  low: A low share can go with viral infections, immune medicines or a weaker immune system. It is not a test for HIV.
  high: A high share usually means little alone.
  factors: It varies less from day to day than the count.

cd4_count:
  name: Helper T cells (CD4), count
  brief: A measure of your immune system's strength.
  about: It counts the cells that direct the immune response. It is often used to follow HIV or treatment that lowers defenses.
  low: A low count can come from acute illness, medicines or infections such as HIV, but can't show the cause. A very low one raises the risk of infections.
  high: A high count is usually no concern.
  factors: Time of day, exercise and steroids shift it, so the trend says most.

cd8_percent:
  name: Killer T cells (CD8), %
  brief: The share of lymphocytes that destroy infected cells.
  about: Killer T cells find and remove cells that hold a virus.
  low: A low share often just mirrors a higher share of helper cells.
  high: A high share often goes with a recent or lasting viral infection, or with fewer helper cells.
  factors: Past infection with the common virus CMV can keep it higher.

cd8_count:
  name: Killer T cells (CD8), count
  brief: The number of cells that destroy infected cells.
  about: These T cells multiply when the body fights a virus. They are read together with helper cells.
  low: A low count can follow acute illness or immune medicines, and often means little alone.
  high: A high count mostly shows the body responding to a virus.
  factors: Exercise raises it briefly, and it can stay up for weeks after mono.

cd4_cd8_ratio:
  name: CD4/CD8 ratio
  brief: Shows the balance between two kinds of T cells.
  about: It compares helper T cells with the T cells that destroy infected cells.
  low: A low ratio often goes with a recent or lasting viral infection, and is seen in some healthy people.
  high: A high ratio usually means little, and sometimes goes with inflammation.
  factors: Either cell type can shift it, so both counts are read with it.

cd19_percent:
  name: B cells (CD19), %
  brief: The share of lymphocytes that make antibodies.
  about: B cells are white blood cells that grow into antibody makers.
  low: A low share often comes from medicines that target B cells, and rarely from an inborn immune weakness.
  high: A high share can follow an infection. A large, lasting rise can relate to a blood cell disorder.
  factors: Children naturally have more. Rituximab and similar medicines remove them for months.

nk_cells_percent:
  name: Natural killer (NK) cells, %
  brief: The share of your fast-acting defense cells.
  about: NK cells destroy infected or changed cells without having met them before.
  low: A slightly low share is common and usually means little. A lasting, very low one can go with frequent viral infections.
  high: A high share often follows exercise, stress or a virus.
  factors: It can swing within minutes, and an old sample can distort it.

kappa_free_light_chains:
  name: Kappa free light chains
  brief: Spare pieces left over from making antibodies.
  about: Antibody-making cells release two kinds of light chain, kappa and lambda. Their ratio says more than either one.
  low: A low level can follow treatment that slows these cells, and often means little.
  high: When lambda is high too, the cause is mostly inflammation or weaker kidneys. Kappa rising alone can mean one group of cells is overactive.
  factors: Kidney function affects it strongly, and methods differ between labs.

lambda_free_light_chains:
  name: Lambda free light chains
  brief: One of two kinds of spare antibody pieces.
  about: Lambda chains come from antibody-making cells in the bone marrow. They are read together with kappa chains.
  low: A low level rarely matters alone, and can go with making fewer antibodies.
  high: A rise along with kappa mostly reflects inflammation or weaker kidneys. Lambda rising alone can point to one overactive group of cells.
  factors: Infections raise it for a while, and the kidneys set how fast it is cleared.

kappa_lambda_ratio:
  name: Kappa/lambda ratio
  brief: Shows whether antibody-making cells are in balance.
  about: It compares two kinds of spare antibody pieces. A clear shift can mean one group of cells makes more than its share.
  low: A low ratio means extra lambda. This can be a harmless change that is only watched, or a bone marrow condition.
  high: A slightly high ratio is common with weaker kidneys or inflammation. A much higher one can relate to a bone marrow condition.
  factors: Kidney function and the lab's method shift the expected range.

tryptase:
  name: Tryptase
  brief: Released by cells that drive allergic reactions.
  about: Tryptase comes from mast cells, which cause itching and swelling in an allergy.
  low: A low level is usual, but does not rule out an allergic reaction.
  high: It rises for a few hours after a strong allergic reaction. A lasting rise is often an inherited trait, and sometimes means extra mast cells.
  factors: Time since a reaction matters most. Weaker kidneys also raise it.

eosinophil_cationic_protein:
  name: Eosinophil cationic protein (ECP)
  brief: Shows how active allergy-related white cells are.
  about: Eosinophils, a type of white blood cell, release this protein when they are switched on.
  low: A low level is usual, but does not rule out an allergy.
  high: A high level often goes with active asthma, eczema or hay fever, and sometimes with parasites. It can't show the trigger.
  factors: Steroids lower it. It rises if the sample stands too long or too warm.
