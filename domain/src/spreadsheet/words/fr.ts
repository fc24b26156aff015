import type { Vocabulary } from './vocabulary.ts';

export const fr: Vocabulary = {
  separator: ';',
  decimalMark: ',',
  columns: {
    name: 'Nom|Nom de l’hébergement|Nom du camping|Nom du lieu|Hébergement|Établissement|Logement|Camping|Aire|Lieu|Endroit|Étape|Hôtel|Titre|Ville',
    trip: 'Voyage|Nom du voyage|Circuit|Vacances|Périple',
    kind: 'Type|Type d’hébergement|Type de lieu|Catégorie|Genre|Nature|Hébergement',
    checkIn:
      'Arrivée|Date d’arrivée|Jour d’arrivée|Du|Début|Date de début|Entrée|De',
    checkOut:
      'Départ|Date de départ|Jour de départ|Au|Fin|Date de fin|Sortie|Jusqu’au|À',
    nights:
      'Nuits|Nombre de nuits|Nuitées|Nombre de nuitées|Nb de nuits|Nbre de nuits|Nb de nuitées|Nuit',
    period: 'Période|Dates du séjour',
    pricePerNight:
      'Prix par nuit|Tarif par nuit|Prix par nuitée|Tarif par nuitée|Coût par nuit|Par nuit|Prix par jour',
    total:
      'Total|Prix total|Coût total|Montant total|Prix du séjour|Total TTC|Montant|Somme|Coût',
    price: 'Prix|Tarif',
    priceBasis: 'Base du prix|Type de prix|Type de tarif|Base tarifaire|Base',
    currency: 'Devise|Monnaie',
    paid: 'Payé|Payée|Réglé|Payé le|Paiement|Règlement',
    amountPaid: 'Montant payé|Montant réglé|Déjà payé',
    prepayment: 'Acompte|Arrhes',
    notes:
      'Notes|Remarques|Remarque|Commentaires|Commentaire|Observations|Avis',
    bookingStatus:
      'Statut de la réservation|État de la réservation|Statut|État',
    bookingRef:
      'Numéro de réservation|N° de réservation|No de réservation|Référence de réservation|Réf. de réservation|Code de réservation|Numéro de confirmation|Numéro de dossier|N° de dossier|N° résa',
    address: 'Adresse|Rue|Code postal|CP|Ville|Commune|Localité|Lieu',
    country: 'Pays',
    rating: 'Évaluation|Étoiles|Appréciation|Note sur 5',
    wouldReturn: 'À refaire|J’y retournerais|Y retourner',
    checkInTime: 'Heure d’arrivée',
    checkOutTime: 'Heure de départ',
    people: 'Personnes|Nombre de personnes|Nb de personnes|Voyageurs|Adultes',
    pitchNumber:
      'Emplacement ou chambre|Emplacement|Numéro d’emplacement|N° d’emplacement|Chambre',
    arrivalNotes: 'Consignes d’arrivée|Notes d’arrivée|Code d’accès',
    extras: 'Détail des suppléments',
    otherPayments: 'Payé dans d’autres devises',
    deposit: 'Caution|Dépôt de garantie',
    depositReturned: 'Caution rendue|Caution restituée',
    bookedThrough: 'Réservé via|Réservé sur|Plateforme',
    bookingLink: 'Lien de réservation',
    freeCancellationUntil:
      'Annulation gratuite jusqu’au|Annulation gratuite|Date limite d’annulation',
    balanceDueOn: 'Solde à payer le|Échéance|Échéance du solde',
    coordinates: 'Coordonnées GPS|Coordonnées',
    lat: 'Latitude',
    lon: 'Longitude',
    osmId: 'Identifiant OpenStreetMap',
    phone: 'Téléphone|Numéro de téléphone',
    email: 'E-mail|Courriel|Adresse e-mail',
    website: 'Site web|Site internet|Lien',
    electricity: 'Électricité|Branchement électrique',
    freshWater: 'Eau potable|Eau',
    greyWater: 'Eaux grises|Eaux usées',
    toiletEmptying: 'Vidange des eaux noires|Eaux noires|Vidange',
    toilets: 'Toilettes',
    showers: 'Douches|Douche',
    wifi: 'Wi-Fi',
    laundry: 'Laverie|Lave-linge',
    dogs: 'Chiens|Chiens acceptés|Animaux',
    levelGround: 'Terrain plat',
    mobileSignal: 'Réseau mobile|Réseau',
  },
  kinds: {
    pitch:
      'Aire de camping-car|Aire de services|Aire de stationnement|Emplacement',
    campsite: 'Camping|Terrain de camping',
    hotel: 'Hôtel|Auberge|Chambre d’hôtes',
    holiday_rental:
      'Location de vacances|Location|Gîte|Appartement|Chalet|Mobil-home',
    parking: 'Parking|Stationnement|Aire de repos|Aire d’autoroute',
    other: 'Autre|Autres',
  },
  statuses: {
    none: 'Sans réservation|Aucune|Aucun|Non réservé|Non',
    requested: 'En attente|Demandée|Demandé|Non confirmée',
    confirmed: 'Confirmée|Confirmé|Réservée|Réservé',
    cancelled: 'Annulée|Annulé',
  },
  bases: {
    per_night: 'Par nuit|Par nuitée|Par jour',
    total: 'Total|Au total|Prix total|Forfait|Par séjour',
  },
  extraKinds: {
    tourist_tax: 'Taxe de séjour',
    electricity: 'Électricité',
    people: 'Personnes',
    dog: 'Chien',
    cleaning: 'Ménage',
    booking_fee: 'Frais de dossier',
    season_surcharge: 'Supplément de saison',
    discount: 'Remise',
    other: 'Autre',
  },
  extraBases: {
    once: 'une fois',
    per_night: 'par nuit',
    per_person_night: 'par personne et par nuit',
    per_unit: 'par unité',
  },
  answers: {
    yes: 'Oui|O|Vrai',
    no: 'Non|Faux',
  },
  payment: {
    paid: 'Payé|Payée|Réglé|Espèces|Carte|CB|Chèque|Virement',
    unpaid: 'À payer|Non payé|Impayé|Pas encore|En attente',
  },
  duration: 'Jours|Nombre de jours|Durée',
  free: 'Gratuit|Gratuite|Offert',
  unknown: 'Inconnu|n.c.',
  sum: 'Totaux|Somme|Sous-total|Moyenne',
  months:
    'janvier février mars avril mai juin juillet août septembre octobre novembre décembre'.split(
      ' '
    ),
};
