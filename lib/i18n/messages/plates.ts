import type { Messages } from '../languages';

export const plates = {
  plates: { en: 'Plates', nl: 'Platen', de: 'Bleche', fr: 'Tôles', es: 'Chapas' },
  blocked: {
    en: 'This plate cannot be cut yet. Fix what is marked red first.',
    nl: 'Deze plaat kan nog niet gesneden worden. Verbeter eerst wat rood is.',
    de: 'Dieses Blech kann noch nicht geschnitten werden. Korrigieren Sie zuerst, was rot markiert ist.',
    fr: 'Cette tôle ne peut pas encore être découpée. Corrigez d’abord ce qui est en rouge.',
    es: 'Esta chapa aún no se puede cortar. Corrija primero lo marcado en rojo.',
  },
  outlineArea: {
    en: 'Area of the outline',
    nl: 'Oppervlak van de contour',
    de: 'Fläche der Kontur',
    fr: 'Surface du contour',
    es: 'Área del contorno',
  },
  cutArea: {
    en: 'Area cut away',
    nl: 'Uitgesneden oppervlak',
    de: 'Ausgeschnittene Fläche',
    fr: 'Surface découpée',
    es: 'Área recortada',
  },
  netArea: { en: 'Net area', nl: 'Netto-oppervlak', de: 'Nettofläche', fr: 'Surface nette', es: 'Área neta' },
  outlineLength: {
    en: 'Length of the outline',
    nl: 'Lengte van de contour',
    de: 'Länge der Kontur',
    fr: 'Longueur du contour',
    es: 'Longitud del contorno',
  },
  cutLength: {
    en: 'Cut length',
    nl: 'Snijlengte',
    de: 'Schnittlänge',
    fr: 'Longueur de coupe',
    es: 'Longitud de corte',
  },
} satisfies Messages;

export const plateIssue = {
  atLeast: {
    en: 'Must be at least {{min}}.',
    nl: 'Moet minstens {{min}} zijn.',
    de: 'Muss mindestens {{min}} sein.',
    fr: 'Doit être d’au moins {{min}}.',
    es: 'Debe ser al menos {{min}}.',
  },
  atMost: {
    en: 'Must be at most {{max}}.',
    nl: 'Mag hoogstens {{max}} zijn.',
    de: 'Darf höchstens {{max}} sein.',
    fr: 'Doit être d’au plus {{max}}.',
    es: 'Debe ser como máximo {{max}}.',
  },
  cornerCount: {
    en: 'A shape has 3 to {{max}} corners.',
    nl: 'Een vorm heeft 3 tot {{max}} hoeken.',
    de: 'Eine Form hat 3 bis {{max}} Ecken.',
    fr: 'Une forme a de 3 à {{max}} sommets.',
    es: 'Una forma tiene de 3 a {{max}} vértices.',
  },
  tooManyCuts: {
    en: 'A plate holds at most {{max}} holes, slots, cut-outs and notches.',
    nl: 'Een plaat heeft hoogstens {{max}} gaten, sleufgaten, uitsparingen en inkepingen.',
    de: 'Ein Blech hat höchstens {{max}} Löcher, Langlöcher, Ausschnitte und Ausklinkungen.',
    fr: 'Une tôle compte au plus {{max}} trous, oblongs, découpes et encoches.',
    es: 'Una chapa admite como máximo {{max}} agujeros, colisos, recortes y muescas.',
  },
  tooManyNotches: {
    en: 'A plate holds at most {{max}} notches.',
    nl: 'Een plaat heeft hoogstens {{max}} inkepingen.',
    de: 'Ein Blech hat höchstens {{max}} Ausklinkungen.',
    fr: 'Une tôle compte au plus {{max}} encoches.',
    es: 'Una chapa admite como máximo {{max}} muescas.',
  },
  crossesItself: {
    en: 'Its edges cross or touch each other. Move a corner.',
    nl: 'De randen kruisen of raken elkaar. Verplaats een hoek.',
    de: 'Die Kanten kreuzen oder berühren sich. Verschieben Sie eine Ecke.',
    fr: 'Ses bords se croisent ou se touchent. Déplacez un sommet.',
    es: 'Sus bordes se cruzan o se tocan. Mueva un vértice.',
  },
  outside: {
    en: 'Reaches {{distance}} outside the plate.',
    nl: 'Steekt {{distance}} buiten de plaat.',
    de: 'Ragt {{distance}} über das Blech hinaus.',
    fr: 'Dépasse de la tôle de {{distance}}.',
    es: 'Sobresale {{distance}} de la chapa.',
  },
  nearEdge: {
    en: '{{shortfall}} too close to the edge: {{web}} of steel is left, {{min}} is needed.',
    nl: '{{shortfall}} te dicht bij de rand: er blijft {{web}} staal over, {{min}} is nodig.',
    de: '{{shortfall}} zu nah am Rand: Es bleiben {{web}} Steg, nötig sind {{min}}.',
    fr: 'Trop près du bord de {{shortfall}} : il reste {{web}} de matière, il en faut {{min}}.',
    es: 'Faltan {{shortfall}} hasta el borde: quedan {{web}} de material y se necesitan {{min}}.',
  },
  overlaps: {
    en: 'Overlaps another opening by {{distance}}.',
    nl: 'Overlapt een andere opening met {{distance}}.',
    de: 'Überlappt eine andere Öffnung um {{distance}}.',
    fr: 'Chevauche une autre ouverture de {{distance}}.',
    es: 'Se solapa {{distance}} con otra abertura.',
  },
  touches: {
    en: 'Touches another opening. Leave steel between them, ideally {{min}}.',
    nl: 'Raakt een andere opening. Laat er staal tussen, liefst {{min}}.',
    de: 'Berührt eine andere Öffnung. Lassen Sie einen Steg stehen, am besten {{min}}.',
    fr: 'Touche une autre ouverture. Laissez de la matière entre elles, idéalement {{min}}.',
    es: 'Toca otra abertura. Deje material entre ellas, idealmente {{min}}.',
  },
  notchSplits: {
    en: 'Cuts right through the plate. Make it smaller.',
    nl: 'Snijdt de plaat helemaal door. Maak de inkeping kleiner.',
    de: 'Trennt das Blech ganz durch. Verkleinern Sie die Ausklinkung.',
    fr: 'Traverse toute la tôle. Réduisez l’encoche.',
    es: 'Corta la chapa de lado a lado. Reduzca la muesca.',
  },
  notchMisses: {
    en: 'Removes no steel here. Move it or make it deeper.',
    nl: 'Haalt hier geen staal weg. Verplaats de inkeping of maak haar dieper.',
    de: 'Entfernt hier kein Material. Verschieben oder vertiefen Sie die Ausklinkung.',
    fr: 'N’enlève pas de matière ici. Déplacez ou approfondissez l’encoche.',
    es: 'Aquí no quita material. Mueva la muesca o hágala más profunda.',
  },
  thinWeb: {
    en: 'Leaves only {{web}} of steel, less than the thickness of {{min}}. It may warp or burn away.',
    nl: 'Laat maar {{web}} staal over, minder dan de dikte van {{min}}. Dat kan kromtrekken of wegbranden.',
    de: 'Lässt nur {{web}} Steg stehen, weniger als die Dicke von {{min}}. Er kann sich verziehen oder wegbrennen.',
    fr: 'Ne laisse que {{web}} de matière, moins que l’épaisseur de {{min}}. Elle peut se déformer ou brûler.',
    es: 'Deja solo {{web}} de material, menos que el espesor de {{min}}. Puede deformarse o quemarse.',
  },
  smallOpening: {
    en: 'Narrower than the thickness of {{min}}. Ask whether it can be cut, or drill it.',
    nl: 'Smaller dan de dikte van {{min}}. Vraag of het te snijden is, of boor het.',
    de: 'Schmaler als die Dicke von {{min}}. Fragen Sie, ob es sich schneiden lässt, oder bohren Sie.',
    fr: 'Plus étroit que l’épaisseur de {{min}}. Demandez si la découpe est possible, ou percez.',
    es: 'Más estrecho que el espesor de {{min}}. Pregunte si se puede cortar, o taládrelo.',
  },
  boltNearEdge: {
    en: 'Its centre is {{distance}} from the edge. If it takes a bolt, EN 1993-1-8 asks for {{min}}.',
    nl: 'Het hart ligt {{distance}} van de rand. Voor een bout vraagt EN 1993-1-8 {{min}}.',
    de: 'Die Mitte liegt {{distance}} vom Rand. Für eine Schraube verlangt EN 1993-1-8 {{min}}.',
    fr: 'Son centre est à {{distance}} du bord. Pour un boulon, l’EN 1993-1-8 demande {{min}}.',
    es: 'Su centro está a {{distance}} del borde. Para un tornillo, EN 1993-1-8 pide {{min}}.',
  },
} satisfies Messages;

export const plateField = {
  thicknessMm: { en: 'Thickness', nl: 'Dikte', de: 'Dicke', fr: 'Épaisseur', es: 'Espesor' },
} satisfies Messages;
