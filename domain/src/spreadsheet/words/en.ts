import type { Vocabulary } from './vocabulary.ts';

export const en: Vocabulary = {
  separator: ',',
  decimalMark: '.',
  columns: {
    name: 'Name|Accommodation name|Campsite name|Site name|Place name|Hotel name|Property name|Accommodation|Campsite|Campground|Property|Lodging|Site|Place|Stay|Hotel|Stopover|Where|Location|Pitch|Title|Town|City',
    trip: 'Trip|Trip name|Trip title|Journey|Tour|Holiday|Vacation|Road trip|Travel',
    kind: 'Kind|Type|Accommodation type|Type of accommodation|Site type|Stay type|Category|Accommodation',
    checkIn:
      'Check-in|Check-in date|Arrival|Arrival date|Date of arrival|Arrive|Arrived|Arriving|Date in|From|Date from|From date|Start|Start date|First night|In|Date',
    checkOut:
      'Check-out|Check-out date|Departure|Departure date|Date of departure|Depart|Departed|Departing|Leave|Leaving|Left|Date out|To|Date to|To date|Until|End|End date|Out',
    nights:
      'Nights|Number of nights|No. of nights|Night count|Nights stayed|Total nights|Night|Nts',
    period: 'Dates|Period|Date range|When|From–to',
    pricePerNight:
      'Price per night|Cost per night|Rate per night|Fee per night|Nightly rate|Nightly price|Nightly cost|Per night|Nightly|Daily rate|Price per day|Rate',
    total:
      'Total|Total price|Total cost|Total amount|Price total|Cost total|Grand total|Sum|Amount|Cost|Costs',
    price: 'Price|Fee|Charge',
    priceBasis: 'Price basis|Basis|Price type|Price unit|Rate type|Per',
    currency: 'Currency|Currency code|Curr.|Cur.|Ccy',
    paid: 'Paid|Paid on|Date paid|Payment|Payment status|Settled',
    amountPaid: 'Amount paid|Paid amount|Already paid|Total paid',
    prepayment: 'Prepayment|Down payment|Deposit paid',
    notes:
      'Notes|Note|Comments|Comment|Remarks|Remark|Description|Memo|Review|Info',
    bookingStatus: 'Booking status|Reservation status|Status',
    bookingRef:
      'Booking reference|Booking number|Booking ref.|Booking no.|Booking ID|Booking code|Confirmation number|Confirmation code|Confirmation no.|Reservation number|Reservation no.|Reservation code|Reservation ID|Reference number|Ref. no.|Reference|Ref.|Confirmation|Booking|Reservation',
    address: 'Address|Street|Postcode|Postal code|ZIP|Town|City|Location|Place',
    country: 'Country|Country code',
    rating: 'Rating|Stars|Score|My rating',
    wouldReturn: 'Would return|Return|Go again|Stay again',
    checkInTime: 'Check-in time|Arrival time|Time of arrival',
    checkOutTime: 'Check-out time|Departure time|Time of departure',
    people:
      'People|Persons|Guests|Number of people|Number of guests|Pax|Adults',
    pitchNumber:
      'Pitch or room|Pitch number|Pitch no.|Room number|Room no.|Site number|Site no.|Pitch|Room|Plot|Site',
    arrivalNotes: 'Arrival notes|Arrival instructions|Gate code|Access',
    extras: 'Extra charges|Extra lines',
    otherPayments: 'Paid in other currencies',
    deposit: 'Security deposit|Refundable deposit',
    depositReturned: 'Deposit returned',
    bookedThrough: 'Booked through|Booked via|Booked with|Platform|Provider',
    bookingLink: 'Booking link|Booking URL',
    freeCancellationUntil:
      'Free cancellation until|Free cancellation|Cancel by|Cancellation deadline',
    balanceDueOn: 'Balance due on|Payment due|Due date|Pay by',
    coordinates: 'Coordinates|GPS|GPS coordinates|Position|Lat/lon|Lat/long',
    lat: 'Latitude|Lat',
    lon: 'Longitude|Lon|Long|Lng',
    osmId: 'OpenStreetMap ID|OSM ID|OSM',
    phone: 'Phone|Phone number|Telephone|Tel.',
    email: 'Email|Email address|Mail',
    website: 'Website|Web|URL|Link|Homepage',
    electricity: 'Electricity|Electric|Hook-up|Electric hook-up|EHU|Power',
    freshWater: 'Fresh water|Water|Drinking water',
    greyWater: 'Grey water|Gray water|Waste water',
    toiletEmptying:
      'Toilet emptying|Chemical toilet disposal|Black water|Dump station',
    toilets: 'Toilets|Toilet|WC',
    showers: 'Showers|Shower',
    wifi: 'Wi-Fi',
    laundry: 'Laundry|Washing machine',
    dogs: 'Dogs|Dogs allowed|Dog|Pets',
    levelGround: 'Level ground|Level',
    mobileSignal: 'Mobile signal|Signal|Cell signal',
  },
  kinds: {
    pitch: 'Pitch|Stopover|Motorhome stopover|Aire|Camper stop|Sosta',
    campsite:
      'Campsite|Camp site|Campground|Camp|Caravan park|Caravan site|Holiday park|RV park',
    hotel:
      'Hotel|Motel|Hostel|Guest house|Guesthouse|B&B|Bed and breakfast|Inn',
    holiday_rental:
      'Holiday rental|Vacation rental|Rental|Holiday home|Holiday let|Apartment|Cottage|Cabin|Airbnb',
    parking: 'Parking place|Parking|Car park|Parking lot|Lay-by|Rest area',
    other: 'Other',
  },
  statuses: {
    none: 'Not booked|None|No booking|No|Walk-in',
    requested: 'Requested|Pending|Enquired|Unconfirmed|Not confirmed',
    confirmed: 'Confirmed|Booked|Reserved',
    cancelled: 'Cancelled|Canceled',
  },
  bases: {
    per_night: 'Per night|Night|Nightly|pn|Per day',
    total: 'Total|In total|Per stay|Total price|Flat rate',
  },
  extraKinds: {
    tourist_tax: 'Tourist tax',
    electricity: 'Electricity',
    people: 'People',
    dog: 'Dog',
    cleaning: 'Cleaning',
    booking_fee: 'Booking fee',
    season_surcharge: 'Season surcharge',
    discount: 'Discount',
    other: 'Other',
  },
  extraBases: {
    once: 'once',
    per_night: 'per night',
    per_person_night: 'per person and night',
    per_unit: 'per unit',
  },
  answers: {
    yes: 'Yes|Y|True|X|OK|1|✓|✔|✅|+',
    no: 'No|N|False|0|✗|❌',
  },
  payment: {
    paid: 'Paid|Paid in full|Cash|Card|Credit card|Transfer|PayPal',
    unpaid: 'Unpaid|Not paid|Not yet|Open|Due|Outstanding|Pending',
  },
  duration: 'Days|Duration|Length of stay',
  free: 'Free|Free of charge|No charge|Gratis',
  unknown: 'Unknown|n/a|TBD|TBC',
  sum: 'Total|Totals|Sum|Subtotal|Grand total|Average',
  months:
    'January February March April May June July August September October November December'.split(
      ' '
    ),
};
