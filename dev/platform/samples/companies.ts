import type { Company, Party } from '../simulator/model';

/** Test logins. They are invented, and only the simulator knows their keys. */
export const COMPANIES = {
  issuer: {
    name: 'Kritiki Gi Foods',
    vat: '998123451',
    apiUser: 'kritikigi-api',
    apiKey: '1111aaaa2222bbbb3333cccc4444dddd',
    address: { street: 'Ikarou', number: '41', postalCode: '71307', city: 'Heraklion' },
  },
  haulier: {
    name: 'Aigaio Transport',
    vat: '997654320',
    apiUser: 'aigaio-driver1',
    apiKey: '5555eeee6666ffff7777aaaa8888bbbb',
    address: { street: 'Akti Kondyli', number: '8', postalCode: '18545', city: 'Piraeus' },
  },
  recipient: {
    name: 'Marina Market',
    vat: '996543216',
    apiUser: 'marina-goodsin',
    apiKey: '9999cccc0000dddd1111eeee2222ffff',
    address: { street: 'Akti Miaouli', number: '12', postalCode: '73131', city: 'Chania' },
  },
} satisfies Record<string, Company>;

/** Invented companies that appear on notes and have no login. */
export const PARTIES = {
  hotel: {
    name: 'Hotel Thalassa',
    vat: '994318724',
    address: { street: 'Sofokli Venizelou', number: '64', postalCode: '74100', city: 'Rethymno' },
  },
  taverna: {
    name: 'Taverna Limani',
    vat: '801273653',
    address: {
      street: 'Akti Koundourou',
      number: '5',
      postalCode: '72100',
      city: 'Agios Nikolaos',
    },
  },
  cafe: {
    name: 'Kafeneio Platia',
    vat: '047182931',
    address: { street: 'Kentriki Platia', postalCode: '70100', city: 'Archanes' },
  },
  dairy: {
    name: 'Γαλακτοκομικά Ψηλορείτη Α.Ε.',
    vat: '993582144',
    address: { street: 'Ανωγείων', number: '17', postalCode: '74051', city: 'Ανώγεια' },
  },
  packagingSupplier: {
    name: 'Συσκευασίες Μεσαράς Ο.Ε.',
    vat: '094726150',
    address: { street: '25ης Μαρτίου', number: '112', postalCode: '70400', city: 'Μοίρες' },
  },
  ferryLine: { name: 'Notos Cargo Lines', vat: '999274816' },
  cooperative: {
    name: 'Αγροτικός Ελαιουργικός και Οινοποιητικός Συνεταιρισμός Παραγωγών Ανατολικής Μεσαράς και Αστερουσίων Συν.Π.Ε.',
    vat: '800931564',
    address: {
      street: '14ο χιλιόμετρο Επαρχιακής Οδού Αγίων Δέκα – Χάρακα, Βιομηχανική Περιοχή',
      postalCode: '70016',
      city: 'Ασήμι Μονοφατσίου Ηρακλείου Κρήτης',
    },
  },
  resortGroup: {
    name: 'Ξενοδοχειακές, Τουριστικές & Εμπορικές Επιχειρήσεις Αφοί Χατζηκωνσταντινοπουλάκη Μονοπρόσωπη Ανώνυμη Εταιρεία',
    vat: '995162483',
    address: {
      street: 'Λεωφόρος Ελευθερίου Βενιζέλου και Εθνικής Αντιστάσεως',
      number: '248-252',
      postalCode: '70014',
      city: 'Λιμένας Χερσονήσου',
    },
  },
  /** `000000000` is AADE's VAT number for a party without one. */
  consumer: {
    name: 'Ελένη Μαρκάκη',
    vat: '000000000',
    address: { street: 'Δαιδάλου', number: '9', postalCode: '71202', city: 'Ηράκλειο' },
  },
} satisfies Record<string, Party>;
