import type { Vocabulary } from './vocabulary.ts';

export const de: Vocabulary = {
  separator: ';',
  decimalMark: ',',
  columns: {
    name: 'Name|Name der Unterkunft|Platzname|Bezeichnung|Unterkunft|Campingplatz|Übernachtungsplatz|Übernachtungsort|Stell-/Campingplatz|Stellplatz|Platz|Hotel|Wo|Titel|Ort',
    trip: 'Reise|Reisename|Reisetitel|Tour|Urlaub|Fahrt',
    kind: 'Art|Typ|Unterkunftsart|Art der Unterkunft|Unterkunftstyp|Platzart|Platztyp|Kategorie|Unterkunft',
    checkIn:
      'Anreise|Anreisedatum|Ankunft|Anreisetag|Ankunftsdatum|Ankunftstag|Von|Vom|Datum von|Beginn|Startdatum|An|Datum|Ab',
    checkOut:
      'Abreise|Abreisedatum|Abfahrt|Abreisetag|Abfahrtsdatum|Bis|Datum bis|Ende|Enddatum|Ab',
    nights:
      'Nächte|Anzahl Nächte|Übernachtungen|Anzahl Übernachtungen|Anz. Nächte|Nacht|ÜN',
    period: 'Zeitraum|Aufenthalt|Von–bis|Wann',
    pricePerNight:
      'Preis pro Nacht|Kosten pro Nacht|Gebühr pro Nacht|Preis pro Übernachtung|Übernachtungspreis|Nachtpreis|Pro Nacht|Preis pro Tag|Tagespreis',
    total:
      'Gesamt|Gesamtpreis|Gesamtkosten|Gesamtbetrag|Gesamtsumme|Preis gesamt|Kosten gesamt|Endpreis|Insgesamt|Summe|Betrag|Kosten',
    price: 'Preis|Gebühr|Gebühren',
    priceBasis: 'Preisbasis|Preisart|Preis gilt|Abrechnung|Preis pro',
    currency: 'Währung|Whg.',
    paid: 'Bezahlt|Gezahlt|Bezahlt am|Zahlung|Zahlungsstatus|Beglichen',
    amountPaid: 'Gezahlter Betrag|Bezahlter Betrag|Bereits bezahlt',
    prepayment: 'Anzahlung',
    notes:
      'Notizen|Notiz|Bemerkungen|Bemerkung|Anmerkungen|Anmerkung|Kommentar|Kommentare|Beschreibung|Hinweise|Sonstiges',
    bookingStatus: 'Buchungsstatus|Reservierungsstatus',
    bookingRef:
      'Buchungsnummer|Buchungsnr.|Buchungs-ID|Buchungscode|Buchungsreferenz|Reservierungsnummer|Reservierungsnr.|Bestätigungsnummer|Referenz|Buchung',
    address: 'Adresse|Anschrift|Straße|PLZ|Postleitzahl|Ort|Stadt',
    country: 'Land|Ländercode|Staat',
    rating: 'Bewertung|Sterne',
    wouldReturn: 'Gerne wieder|Wiederkommen|Würde wiederkommen|Nochmal',
    checkInTime: 'Anreisezeit|Ankunftszeit|Check-in-Zeit',
    checkOutTime: 'Abreisezeit|Abfahrtszeit|Check-out-Zeit',
    people: 'Personen|Anzahl Personen|Gäste|Pers.|Erwachsene',
    pitchNumber:
      'Parzelle oder Zimmer|Parzelle|Platznummer|Platznr.|Stellplatznummer|Stellplatznr.|Zimmernummer|Zimmer|Standplatz|Stellplatz|Platz',
    arrivalNotes: 'Hinweise zur Anreise|Anreisehinweise|Zugangscode',
    extras: 'Zusatzposten',
    otherPayments: 'In anderen Währungen bezahlt',
    deposit: 'Kaution|Pfand',
    depositReturned: 'Kaution zurückerhalten|Kaution zurück',
    bookedThrough: 'Gebucht über|Gebucht bei|Portal|Anbieter|Plattform',
    bookingLink: 'Buchungslink',
    freeCancellationUntil:
      'Kostenfrei stornierbar bis|Stornierbar bis|Stornofrist|Kostenfreie Stornierung bis',
    balanceDueOn: 'Restbetrag fällig am|Fällig am|Zahlbar bis',
    coordinates: 'Koordinaten|GPS-Koordinaten|GPS-Daten',
    lat: 'Breitengrad|Breite',
    lon: 'Längengrad',
    osmId: 'OpenStreetMap-ID',
    phone: 'Telefon|Telefonnummer',
    email: 'E-Mail|E-Mail-Adresse',
    website: 'Website|Webseite|Internet',
    electricity: 'Strom|Stromanschluss',
    freshWater: 'Frischwasser|Wasser|Trinkwasser',
    greyWater: 'Grauwasser|Abwasser',
    toiletEmptying: 'Toilettenentsorgung|WC-Entsorgung|Entsorgung',
    toilets: 'Toiletten|Toilette',
    showers: 'Duschen|Dusche',
    wifi: 'WLAN',
    laundry: 'Waschmaschine|Wäsche',
    dogs: 'Hunde|Hunde erlaubt|Hund',
    levelGround: 'Ebener Untergrund|Eben',
    mobileSignal: 'Handyempfang|Mobilfunk|Empfang',
  },
  kinds: {
    pitch:
      'Stellplatz|Wohnmobilstellplatz|Reisemobilstellplatz|Womo-Stellplatz|Wohnmobilhafen|SP',
    campsite: 'Campingplatz|Zeltplatz|Campingpark|CP',
    hotel: 'Hotel|Pension|Gasthof|Gasthaus|Jugendherberge',
    holiday_rental: 'Ferienwohnung|Ferienhaus|FeWo|Hütte|Mobilheim',
    parking: 'Parkplatz|Wanderparkplatz|Rastplatz|Raststätte|Autohof',
    other: 'Sonstiges|Sonstige|Andere|Anderes',
  },
  statuses: {
    none: 'Nicht gebucht|Keine|Keine Buchung|Ohne|Nein|Spontan',
    requested: 'Angefragt|Anfrage|Unbestätigt|Nicht bestätigt',
    confirmed: 'Bestätigt|Gebucht|Reserviert',
    cancelled: 'Storniert|Storno|Abgesagt',
  },
  bases: {
    per_night: 'Pro Nacht|Pro Übernachtung|Pro Tag',
    total: 'Gesamt|Insgesamt|Gesamtpreis|Pauschal|Pauschale|Pro Aufenthalt',
  },
  extraKinds: {
    tourist_tax: 'Kurtaxe',
    electricity: 'Strom',
    people: 'Personen',
    dog: 'Hund',
    cleaning: 'Endreinigung',
    booking_fee: 'Reservierungsgebühr',
    season_surcharge: 'Saisonzuschlag',
    discount: 'Rabatt',
    other: 'Sonstiges',
  },
  extraBases: {
    once: 'einmalig',
    per_night: 'pro Nacht',
    per_person_night: 'pro Person und Nacht',
    per_unit: 'pro Einheit',
  },
  answers: {
    yes: 'Ja|J|Wahr|Vorhanden',
    no: 'Nein|Falsch',
  },
  payment: {
    paid: 'Bezahlt|Gezahlt|Bar|Karte|EC|Kreditkarte|Überwiesen|Überweisung',
    unpaid: 'Offen|Unbezahlt|Nicht bezahlt|Noch nicht|Ausstehend',
  },
  duration: 'Tage|Anzahl Tage|Dauer|Aufenthaltsdauer',
  free: 'Kostenlos|Kostenfrei|Frei|Umsonst|Gebührenfrei',
  unknown: 'Unbekannt|k. A.',
  sum: 'Summe|Gesamt|Gesamtsumme|Zwischensumme|Insgesamt|Gesamtergebnis|Ergebnis|Durchschnitt',
  months:
    'Januar|Jänner Februar März|Mrz April Mai Juni Juli August September Oktober November Dezember'.split(
      ' '
    ),
};
