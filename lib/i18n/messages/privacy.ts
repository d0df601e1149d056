import type { Messages } from '../languages';

export const privacy = {
  title: { en: 'Privacy', nl: 'Privacy', de: 'Datenschutz', fr: 'Confidentialité', es: 'Privacidad' },
  deviceTitle: {
    en: 'On this device',
    nl: 'Op dit toestel',
    de: 'Auf diesem Gerät',
    fr: 'Sur cet appareil',
    es: 'En este dispositivo',
  },
  device: {
    en: 'Your projects, suppliers, company details and everything else you enter stay on this device, and in its own system backup if you have turned that on. Stalo has no account, no advertising and no tracking.',
    nl: 'Je projecten, leveranciers, bedrijfsgegevens en al het andere dat je invoert blijven op dit toestel, en in de systeemback-up als je die hebt aangezet. Stalo heeft geen account, geen advertenties en volgt je niet.',
    de: 'Ihre Projekte, Lieferanten, Firmendaten und alle anderen Eingaben bleiben auf diesem Gerät und in dessen Systemsicherung, falls Sie diese eingeschaltet haben. Stalo hat kein Konto, keine Werbung und kein Tracking.',
    fr: 'Vos projets, fournisseurs, coordonnées et tout ce que vous saisissez restent sur cet appareil, et dans sa sauvegarde système si vous l’avez activée. Stalo n’a ni compte, ni publicité, ni suivi.',
    es: 'Sus proyectos, proveedores, datos de empresa y todo lo que introduzca se quedan en este dispositivo, y en su copia del sistema si la tiene activada. Stalo no tiene cuenta, publicidad ni seguimiento.',
  },
  scanTitle: {
    en: 'When you scan',
    nl: 'Als je scant',
    de: 'Wenn Sie scannen',
    fr: 'Quand vous scannez',
    es: 'Cuando escanea',
  },
  scan: {
    en: 'The photo goes to Stalo’s server without location data, and may be passed to Anthropic’s AI service to be read. Stalo’s server keeps neither the photo nor the result. To count your scans, it keeps pseudonymous codes derived from this installation, the scan and your pack’s receipt.',
    nl: 'De foto gaat zonder locatiegegevens naar de server van Stalo en kan voor het lezen worden doorgegeven aan de AI-dienst van Anthropic. De server van Stalo bewaart de foto en het resultaat niet. Om je scans te tellen bewaart hij pseudonieme codes, afgeleid van deze installatie, de scan en het aankoopbewijs van je bundel.',
    de: 'Das Foto geht ohne Standortdaten an den Server von Stalo und kann zum Lesen an den KI-Dienst von Anthropic weitergegeben werden. Der Server von Stalo speichert weder Foto noch Ergebnis. Zum Zählen Ihrer Scans speichert er pseudonyme Codes, abgeleitet aus dieser Installation, dem Scan und dem Kaufbeleg Ihres Pakets.',
    fr: 'La photo est envoyée au serveur de Stalo sans données de localisation, et peut être transmise au service d’IA d’Anthropic pour être lue. Le serveur de Stalo ne conserve ni la photo ni le résultat. Pour compter vos scans, il conserve des codes pseudonymes dérivés de cette installation, du scan et du reçu de votre pack.',
    es: 'La foto se envía al servidor de Stalo sin datos de ubicación y puede pasarse al servicio de IA de Anthropic para leerla. El servidor de Stalo no guarda ni la foto ni el resultado. Para contar sus escaneos guarda códigos seudónimos derivados de esta instalación, del escaneo y del recibo de su paquete.',
  },
  mailTitle: {
    en: 'When you send or share',
    nl: 'Als je verstuurt of deelt',
    de: 'Wenn Sie senden oder teilen',
    fr: 'Quand vous envoyez ou partagez',
    es: 'Cuando envía o comparte',
  },
  mail: {
    en: 'Quotes, orders, files and problem reports leave through your own mail or sharing app, and only when you send them. A problem report holds that tool’s inputs and result, the app version, and your language and region.',
    nl: 'Offerteaanvragen, bestellingen, bestanden en probleemmeldingen gaan via je eigen mail- of deelapp, en alleen als jij ze verstuurt. Een probleemmelding bevat de invoer en uitkomst van die berekening, de appversie en je taal en regio.',
    de: 'Anfragen, Bestellungen, Dateien und Problemberichte gehen über Ihre eigene Mail- oder Teilen-App, und nur wenn Sie sie senden. Ein Problembericht enthält Eingaben und Ergebnis des Rechners, die App-Version sowie Ihre Sprache und Region.',
    fr: 'Les demandes de devis, commandes, fichiers et signalements partent par votre propre application de messagerie ou de partage, et seulement si vous les envoyez. Un signalement contient les données et le résultat de l’outil, la version de l’application, votre langue et votre région.',
    es: 'Las solicitudes, los pedidos, los archivos y los informes salen por su propia aplicación de correo o de compartir, y solo cuando usted los envía. Un informe contiene los datos y el resultado de esa herramienta, la versión de la aplicación, y su idioma y región.',
  },
  purchaseTitle: {
    en: 'When you buy',
    nl: 'Als je koopt',
    de: 'Wenn Sie kaufen',
    fr: 'Quand vous achetez',
    es: 'Cuando compra',
  },
  purchase: {
    en: 'Apple or Google handles the payment. Stalo never sees your name or payment details.',
    nl: 'Apple of Google handelt de betaling af. Stalo ziet je naam en betaalgegevens nooit.',
    de: 'Apple oder Google wickelt die Zahlung ab. Stalo sieht weder Ihren Namen noch Ihre Zahlungsdaten.',
    fr: 'Apple ou Google traite le paiement. Stalo ne voit jamais votre nom ni vos données de paiement.',
    es: 'Apple o Google gestiona el pago. Stalo nunca ve su nombre ni sus datos de pago.',
  },
  contactTitle: { en: 'Questions', nl: 'Vragen', de: 'Fragen', fr: 'Questions', es: 'Preguntas' },
  contact: {
    en: 'Write to {{address}}.',
    nl: 'Mail naar {{address}}.',
    de: 'Schreiben Sie an {{address}}.',
    fr: 'Écrivez à {{address}}.',
    es: 'Escriba a {{address}}.',
  },
} satisfies Messages;
