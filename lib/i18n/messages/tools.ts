import type { Messages } from '../languages';

export const mitre = {
  title: { en: 'Mitre', nl: 'Verstek', de: 'Gehrung', fr: 'Onglet', es: 'Inglete' },
  description: {
    en: 'Saw angles and lengths for frames and bends',
    nl: 'Zaaghoeken en lengtes voor kaders en knikken',
    de: 'Sägewinkel und Längen für Rahmen und Knicke',
    fr: 'Angles et longueurs pour cadres et coudes',
    es: 'Ángulos y longitudes para marcos y quiebros',
  },
} satisfies Messages;

export const compound = {
  title: {
    en: 'Slope and turn',
    nl: 'Helling en bocht',
    de: 'Neigung und Ecke',
    fr: 'Pente et virage',
    es: 'Pendiente y giro',
  },
  description: {
    en: 'Compound mitres, for saw or grinder',
    nl: 'Samengesteld verstek, voor zaag of slijper',
    de: 'Schifterschnitte für Säge oder Winkelschleifer',
    fr: 'Coupes composées, à la scie ou à la meuleuse',
    es: 'Ingletes compuestos, con sierra o amoladora',
  },
} satisfies Messages;

export const spacing = {
  title: { en: 'Spacing', nl: 'Verdeling', de: 'Stabteilung', fr: 'Répartition', es: 'Reparto' },
  description: {
    en: 'Balusters at equal gaps, with a set-out list',
    nl: 'Spijlen op gelijke afstand, met aftekenlijst',
    de: 'Füllstäbe in gleichem Abstand, mit Anreißliste',
    fr: 'Barreaux à vides égaux, avec liste de traçage',
    es: 'Barrotes a igual separación, con lista de trazado',
  },
} satisfies Messages;

export const bending = {
  title: { en: 'Bending plate', nl: 'Plaat zetten', de: 'Blech kanten', fr: 'Pliage de tôle', es: 'Plegado de chapa' },
  description: {
    en: 'Flat length and bend lines',
    nl: 'Uitslaglengte en zetlijnen',
    de: 'Gestreckte Länge und Biegelinien',
    fr: 'Longueur développée et lignes de pli',
    es: 'Longitud desarrollada y líneas de plegado',
  },
} satisfies Messages;

export const tube = {
  title: { en: 'Tube on tube', nl: 'Buis op buis', de: 'Rohr an Rohr', fr: 'Tube sur tube', es: 'Tubo con tubo' },
  description: {
    en: 'A full-size fishmouth template to print',
    nl: 'Sjabloon op ware grootte voor een zadelsnede',
    de: 'Schablone 1:1 für die Rohrausklinkung',
    fr: 'Gabarit de gueule de loup à l’échelle 1:1',
    es: 'Plantilla de boca de pez a tamaño real',
  },
} satisfies Messages;
