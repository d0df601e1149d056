import type { Messages } from '../languages';

export const sharing = {
  madeWith: {
    en: 'Made with Stalo',
    nl: 'Gemaakt met Stalo',
    de: 'Erstellt mit Stalo',
    fr: 'Créé avec Stalo',
    es: 'Hecho con Stalo',
  },
  sharePdf: {
    en: 'Share as PDF',
    nl: 'Delen als pdf',
    de: 'Als PDF teilen',
    fr: 'Partager en PDF',
    es: 'Compartir en PDF',
  },
  print: { en: 'Print', nl: 'Afdrukken', de: 'Drucken', fr: 'Imprimer', es: 'Imprimir' },
  pdfFailed: {
    en: 'The PDF could not be made. Nothing is lost; try again.',
    nl: 'De pdf kon niet worden gemaakt. Er is niets verloren; probeer het opnieuw.',
    de: 'Das PDF konnte nicht erstellt werden. Nichts ist verloren; versuchen Sie es erneut.',
    fr: 'Le PDF n’a pas pu être créé. Rien n’est perdu ; réessayez.',
    es: 'No se ha podido crear el PDF. No se ha perdido nada; vuelva a intentarlo.',
  },
  mailFailed: {
    en: 'The mail was not sent. Nothing is lost; try again.',
    nl: 'De mail is niet verstuurd. Er is niets verloren; probeer het opnieuw.',
    de: 'Die E-Mail wurde nicht gesendet. Nichts ist verloren; versuchen Sie es erneut.',
    fr: 'Le message n’a pas été envoyé. Rien n’est perdu ; réessayez.',
    es: 'El correo no se ha enviado. No se ha perdido nada; vuelva a intentarlo.',
  },
  shareFailed: {
    en: 'The file could not be shared. Nothing is lost; try again.',
    nl: 'Het bestand kon niet worden gedeeld. Er is niets verloren; probeer het opnieuw.',
    de: 'Die Datei konnte nicht geteilt werden. Nichts ist verloren; versuchen Sie es erneut.',
    fr: 'Le fichier n’a pas pu être partagé. Rien n’est perdu ; réessayez.',
    es: 'No se ha podido compartir el archivo. No se ha perdido nada; vuelva a intentarlo.',
  },
  noAppForLink: {
    en: 'No app on this device opens {{target}}.',
    nl: 'Geen app op dit toestel opent {{target}}.',
    de: 'Keine App auf diesem Gerät öffnet {{target}}.',
    fr: 'Aucune application de cet appareil n’ouvre {{target}}.',
    es: 'Ninguna aplicación de este dispositivo abre {{target}}.',
  },
  unreadableImage: {
    en: 'That image cannot be read. Choose a JPEG or PNG.',
    nl: 'Die afbeelding is niet leesbaar. Kies een JPEG of PNG.',
    de: 'Dieses Bild ist nicht lesbar. Wählen Sie ein JPEG oder PNG.',
    fr: 'Cette image est illisible. Choisissez un JPEG ou un PNG.',
    es: 'No se puede leer esa imagen. Elija un JPEG o un PNG.',
  },
  reportProblem: {
    en: 'Report problem',
    nl: 'Probleem melden',
    de: 'Problem melden',
    fr: 'Signaler un problème',
    es: 'Informar de un problema',
  },
  reportPrompt: {
    en: 'What went wrong, and what did you expect?',
    nl: 'Wat ging er mis, en wat verwachtte je?',
    de: 'Was ist schiefgelaufen, und was hatten Sie erwartet?',
    fr: 'Quel est le problème, et à quoi vous attendiez-vous ?',
    es: '¿Qué ha fallado y qué esperaba?',
  },
} satisfies Messages;

export const beta = {
  tag: { en: 'Beta', nl: 'Bèta', de: 'Beta', fr: 'Bêta', es: 'Beta' },
  warning: {
    en: 'Beta: check the results before you cut.',
    nl: 'Bèta: controleer de uitkomst voor je zaagt.',
    de: 'Beta: Ergebnisse vor dem Zuschnitt prüfen.',
    fr: 'Bêta : vérifiez les résultats avant de couper.',
    es: 'Beta: compruebe el resultado antes de cortar.',
  },
} satisfies Messages;
