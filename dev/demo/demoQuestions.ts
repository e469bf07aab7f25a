import type { QuestionCreate } from '@/api/schema';

/** Sample content, not a vetted safety checklist. The German texts are model-translated. */
export const DEMO_QUESTIONS = {
  tyres: {
    category: 'tyres',
    mandatory: true,
    okAnswer: 'yes',
    onNotOk: 'photo',
    texts: {
      en: 'Are the tyres free of cuts and missing chunks?',
      de: 'Sind die Reifen frei von Schnitten und Ausbrüchen?',
    },
  },
  wheelNuts: {
    category: 'tyres',
    mandatory: true,
    okAnswer: 'no',
    onNotOk: 'shutdown',
    texts: {
      en: 'Is any wheel nut loose or missing?',
      de: 'Ist eine Radmutter locker oder fehlt eine?',
    },
  },
  forks: {
    category: 'forks',
    mandatory: true,
    okAnswer: 'no',
    onNotOk: 'shutdown',
    texts: {
      en: 'Is either fork cracked or bent?',
      de: 'Ist eine Gabelzinke gerissen oder verbogen?',
    },
  },
  chains: {
    category: 'mast',
    mandatory: true,
    okAnswer: 'yes',
    onNotOk: 'shutdown',
    texts: {
      en: 'Are the lift chains undamaged and evenly tensioned?',
      de: 'Sind die Hubketten unbeschädigt und gleichmäßig gespannt?',
    },
  },
  mast: {
    category: 'mast',
    mandatory: true,
    okAnswer: 'yes',
    onNotOk: 'photo',
    texts: {
      en: 'Does the mast lift, lower and tilt smoothly?',
      de: 'Hebt, senkt und neigt sich der Mast ruckfrei?',
    },
  },
  reach: {
    category: 'mast',
    mandatory: true,
    okAnswer: 'yes',
    onNotOk: 'photo',
    texts: {
      en: 'Does the mast reach out and retract without sticking?',
      de: 'Fährt der Schubmast aus und ein, ohne zu klemmen?',
    },
  },
  oilLeak: {
    category: 'hydraulics',
    mandatory: true,
    okAnswer: 'no',
    onNotOk: 'shutdown',
    texts: {
      en: 'Can you see oil on the mast, the hoses or the floor?',
      de: 'Ist Öl am Mast, an den Schläuchen oder auf dem Boden zu sehen?',
    },
  },
  overheadGuard: {
    category: 'structure',
    mandatory: true,
    okAnswer: 'yes',
    onNotOk: 'shutdown',
    texts: {
      en: 'Is the overhead guard secure and free of cracks?',
      de: 'Sitzt das Fahrerschutzdach fest und ist es frei von Rissen?',
    },
  },
  bodywork: {
    category: 'bodywork',
    mandatory: false,
    okAnswer: 'no',
    onNotOk: 'photo',
    texts: { en: 'Are there any new dents or scrapes?', de: 'Gibt es neue Dellen oder Schrammen?' },
  },
  battery: {
    category: 'battery',
    mandatory: true,
    okAnswer: 'yes',
    onNotOk: 'shutdown',
    texts: {
      en: 'Is the battery locked in place, with its cables and plug intact?',
      de: 'Ist die Batterie verriegelt und sind Kabel und Stecker intakt?',
    },
  },
  gas: {
    category: 'fuel',
    mandatory: true,
    okAnswer: 'no',
    onNotOk: 'shutdown',
    texts: {
      en: 'Can you smell gas near the cylinder or its hose?',
      de: 'Riecht es an der Flasche oder am Schlauch nach Gas?',
    },
  },
  fluids: {
    category: 'fluids',
    mandatory: true,
    okAnswer: 'yes',
    onNotOk: 'photo',
    texts: {
      en: 'Are the engine oil and coolant between their marks?',
      de: 'Stehen Motoröl und Kühlmittel zwischen den Markierungen?',
    },
  },
  seatBelt: {
    category: 'safety',
    mandatory: true,
    okAnswer: 'yes',
    onNotOk: 'shutdown',
    texts: {
      en: 'Does the seat belt latch and hold when you tug it?',
      de: 'Rastet der Sicherheitsgurt ein und hält er bei einem Ruck?',
    },
  },
  horn: {
    category: 'safety',
    mandatory: true,
    okAnswer: 'yes',
    onNotOk: 'shutdown',
    texts: { en: 'Does the horn sound?', de: 'Funktioniert die Hupe?' },
  },
  lights: {
    category: 'lights',
    mandatory: false,
    okAnswer: 'yes',
    onNotOk: 'photo',
    texts: { en: 'Do all the work lights come on?', de: 'Leuchten alle Arbeitsscheinwerfer?' },
  },
  blueSpot: {
    category: 'lights',
    mandatory: false,
    okAnswer: 'yes',
    onNotOk: 'photo',
    texts: { en: 'Is the blue warning spot visible on the floor?' },
  },
  emergencyStop: {
    category: 'controls',
    mandatory: true,
    okAnswer: 'yes',
    onNotOk: 'shutdown',
    texts: {
      en: 'Does the emergency stop cut the power?',
      de: 'Schaltet der Not-Aus den Strom ab?',
    },
  },
  steering: {
    category: 'steering',
    mandatory: true,
    okAnswer: 'no',
    onNotOk: 'shutdown',
    texts: {
      en: 'Does the steering feel loose or stiff?',
      de: 'Hat die Lenkung zu viel Spiel oder ist sie schwergängig?',
    },
  },
  brakes: {
    category: 'brakes',
    mandatory: true,
    okAnswer: 'yes',
    onNotOk: 'shutdown',
    texts: {
      en: 'Do the foot brake and the parking brake feel firm?',
      de: 'Haben Fußbremse und Feststellbremse einen festen Druckpunkt?',
    },
  },
  ice: {
    category: 'Cold store',
    mandatory: false,
    okAnswer: 'no',
    onNotOk: 'photo',
    texts: {
      en: 'Is there ice on the step or the pedals?',
      de: 'Ist Eis auf der Trittstufe oder den Pedalen?',
    },
  },
} satisfies Record<string, QuestionCreate>;

export type QuestionKey = keyof typeof DEMO_QUESTIONS;
