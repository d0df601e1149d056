import type { Messages } from '../languages';

export const lists = {
  tooLarge: {
    en: 'This list is larger than {{max}} MB. Split it, or save only the cut list as a new file.',
    nl: 'Deze lijst is groter dan {{max}} MB. Splits hem, of sla alleen de zaaglijst op als nieuw bestand.',
    de: 'Diese Liste ist größer als {{max}} MB. Teilen Sie sie auf oder speichern Sie nur die Zuschnittliste als neue Datei.',
    fr: 'Cette liste dépasse {{max}} Mo. Scindez-la, ou enregistrez seulement la liste de débit dans un nouveau fichier.',
    es: 'Esta lista ocupa más de {{max}} MB. Divídala o guarde solo la lista de corte en un archivo nuevo.',
  },
  tooManyLines: {
    en: 'This list has more than {{max}} lines. Split it and import each part.',
    nl: 'Deze lijst heeft meer dan {{max}} regels. Splits hem en importeer elk deel.',
    de: 'Diese Liste hat mehr als {{max}} Zeilen. Teilen Sie sie auf und importieren Sie jeden Teil.',
    fr: 'Cette liste compte plus de {{max}} lignes. Scindez-la et importez chaque partie.',
    es: 'Esta lista tiene más de {{max}} líneas. Divídala e importe cada parte.',
  },
} satisfies Messages;
