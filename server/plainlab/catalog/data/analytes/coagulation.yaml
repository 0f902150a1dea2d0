prothrombin_time:
  specimen: blood
  unit: s
  plausible: {low: 5, high: 200}
  group: clotting
  aliases:
    any: [PT, TP, PTZ, TPZ]
    en: [Prothrombin time, Protime, PT patient, Prothrombin time patient, Pro time]
    es: [Tiempo de protrombina, PT paciente, TP paciente, Tiempo de protrombina paciente, T. de protrombina, Tpo. de protrombina,
      Tiempo de Quick]
    de: [Prothrombinzeit, Prothrombinz., Thromboplastinzeit]
    uk: [Протромбіновий час, ПЧ, ПТЧ]
    ru: [Протромбиновое время, ПВ, ПТВ, Протромб. время]

prothrombin_activity:
  specimen: blood
  unit: '%'
  plausible: {low: 2, high: 200}
  doctor_soon: {low: 10}
  group: clotting
  aliases:
    any: [Quick, PT, TP, PTZ, TPZ]
    en: [Prothrombin activity, Prothrombin time, Prothrombin concentration]
    es: [Actividad de protrombina, Índice de Quick, Tiempo de protrombina, Tasa de protrombina, Tiempo de Quick, T. de protrombina,
      Protrombinemia, Actividad protrombínica]
    de: [Quick-Wert, Prothrombinzeit, Prothrombinz., Thromboplastinzeit, Thromboplastinzeit nach Quick, Prothrombinzeit nach Quick]
    uk: [Протромбін за Квіком, Протромбін, Протромбінова активність за Квіком, Протромбіновий час за Квіком]
    ru: [Протромбин по Квику, Протромбин, Протромбиновый индекс по Квику]

prothrombin_index:
  specimen: blood
  unit: '%'
  plausible: {low: 5, high: 200}
  group: clotting
  aliases:
    any: [PTI]
    en: [Prothrombin index]
    es: [Índice de protrombina]
    de: [Prothrombinindex]
    uk: [Протромбіновий індекс, ПТІ]
    ru: [Протромбиновый индекс, ПТИ]

inr:
  specimen: blood
  plausible: {low: 0.5, high: 20}
  doctor_soon: {high: 4.5}
  critical: {high: 5}
  has_near_bound_margin: false
  group: clotting
  aliases:
    any: [INR, PT INR, RIN]
    en: [International normalized ratio, International normalised ratio, Int. normalised ratio]
    es: [Razón internacional normalizada]
    de: [INR-Wert]
    uk: [Міжнародне нормалізоване відношення, МНВ, МНС]
    ru: [Международное нормализованное отношение, МНО]

aptt:
  specimen: blood
  unit: s
  plausible: {low: 10, high: 300}
  doctor_soon: {high_multiple: 2}
  group: clotting
  aliases:
    any: [aPTT, PTT, TTPa, TPT, KPTT, TTPK, TTP, PTTK, TPTa, aPTZ]
    en: [Activated partial thromboplastin time, Partial thromboplastin time, aPTT patient, PTT patient, PTT activated,
      Partial thromboplastin time with kaolin]
    es: [Tiempo de tromboplastina parcial activada, Tiempo de tromboplastina parcial, Tiempo de cefalina, Tiempo parcial de tromboplastina,
      Tiempo parcial de tromboplastina activada, PTT paciente, TPT paciente, TTPa paciente, T. tromboplastina parcial,
      T. tromboplastina parcial activada, T. de cefalina, Tiempo de cefalina activada, Tiempo de cefalina caolín, Tiempo de tromboplastina]
    de: [Aktivierte partielle Thromboplastinzeit, Partielle Thromboplastinzeit, Akt. part. Thromboplastinzeit, Part. Thromboplastinzeit]
    uk: [Активований частковий тромбопластиновий час, АЧТЧ, Активований парціальний тромбопластиновий час, АПТЧ]
    ru: [Активированное частичное тромбопластиновое время, АЧТВ, АПТВ, Активированное парциальное тромбопластиновое время]

aptt_ratio:
  specimen: blood
  plausible: {low: 0.3, high: 10}
  doctor_soon: {high: 3}
  has_near_bound_margin: false
  group: clotting
  aliases:
    any: [aPTT ratio, APTR]
    en: [PTT ratio]
    es: [Ratio TTPa, Ratio de cefalina]
    de: [aPTT-Ratio]
    uk: [Індекс АЧТЧ]
    ru: [Индекс АЧТВ]

thrombin_time:
  specimen: blood
  unit: s
  plausible: {low: 5, high: 300}
  group: clotting
  aliases:
    any: [TT, TZ]
    en: [Thrombin time]
    es: [Tiempo de trombina, T. de trombina]
    de: [Thrombinzeit, Plasmathrombinzeit]
    uk: [Тромбіновий час, ТЧ]
    ru: [Тромбиновое время, ТВ]

fibrinogen:
  specimen: blood
  unit: g/L
  plausible: {low: 0.1, high: 16}
  doctor_soon: {low: 1}
  is_raised_in_pregnancy: true
  group: clotting
  aliases:
    any: [FIB, FIBR]
    en: [Fibrinogen, Factor I]
    es: [Fibrinógeno, Fibrinógeno derivado, Fibrinógeno funcional, Fibrinogenemia]
    de: [Fibrinogen, Fibrinogen nach Clauss, Fibrinogen abgeleitet]
    uk: [Фібриноген]
    ru: [Фибриноген, Фибриноген А]

d_dimer:
  specimen: blood
  unit: mg/L
  needs_unit_qualifier: true
  plausible: {low: 0, high: 200}
  doctor_soon: {high_multiple: 2}
  is_normally_negative: true
  group: clotting
  aliases:
    any: [DDimer, D-dimer FEU, D-dimer DDU, D-dimer hs]
    en: [D-dimer]
    es: [Dímero D]
    de: [D-Dimere]
    uk: [D-димер]
    ru: [Д-димер]

antithrombin:
  specimen: blood
  unit: '%'
  other_units: [mg/dL]
  plausible: {low: 5, high: 200}
  group: clotting
  aliases:
    any: [AT III, AT3]
    en: [Antithrombin, Antithrombin III, Antithrombin activity]
    es: [Antitrombina III]
    de: [AT III Aktivität, Antithrombin-Aktivität]
    uk: [Антитромбін III]
    ru: [Антитромбин III, Антитромбин]

protein_c:
  specimen: blood
  unit: '%'
  other_units: [IU/mL]
  plausible: {low: 0, high: 300}
  group: clotting
  aliases:
    en: [Protein C, Protein C activity]
    es: [Proteína C funcional, Proteína C de la coagulación]
    de: [Protein C Aktivität]
    uk: [Протеїн C]
    ru: [Протеин C]

protein_s:
  specimen: blood
  unit: '%'
  other_units: [IU/mL]
  plausible: {low: 0, high: 300}
  group: clotting
  aliases:
    en: [Protein S, Protein S activity]
    es: [Proteína S funcional]
    de: [Protein S Aktivität]
    uk: [Протеїн S]
    ru: [Протеин S]

factor_vii:
  specimen: blood
  unit: '%'
  equivalents: [{unit: IU/dL, factor: 1}]
  plausible: {low: 0, high: 500}
  group: clotting
  aliases:
    any: [FVII]
    en: [Factor VII, Factor VII activity]
    es: [Factor VII]
    de: [Faktor VII Aktivität, Faktor VII Akt.]
    uk: [Фактор VII]
    ru: [Фактор VII]

factor_viii:
  specimen: blood
  unit: '%'
  equivalents: [{unit: IU/dL, factor: 1}]
  plausible: {low: 0, high: 800}
  doctor_soon: {low: 10}
  group: clotting
  aliases:
    any: [FVIII]
    en: [Factor VIII, Factor VIII activity]
    es: [Factor VIII]
    de: [Faktor VIII Aktivität, Faktor VIII Akt.]
    uk: [Фактор VIII]
    ru: [Фактор VIII]

factor_ix:
  specimen: blood
  unit: '%'
  equivalents: [{unit: IU/dL, factor: 1}]
  plausible: {low: 0, high: 500}
  doctor_soon: {low: 10}
  group: clotting
  aliases:
    any: [FIX]
    en: [Factor IX, Factor IX activity]
    es: [Factor IX]
    de: [Faktor IX Aktivität, Faktor IX Akt.]
    uk: [Фактор IX]
    ru: [Фактор IX]

von_willebrand_antigen:
  specimen: blood
  unit: '%'
  equivalents: [{unit: IU/dL, factor: 1}]
  plausible: {low: 0, high: 1000}
  group: clotting
  aliases:
    any: [vWF Ag, vWF antigen]
    en: [Von Willebrand factor antigen, Von Willebrand factor]
    es: [Antígeno del factor von Willebrand]
    de: [Von-Willebrand-Faktor-Antigen]
    uk: [Фактор Віллебранда]
    ru: [Фактор Виллебранда, Антиген фактора Виллебранда]

lupus_anticoagulant:
  specimen: blood
  other_units: [s]
  has_near_bound_margin: false
  is_normally_negative: true
  group: antiphospholipid
  aliases:
    any: [dRVVT]
    en: [Lupus anticoagulant]
    es: [Anticoagulante lúpico]
    de: [Lupus-Antikoagulans]
    uk: [Вовчаковий антикоагулянт]
    ru: [Волчаночный антикоагулянт]

bleeding_time:
  specimen: blood
  unit: min
  plausible: {low: 0.2, high: 40}
  group: clotting
  aliases:
    any: [BT]
    en: [Bleeding time]
    es: [Tiempo de sangría, Tiempo de sangrado, T. de sangría, Tiempo de hemorragia]
    de: [Blutungszeit]
    uk: [Тривалість кровотечі, Час кровотечі]
    ru: [Время кровотечения, Длительность кровотечения, Длительность кровотечения по Дуке, Время кровотечения по Дуке]

clotting_time:
  specimen: blood
  unit: min
  plausible: {low: 0.5, high: 60}
  group: clotting
  aliases:
    en: [Clotting time, Coagulation time]
    es: [Tiempo de coagulación, T. de coagulación]
    de: [Gerinnungszeit]
    uk: [Час згортання, Час зсідання крові, Час згортання крові за Лі-Уайтом]
    ru: [Время свертывания, Время свертывания по Сухареву, Время свертываемости, ВСК]

von_willebrand_activity:
  specimen: blood
  unit: '%'
  plausible: {low: 0, high: 1000}
  group: clotting
  aliases:
    any: [vWF activity, vWF RCo]
    en: [Von Willebrand factor activity, Ristocetin cofactor]
    es: [Actividad del factor von Willebrand, Cofactor de ristocetina]
    de: [Von-Willebrand-Faktor-Aktivität, Ristocetin-Kofaktor]
    uk: [Активність фактора Віллебранда]
    ru: [Активность фактора Виллебранда]
