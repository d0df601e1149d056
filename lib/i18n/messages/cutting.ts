import type { Messages } from '../languages';

export const cutting = {
  offcutTaken: {
    en: 'An offcut in this plan is no longer free. Nothing was saved; check the new plan.',
    nl: 'Een reststuk in dit plan is niet meer vrij. Er is niets opgeslagen; bekijk het nieuwe plan.',
    de: 'Ein Reststück in diesem Plan ist nicht mehr frei. Nichts wurde gespeichert; prüfen Sie den neuen Plan.',
    fr: 'Une chute de ce plan n’est plus disponible. Rien n’a été enregistré ; vérifiez le nouveau plan.',
    es: 'Un retal de este plan ya no está libre. No se ha guardado nada; revise el nuevo plan.',
  },
  planOutdated: {
    en: 'The plan has changed in the meantime. Nothing was saved; check it and try again.',
    nl: 'Het plan is intussen gewijzigd. Er is niets opgeslagen; controleer het en probeer opnieuw.',
    de: 'Der Plan hat sich inzwischen geändert. Nichts wurde gespeichert; prüfen Sie ihn und versuchen Sie es erneut.',
    fr: 'Le plan a changé entre-temps. Rien n’a été enregistré ; vérifiez-le et réessayez.',
    es: 'El plan ha cambiado entretanto. No se ha guardado nada; revíselo e inténtelo de nuevo.',
  },
  tooLarge: {
    en: 'A plan holds at most {{maxPieceCount}} pieces, and {{maxLinesPerProfile}} lines per profile. Split the project.',
    nl: 'Een plan bevat hoogstens {{maxPieceCount}} stuks en {{maxLinesPerProfile}} regels per profiel. Splits het project.',
    de: 'Ein Plan fasst höchstens {{maxPieceCount}} Teile und {{maxLinesPerProfile}} Zeilen je Profil. Teilen Sie das Projekt auf.',
    fr: 'Un plan contient au plus {{maxPieceCount}} pièces et {{maxLinesPerProfile}} lignes par profilé. Scindez le projet.',
    es: 'Un plan admite como máximo {{maxPieceCount}} piezas y {{maxLinesPerProfile}} líneas por perfil. Divida el proyecto.',
  },
} satisfies Messages;
